import { expect } from '@playwright/test';
import {
  createBookableClass,
  createRequestedBooking,
} from '../../apps/server/test/support/bookingFactories.ts';
import {
  createConversation,
  createNumberedTexts,
  sendMessage,
  sendMessages,
} from '../../apps/server/test/support/messagingFactories.ts';
import { findText, openTab, pressButton } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';
import { openThread, sendText } from '../support/messagingActions.ts';

const QUESTION = 'Do I need dance shoes?';

test.describe('a first message from the Instructor page', () => {
  async function sendQuestion(page) {
    await pressButton(page, /Salsa On2 from step one/);
    await pressButton(page, /^Lucía Reyes/);
    await page.getByRole('heading', { name: 'Lucía Reyes' }).waitFor();
    await pressButton(page, 'Message Lucía');
    await sendText(page, QUESTION);
    await findText(page, '15:00').waitFor();
  }

  test('adds the thread to the dancer’s list', async ({ server, openApp }) => {
    const page = await openApp((await createBookableClass(server)).dancer);

    await sendQuestion(page);

    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await openTab(page, 'Messages');
    await expect(findText(page, `You: ${QUESTION}`)).toBeVisible();
  });

  test('adds the thread to the instructor’s open list', async ({ server, openApp }) => {
    const { dancer, instructor } = await createBookableClass(server);
    const instructorPage = await openApp(instructor);
    await openTab(instructorPage, 'Messages');

    await sendQuestion(await openApp(dancer));

    await expect(instructorPage.getByRole('button', { name: 'Hanna Weber' })).toContainText(QUESTION);
  });

  test('sends the instructor a push notification', async ({ server, openApp }) => {
    const { dancer, instructor } = await createBookableClass(server);
    await instructor.put('/v1/me/device-token', { token: 'instructor-phone', platform: 'ios' });

    await sendQuestion(await openApp(dancer));

    await server.runJobs();
    const { body } = await server.anonymous.get('/dev/pushes?token=instructor-phone');
    expect(body.items).toMatchObject([{ body: QUESTION, data: { type: 'message_received' } }]);
  });
});

test('a message sent after a booking card is wholly visible', async ({ server, openApp }) => {
  const { dancer, instructor, conversation, booking } = await createConversation(
    server,
    await createRequestedBooking(server),
  );
  await sendMessage(instructor, conversation, {
    text: 'See you there!',
    attachment: { type: 'booking', bookingId: booking.id },
  });
  const page = await openApp(dancer);
  await openThread(page, 'Lucía Reyes');
  await findText(page, 'View booking').waitFor();

  await sendText(page, QUESTION);

  await expect(findText(page, '15:00')).toHaveCount(2);
  await expect(findText(page, QUESTION)).toBeInViewport({ ratio: 1 });
});

test.describe('a long thread', () => {
  async function openLongThread({ server, openApp }) {
    const fixture = await createConversation(server);
    await sendMessages(fixture.instructor, fixture.conversation, createNumberedTexts(45));
    const page = await openApp(fixture.dancer);
    await openThread(page, 'Lucía Reyes');
    await expect(findText(page, 'Step 44')).toBeInViewport();
    return { ...fixture, page };
  }

  async function scrollBackTo(page, text) {
    await page.mouse.move(195, 400);
    await expect(async () => {
      await page.mouse.wheel(0, -400);
      await expect(findText(page, text)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [50] });
  }

  test('follows an incoming message', async ({ server, openApp }) => {
    const { instructor, conversation, page } = await openLongThread({ server, openApp });

    await sendMessage(instructor, conversation, { text: 'And turn' });

    await expect(findText(page, 'And turn')).toBeInViewport();
  });

  test('loads earlier pages while scrolling back', async ({ server, openApp }) => {
    const { page } = await openLongThread({ server, openApp });

    await scrollBackTo(page, 'Step 2');

    await expect(findText(page, 'Step 3')).toBeInViewport();
  });

  test('returns to its end when the user sends a message', async ({ server, openApp }) => {
    const { page } = await openLongThread({ server, openApp });
    await scrollBackTo(page, 'Step 20');

    await sendText(page, QUESTION);

    await expect(findText(page, QUESTION)).toBeInViewport();
  });
});
