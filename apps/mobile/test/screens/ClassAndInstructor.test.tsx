import { screen, waitFor } from '@testing-library/react-native';
import {
  createBookableClass,
  createClass,
  createConfirmedBooking,
} from '../../../server/test/support/bookingFactories';
import { createReviewedBooking } from '../../../server/test/support/lifecycleFactories';
import { createDancer, createInstructor } from '../../../server/test/support/userFactories';
import { pressButton } from '../support/actions';
import { openLink } from '../support/navigation';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

/** Follows a link to `path`. */
async function renderPage(user, path, prepareDevice) {
  const device = await renderApp(server, user, prepareDevice);
  await openLink(device, path);
  await screen.findByRole('button', { name: 'Back' });
  return device;
}

function renderClassPage({ dancer, danceClass }) {
  return renderPage(dancer, `/classes/${danceClass.id}`);
}

function renderInstructorPage({ dancer, instructor }) {
  return renderPage(dancer, `/instructors/${instructor.id}`);
}

describe.each(['/classes/unknown', '/instructors/unknown'])('%s', (path) => {
  test('shows a skeleton while it loads', async () => {
    await renderPage(await createDancer(server), path, ({ network }) =>
      network.injectFault(/unknown$/, 'stall'),
    );

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('says when it did not load', async () => {
    await renderPage(await createDancer(server), path, ({ network }) =>
      network.injectFault(/unknown$/, 'fail'),
    );

    expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();
  });

  test('says that it is no longer available', async () => {
    await renderPage(await createDancer(server), path);

    expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
  });
});

describe('class page', () => {
  test('opens offline from a card', async () => {
    const device = await renderApp(server, (await createBookableClass(server)).dancer);
    await screen.findByText('Salsa On2 from step one');
    device.network.setOnline(false);

    await pressButton(/Salsa On2 from step one/);

    expect(await screen.findByText('Find the beat.')).toBeOnTheScreen();
  });

  test('shows the end of a long description after "More"', async () => {
    await renderClassPage(
      await createBookableClass(server, { description: `${'Step and turn. '.repeat(20)}Bow.` }),
    );

    await pressButton(/More$/);

    expect(await screen.findByText(/Bow\.$/)).toBeOnTheScreen();
  });

  test('shows the Join link of a confirmed lesson', async () => {
    await renderClassPage(await createConfirmedBooking(server));

    expect(await screen.findByText('Join video lesson')).toBeOnTheScreen();
  });

  test('shows the class’s reviews', async () => {
    await renderClassPage(await createReviewedBooking(server, { text: 'Clear and kind.' }));

    expect(await screen.findByText('Clear and kind.')).toBeOnTheScreen();
  });

  test('shares the public link', async () => {
    const fixture = await createBookableClass(server);
    const device = await renderClassPage(fixture);

    await pressButton('Share');

    expect(device.links.sharedUrls).toEqual([`${server.url}/classes/${fixture.danceClass.id}`]);
  });

  test('opens the report form', async () => {
    await renderClassPage(await createBookableClass(server));

    await pressButton('Report this class');

    expect(await screen.findByRole('button', { name: 'Send report' })).toBeOnTheScreen();
  });

  test('offers its instructor to edit it', async () => {
    const { instructor, danceClass } = await createBookableClass(server);

    await renderPage(instructor, `/classes/${danceClass.id}`);

    expect(await screen.findByRole('button', { name: 'Edit class' })).toBeOnTheScreen();
  });

  test('leads to the instructor page', async () => {
    await renderClassPage(await createBookableClass(server));

    await pressButton(/Lucía Reyes/);

    expect(await screen.findByText('Twelve years on stage.')).toBeOnTheScreen();
  });
});

describe('instructor page', () => {
  test('compares the instructor’s time with the dancer’s', async () => {
    await server.freezeClock('2027-01-12T14:00:10Z');
    await renderInstructorPage(await createBookableClass(server));

    expect(await screen.findByText('09:00 now in New York · 6 hours behind you')).toBeOnTheScreen();
  });

  test('says when the instructor has no classes', async () => {
    await renderInstructorPage({
      dancer: await createDancer(server),
      instructor: await createInstructor(server),
    });

    expect(await screen.findByText('No classes right now. Check back soon.')).toBeOnTheScreen();
  });

  test('shows the offline banner above cached content', async () => {
    const device = await renderInstructorPage(await createBookableClass(server));
    await screen.findByText('Twelve years on stage.');

    device.network.setOnline(false);

    expect(await screen.findByText('This may be out of date.')).toBeOnTheScreen();
  });

  test('opens one of its classes', async () => {
    const fixture = await createBookableClass(server);
    await createClass(fixture.instructor, { title: 'Shines', description: 'Solo footwork.' });
    await renderInstructorPage(fixture);

    await pressButton(/Shines/);

    expect(await screen.findByText('Solo footwork.')).toBeOnTheScreen();
  });

  test('opens a conversation', async () => {
    await renderInstructorPage(await createBookableClass(server));

    await pressButton('Message Lucía');

    expect(await screen.findByRole('button', { name: /^Send/ })).toBeOnTheScreen();
  });

  test('opens the report form from its menu', async () => {
    await renderInstructorPage(await createBookableClass(server));
    await pressButton('More options');

    await pressButton('Report profile');

    expect(await screen.findByText('Report this profile')).toBeOnTheScreen();
  });

  test('blocks the instructor after a confirmation', async () => {
    const fixture = await createBookableClass(server);
    await renderInstructorPage(fixture);
    await pressButton('More options');
    await pressButton('Block Lucía');

    await pressButton('Block');

    await waitFor(async () =>
      expect((await fixture.dancer.get('/v1/me/blocks')).body.items).toMatchObject([
        { id: fixture.instructor.id },
      ]),
    );
  });

  test('offers to unblock a blocked instructor', async () => {
    const fixture = await createBookableClass(server);
    await fixture.dancer.put(`/v1/me/blocks/${fixture.instructor.id}`);
    await renderInstructorPage(fixture);

    await pressButton('More options');

    expect(await screen.findByRole('button', { name: 'Unblock Lucía' })).toBeOnTheScreen();
  });
});
