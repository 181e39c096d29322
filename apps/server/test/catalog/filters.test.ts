import { expect, test } from 'vitest';
import { createClass } from '../support/bookingFactories.ts';
import { createIndexedClass, insertClasses, listClassTitles } from '../support/catalogFactories.ts';
import { startCatalogServer } from '../support/catalogServer.ts';
import { runJobsAt } from '../support/lifecycleFactories.ts';
import { MONDAY_RULE } from '../support/teachingFactories.ts';
import { createInstructor } from '../support/userFactories.ts';

const { server, dancer } = await startCatalogServer();

async function createSalsaAndTangoClasses() {
  await createIndexedClass(server, { title: 'Shines', rules: [MONDAY_RULE] });
  await createIndexedClass(
    server,
    { title: 'Ochos', styleId: 'tango', level: 'advanced', durationMin: 90, rules: [MONDAY_RULE] },
    { currency: 'EUR', timeZone: 'Europe/Madrid', languages: ['es'] },
  );
}

test.each([
  ['styleId=tango', ['Ochos']],
  ['styleId=&query=', ['Ochos', 'Shines']],
  ['levels=advanced', ['Ochos']],
  ['levels=beginner&levels=advanced', ['Ochos', 'Shines']],
  ['durationsMin=60', ['Shines']],
  ['languages=es&languages=de', ['Ochos']],
  ['currency=USD&minPriceMinor=4800&maxPriceMinor=4800', ['Shines']],
  ['currency=USD&minPriceMinor=4801', []],
  ['currency=USD&maxPriceMinor=4799', []],
  ['timesOfDay=evening&timeZone=Europe/Berlin', ['Ochos']],
  ['timesOfDay=night&timeZone=Europe/Berlin', ['Shines']],
  ['timesOfDay=evening&timeZone=America/New_York', ['Shines']],
  ['styleId=tango&query=lucia&durationsMin=90', ['Ochos']],
  ['styleId=tango&query=shines', []],
])('%s lists %j', async (query, expectedTitles) => {
  await createSalsaAndTangoClasses();

  expect(await listClassTitles(dancer, query)).toEqual(expectedTitles);
});

test('lists a class for all levels under any level', async () => {
  await createIndexedClass(server, { title: 'Grooves', level: 'all' });

  expect(await listClassTitles(dancer, 'levels=advanced')).toEqual(['Grooves']);
});

test('keeps a class in its time of day when the clocks change', async () => {
  server.clock.freeze('2027-03-27T22:00:00Z');
  const rules = [{ weekday: 1, startLocal: '11:00', endLocal: '12:00' }];
  await createIndexedClass(server, { title: 'Ochos', rules }, { timeZone: 'Europe/Madrid' });

  await runJobsAt(server, '2027-03-28T01:00:00Z');

  expect(await listClassTitles(dancer, 'timesOfDay=morning&timeZone=Europe/Berlin')).toEqual(['Ochos']);
});

test.each([
  'minPriceMinor=100',
  'timesOfDay=night',
  'durationsMin=50',
  'currency=USD&maxPriceMinor=99999999999',
  'query=%00',
  'cursor=x',
])('refuses %s', async (query) => {
  const response = await dancer.get(`/v1/classes?${query}`);

  expect(response.body.error.code).toBe('validation_failed');
});

test('counts the matching classes', async () => {
  await createSalsaAndTangoClasses();

  const response = await dancer.get('/v1/class-count?query=lucia&levels=beginner');

  expect(response.body).toEqual({ count: 1, hasMore: false });
});

test.each([
  [100, false],
  [101, true],
])('with %i classes, the count is 100 and hasMore is %s', async (classCount, hasMore) => {
  await insertClasses(server, await createInstructor(server), Array(classCount).fill({}));

  const response = await dancer.get('/v1/class-count');

  expect(response.body).toEqual({ count: 100, hasMore });
});

test('builds the price histogram from one currency', async () => {
  const { instructor } = await createIndexedClass(server, { priceMinor: 2000 });
  await createClass(instructor, { priceMinor: 2950 });
  await createIndexedClass(server, { priceMinor: 2500 }, { currency: 'EUR' });

  const response = await dancer.get('/v1/price-histogram?currency=USD');

  expect(response.body).toEqual({
    currency: 'USD',
    currencies: ['USD', 'EUR'],
    startMinor: 2000,
    bucketWidthMinor: 100,
    bucketCounts: [1, 0, 0, 0, 0, 0, 0, 0, 0, 1],
  });
});

test('falls back to a currency that has classes for the price histogram', async () => {
  await createIndexedClass(server, {}, { currency: 'JPY' });

  const response = await dancer.get('/v1/price-histogram?currency=EUR');

  expect(response.body.currency).toBe('JPY');
});
