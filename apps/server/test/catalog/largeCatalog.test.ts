import { expect, test } from 'vitest';
import { CLASS_FIELDS } from '../support/bookingFactories.ts';
import { listClassTitles } from '../support/catalogFactories.ts';
import { startCatalogServer } from '../support/catalogServer.ts';
import { createInstructor } from '../support/userFactories.ts';

const { server, dancer } = await startCatalogServer();

/** Creates 600 classes of equal rank, whose title and price are their position in Browse. */
async function createNumberedClasses() {
  const instructor = await createInstructor(server);
  const fields = {
    ...CLASS_FIELDS,
    instructorId: instructor.id,
    currency: 'USD',
    createdAt: server.clock.now(),
  };
  await server.runJobs();
  const rows = Array.from({ length: 600 }, (_value, index) => ({
    ...fields,
    title: `${600 - index}`,
    priceMinor: 600 - index,
  }));
  await server.database.insertInto('classes').values(rows).execute();
}

test.each([
  ['inside the short scan', 100, ['100', '119']],
  ['across the end of the short scan', 490, ['490', '509']],
  ['beyond the short scan', 550, ['550', '569']],
])('fills a page whose matches lie %s', async (_description, minPriceMinor, expectedTitles) => {
  await createNumberedClasses();

  const titles = await listClassTitles(dancer, { currency: 'USD', minPriceMinor });

  expect([titles[0], titles[19]]).toEqual(expectedTitles);
});
