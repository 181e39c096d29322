import { screen } from '@testing-library/react-native';
import {
  createBookableClass,
  createClass,
  createConfirmedBooking,
} from '../../../server/test/support/bookingFactories';
import {
  createNewInstructor,
  listMyClasses,
  listSlotStarts,
  MONDAY_RULE,
} from '../../../server/test/support/teachingFactories';
import { createInstructor } from '../../../server/test/support/userFactories';
import { fillField, pressButton, pressControl } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function renderAvailability(instructor) {
  const device = await renderApp(server, instructor);
  await pressButton('Availability');
  return device;
}

async function renderMondayClass() {
  const { instructor } = await createBookableClass(server, { rules: [MONDAY_RULE] });
  return { instructor, device: await renderAvailability(instructor) };
}

/** Opens a class without hours, whose instructor also teaches a class on Mondays. */
async function renderSecondClass() {
  const { instructor } = await createBookableClass(server, { rules: [MONDAY_RULE] });
  await createClass(instructor, { title: 'Bachata basics', rules: [] });
  await renderApp(server, instructor);
  await pressButton('My classes');
  await pressButton('Set hours');
}

async function saveHours() {
  await pressButton('Save hours');
  await screen.findByRole('button', { name: 'My classes' });
}

test.each([
  ['no profile', 'Introduce yourself', createNewInstructor],
  ['no class', 'New class', createInstructor],
])('leads an instructor with %s to "%s"', async (_description, expectedHeading, createUser) => {
  await renderAvailability(await createUser(server));

  await pressButton('Create class');

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

describe('weekly hours', () => {
  test('are saved in the teaching zone while the phone is in another', async () => {
    const instructor = await createInstructor(server, { timeZone: 'America/Argentina/Buenos_Aires' });
    const danceClass = await createClass(instructor, { rules: [] });
    await instructor.patch('/v1/me', { timeZone: 'Asia/Tokyo' });
    await renderAvailability(instructor);
    await pressButton('Add hours on Tuesday');
    await pressControl('radio', 'Until 20:00');
    await pressControl('radio', '19:00');
    await pressButton('Add hours');

    await saveHours();

    expect(await listSlotStarts(instructor, danceClass, '2027-02-02')).toEqual(['2027-02-02T21:00:00.000Z']);
  });

  test('are copied to other days', async () => {
    const { instructor } = await renderMondayClass();
    await pressButton('Monday 18:00–20:00');
    await pressControl('checkbox', 'Thursday');
    await pressButton('Update');

    await saveHours();

    expect(await listMyClasses(instructor)).toMatchObject([
      { rules: [MONDAY_RULE, { weekday: 4, startLocal: '18:00', endLocal: '20:00' }] },
    ]);
  });

  test('are copied from another class', async () => {
    await renderSecondClass();
    await pressButton('Copy from another class');

    await pressButton(/Salsa On2 from step one/);

    expect(await screen.findByRole('button', { name: 'Monday 18:00–20:00' })).toBeOnTheScreen();
  });

  test('keep their unsaved changes while another class is shown', async () => {
    await renderSecondClass();
    await pressButton('Add hours on Friday');
    await pressButton('Add hours');
    await pressButton('Class: Bachata basics');
    await pressControl('radio', 'Salsa On2 from step one');
    await pressButton('Class: Salsa On2 from step one');

    await pressControl('radio', 'Bachata basics');

    expect(await screen.findByRole('button', { name: 'Friday 18:00–20:00' })).toBeOnTheScreen();
  });

  test('may not overlap', async () => {
    await renderMondayClass();
    await pressButton('Add hours on Monday');

    await pressControl('radio', '19:00');

    expect(await screen.findByText('These hours overlap others on the same day')).toBeOnTheScreen();
  });

  test('list the booking that they no longer cover', async () => {
    const { instructor } = await createConfirmedBooking(server);
    await renderAvailability(instructor);
    await pressButton('Monday 00:00–24:00');
    await pressButton('Remove');

    await pressButton('Save hours');

    expect(await screen.findByRole('button', { name: /Mon 18 Jan, 18:00/ })).toBeOnTheScreen();
  });

  test('are not discarded without a confirmation', async () => {
    await renderMondayClass();
    await pressButton('Add hours on Friday');
    await pressButton('Add hours');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('blackouts', () => {
  test('take a range', async () => {
    await renderMondayClass();
    await pressButton('Block dates');
    await pressControl('radio', 'Saturday 23 January');
    await pressControl('radio', 'Wednesday 27 January');

    await pressButton('Block 23 Jan – 27 Jan');

    expect(await screen.findByRole('button', { name: 'Remove 23 Jan – 27 Jan' })).toBeOnTheScreen();
  });

  test('take part of a day', async () => {
    await renderMondayClass();
    await pressButton('Block dates');
    await pressControl('radio', 'Saturday 23 January');
    await pressControl('switch', 'All day');
    await pressButton('Choose hours');
    await pressControl('radio', ':30');

    await pressButton('Block Sat 23 Jan');

    expect(await screen.findByText('Sat 23 Jan, 12:30–14:00')).toBeOnTheScreen();
  });

  test('list the booking that they cover', async () => {
    const { instructor } = await createConfirmedBooking(server);
    await renderAvailability(instructor);
    await pressButton('Block dates');
    await pressControl('radio', 'Monday 18 January');

    await pressButton('Block Mon 18 Jan');

    expect(await screen.findByRole('button', { name: /Mon 18 Jan, 18:00/ })).toBeOnTheScreen();
  });

  test('are removed with a tap', async () => {
    const { instructor } = await createBookableClass(server);
    await instructor.put('/v1/me/blackouts/2027-01-23', { dayCount: 2 });
    await renderAvailability(instructor);

    await pressButton('Remove 23 Jan – 24 Jan');

    expect(await screen.findByText('Block dates')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('change the teaching zone to that of a searched city', async () => {
    await renderMondayClass();
    await pressButton('Change');
    await fillField('Search for a city', 'mumbai');

    await pressControl('radio', /Kolkata/);

    expect(await screen.findByText('Kolkata time (GMT+5:30)')).toBeOnTheScreen();
  });

  test('count fewer lessons with a buffer between them', async () => {
    await renderMondayClass();
    await pressButton(/Break between lessons/);

    await pressControl('radio', '15 min');

    expect(await screen.findByText('1 lesson of 60 min')).toBeOnTheScreen();
  });

  test('show a failed save', async () => {
    const { device } = await renderMondayClass();
    device.network.injectFault(/^PATCH \/v1\/me\/instructor/, 'fail');
    await pressButton(/Break between lessons/);

    await pressControl('radio', '15 min');

    expect(await screen.findByText(/Can’t reach Eightcount/)).toBeOnTheScreen();
  });
});
