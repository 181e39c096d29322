import { DEMO_DANCER_EMAIL } from '../../apps/server/dev/demo/credentials.ts';
import { createBookableClass } from '../../apps/server/test/support/bookingFactories.ts';
import {
  blockUser,
  createUnreadConversation,
  sendMessage,
} from '../../apps/server/test/support/messagingFactories.ts';
import { createInstructor } from '../../apps/server/test/support/userFactories.ts';
import { fillField, findText, openTab, pressButton, restartWithoutCache } from '../support/actions.ts';
import { captureLoadingAndError, captureOffline } from '../support/captureQueryStates.ts';
import { captureScreen } from '../support/captureScreen.ts';
import { test } from '../support/fixtures.ts';
import { fillComposer, openThread, sendText } from '../support/messagingActions.ts';
import { swipeLeft } from '../support/swipeLeft.ts';

const LONGEST_NAME = 'Maximiliana-Konstantina Featherstonehaugh de la Cruz Montero';
const LONGEST_TEXT = 'Step back on one, break on two. '.repeat(63).slice(0, 2000);

test.describe('with demo data', () => {
  test.use({ hasDemoData: true });

  test('conversation list', async ({ openApp }) => {
    const page = await openApp({ email: DEMO_DANCER_EMAIL });
    await openTab(page, 'Messages');
    await findText(page, 'Socks are perfect. See you there!').waitFor();
    await captureScreen(page, 'messages/list-content');
    await swipeLeft(page, page.getByRole('button', { name: /Mateo Ferrari.*Could we move/ }));
    await captureOffline(page, 'messages/list-swiped');
  });

  test('thread', async ({ openApp }) => {
    const page = await openApp({ email: DEMO_DANCER_EMAIL });
    await openThread(page, 'Lucía Reyes');
    await findText(page, 'View booking').waitFor();
    await captureScreen(page, 'messages/thread-content');

    await pressButton(page, 'Attach a lesson');
    const bookingOption = page
      .getByRole('dialog')
      .getByRole('button', { name: /Salsa On2/ })
      .first();
    await bookingOption.waitFor();
    await captureScreen(page, 'messages/attach-content');
    await bookingOption.click();
    await fillComposer(page, 'Could we spend the first ten minutes of this one on timing? I keep rushing.');
    await captureScreen(page, 'messages/thread-draft');
    await pressButton(page, 'Remove the attached lesson');

    await page.context().setOffline(true);
    await sendText(page, 'Midnight salsa it is. I’ll warn the neighbours.');
    await findText(page, 'Reconnecting…').waitFor();
    await captureScreen(page, 'messages/thread-reconnecting');
  });
});

test.describe('without demo data', () => {
  test.use({ hasDemoData: false });

  test('conversation list without content', async ({ server, openApp }) => {
    const page = await openApp((await createBookableClass(server)).dancer);
    await openTab(page, 'Messages');
    await findText(page, 'No messages yet').waitFor();
    await captureScreen(page, 'messages/list-empty');

    await captureLoadingAndError(page, 'messages/list', '**/v1/conversations*', async () => {
      await restartWithoutCache(page);
      await openTab(page, 'Messages');
    });
    await fillField(page, 'Search by name', 'Lucy');
    await findText(page, 'Nobody by that name').waitFor();
    await captureScreen(page, 'messages/list-no-match');
  });

  test('new thread', async ({ server, openApp }) => {
    const page = await openApp((await createBookableClass(server)).dancer);
    await pressButton(page, /Salsa On2 from step one/);
    await captureLoadingAndError(page, 'messages/thread', '**/v1/conversations', () =>
      pressButton(page, 'Message Lucía'),
    );
    await captureOffline(page, 'messages/thread');
    await findText(page, 'Say hello to Lucía').waitFor();
    await captureScreen(page, 'messages/thread-empty');

    await pressButton(page, 'Attach a lesson');
    await findText(page, 'No lessons together yet').waitFor();
    await captureScreen(page, 'messages/attach-empty');
  });

  test('blocks and reports', async ({ server, openApp }) => {
    const { dancer, instructor } = await createUnreadConversation(server);
    await blockUser(instructor, dancer);
    const page = await openApp(dancer);
    await openThread(page, 'Lucía Reyes');
    await sendText(page, 'Is Thursday still free?');
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(page, 'messages/thread-refused');

    await pressButton(page, 'Socks are perfect.');
    await captureScreen(page, 'messages/message-options');
    await pressButton(page, 'Close');
    await pressButton(page, 'More options');
    await captureScreen(page, 'messages/thread-menu');
    await pressButton(page, 'Block Lucía');
    await pressButton(page, 'Block');
    await findText(page, 'You blocked Lucía').waitFor();
    await captureScreen(page, 'messages/thread-blocked');
  });

  test('longest text', async ({ server, openApp }) => {
    const instructor = await createInstructor(server, { displayName: LONGEST_NAME });
    const { dancer, conversation } = await createUnreadConversation(server, {
      instructor,
      text: LONGEST_TEXT,
    });
    await sendMessage(dancer, conversation, { text: 'W'.repeat(60) });
    const page = await openApp(dancer);
    await openThread(page, LONGEST_NAME);
    await fillComposer(page, `${LONGEST_TEXT}!`);
    await captureScreen(page, 'messages/thread-longest');
    await pressButton(page, 'Back');
    await captureScreen(page, 'messages/list-longest');

    await instructor.delete('/v1/me');
    await pressButton(page, new RegExp(LONGEST_NAME));
    await findText(page, 'Message deleted').waitFor();
    await captureScreen(page, 'messages/thread-deleted-user');
  });
});
