import { expect, test } from 'vitest';
import { createConfirmedBooking, saveRules } from '../support/bookingFactories.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { createCancelledBooking } from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createBookingWithRules(startLocal, endLocal) {
  const fixture = await createConfirmedBooking(server);
  const rules = [{ weekday: 1, startLocal, endLocal }];
  await saveRules(fixture.instructor, fixture.danceClass, rules);
  return fixture;
}

async function listStarts({ dancer, booking }) {
  const { items } = await getSuccessBody(
    dancer.get(`/v1/bookings/${booking.id}/slots?from=2027-01-18&to=2027-01-18`),
  );
  return items.map((slot) => slot.startUtc);
}

test('leaves out the current start', async () => {
  const fixture = await createBookingWithRules('17:00', '19:00');

  expect(await listStarts(fixture)).toEqual(['2027-01-18T22:00:00.000Z']);
});

test('lists a slot that overlaps only the booking itself', async () => {
  const fixture = await createBookingWithRules('18:30', '19:30');

  expect(await listStarts(fixture)).toEqual(['2027-01-18T23:30:00.000Z']);
});

test.each([{ durationMin: 30 }, { active: false }])(
  'ignores a change of the class to %o',
  async (changes) => {
    const fixture = await createBookingWithRules('10:00', '11:00');
    await getSuccessBody(fixture.instructor.patch(`/v1/classes/${fixture.danceClass.id}`, changes));

    expect(await listStarts(fixture)).toEqual(['2027-01-18T15:00:00.000Z']);
  },
);

test('lists nothing for a booking that has ended', async () => {
  expect(await listStarts(await createCancelledBooking(server))).toEqual([]);
});
