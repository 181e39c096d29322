import { expect, test } from 'vitest';
import { insertClasses, listClassTitles } from '../support/catalogFactories.ts';
import { startCatalogServer } from '../support/catalogServer.ts';
import { createInstructor } from '../support/userFactories.ts';

const { server, dancer } = await startCatalogServer();

/** Creates 600 classes of equal rank, whose title and price are their position in Browse. */
async function createNumberedClasses() {
  const fieldsPerClass = Array.from({ length: 600 }, (_, index) => ({
    title: `${600 - index}`,
    priceMinor: 600 - index,
  }));
  await insertClasses(server, await createInstructor(server), fieldsPerClass);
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
