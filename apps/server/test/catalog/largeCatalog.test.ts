import { expect, test } from 'vitest';
import { addTerms } from '../../src/modules/catalog/vocabulary.ts';
import { insertClasses, listClassTitles } from '../support/catalogFactories.ts';
import { startCatalogServer } from '../support/catalogServer.ts';
import { createInstructor } from '../support/userFactories.ts';

const { server, dancer } = await startCatalogServer();

/** Creates classes of equal rank, whose title and price are their position in Browse. */
async function createNumberedClasses(classCount) {
  const fieldsPerClass = Array.from({ length: classCount }, (_, index) => ({
    title: `${classCount - index}`,
    priceMinor: classCount - index,
  }));
  await insertClasses(server, await createInstructor(server), fieldsPerClass);
}

test.each([
  ['inside the short scan', 100, ['100', '119']],
  ['across the end of the short scan', 490, ['490', '509']],
  ['beyond the short scan', 550, ['550', '569']],
])('fills a page whose matches lie %s', async (_description, minPriceMinor, expectedTitles) => {
  await createNumberedClasses(600);

  const titles = await listClassTitles(dancer, { currency: 'USD', minPriceMinor });

  expect([titles[0], titles[19]]).toEqual(expectedTitles);
});

test.each([999, 1000, 1100])(
  'a search of two words that %i classes match starts with the first',
  async (classCount) => {
    await createNumberedClasses(classCount);
    await addTerms(server.database, ['hip', 'hop']);
    await server.database.updateTable('catalogEntries').set({ searchTerms: 'hip hop' }).execute();

    const titles = await listClassTitles(dancer, { query: 'hip hop' });

    expect([titles[0], titles[19]]).toEqual(['1', '20']);
  },
);
