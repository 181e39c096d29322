import { expect, test } from 'vitest';
import { createIndexedClass, listClassTitles } from '../support/catalogFactories.ts';
import { startCatalogServer } from '../support/catalogServer.ts';
import { getSuccessBody } from '../support/httpClient.ts';

const { server, dancer } = await startCatalogServer();

async function listVocabulary() {
  const rows = await server.database.selectFrom('vocabulary').select('term').orderBy('term').execute();
  return rows.map((row) => row.term);
}

test.each([
  ['forro', 'forro'],
  ['FORRÓ', 'forro'],
  ['bachatta', 'bachata'],
  ['slasa', 'salsa'],
  ['contemparery', 'contemporary'],
  ['flam', 'flamenco'],
  ['bahca', 'bachata'],
  ['hiphop', 'hip-hop'],
  ['kpop', 'k-pop'],
])('"%s" finds the style %s', async (query, styleId) => {
  await createIndexedClass(server, { title: 'First steps', styleId });
  await createIndexedClass(server, { title: 'Ochos', styleId: 'tango' });

  expect(await listClassTitles(dancer, { query })).toEqual(['First steps']);
});

test.each([
  ['lucia', { displayName: 'Lucía Reyes' }],
  ['lukasz', { displayName: 'Łukasz Nowak' }],
  ['soren', { displayName: 'Søren Holm' }],
  ['strauss', { displayName: 'Anna Strauß' }],
  ['ipek', { displayName: 'İpek Yılmaz' }],
  ['ольга', { displayName: 'Ольга Петрова' }],
  ['O’Brien', { displayName: "Niamh O'Brien" }],
  ["o'brien", { displayName: 'Niamh O’Brien' }],
  ['casa clave', { studioName: 'Casa Clave Studio' }],
])('"%s" finds the instructor %o', async (query, instructorFields) => {
  await createIndexedClass(server, { title: 'First steps' }, instructorFields);

  expect(await listClassTitles(dancer, { query })).toEqual(['First steps']);
});

test.each([
  ['入門', 'はじめてのサルサ入門クラス'],
  ['ｻﾙｻ', 'はじめてのサルサ入門クラス'],
  ['舞', '中国古典舞基础'],
  ['ไทย', 'เรียนรำไทยเบื้องต้น'],
])('"%s" matches inside the unspaced title %s', async (query, title) => {
  await createIndexedClass(server, { title });

  expect(await listClassTitles(dancer, { query })).toEqual([title]);
});

test.each(['<script>alert(1)</script>', `"Rock" 'n' roll`, '100% rhythm & blues', 'spins:* | !turns \\'])(
  'finds the title %s by its own text',
  async (title) => {
    await createIndexedClass(server, { title });
    await createIndexedClass(server, { title: 'Spins' });

    expect(await listClassTitles(dancer, { query: title })).toEqual([title]);
  },
);

test.each(['%', '_', ':*', '&', "'", '\\', 'xylophone'])('"%s" matches nothing', async (query) => {
  await createIndexedClass(server);

  expect(await listClassTitles(dancer, { query })).toEqual([]);
});

test('reads a line break as a space', async () => {
  await createIndexedClass(server, { title: 'First steps' });

  expect(await listClassTitles(dancer, { query: 'first\nsteps' })).toEqual(['First steps']);
});

test('ignores a blank query', async () => {
  await createIndexedClass(server, { title: 'First steps' });

  expect(await listClassTitles(dancer, { query: ' ' })).toEqual(['First steps']);
});

test('requires every word', async () => {
  await createIndexedClass(server, { title: 'Fast turns' });
  await createIndexedClass(server, { title: 'Slow turns' });

  expect(await listClassTitles(dancer, { query: 'turns slow' })).toEqual(['Slow turns']);
});

test('does not correct a word that a class has', async () => {
  await createIndexedClass(server, { title: 'Locking' });
  await createIndexedClass(server, { title: 'Rocking' });

  expect(await listClassTitles(dancer, { query: 'locking' })).toEqual(['Locking']);
});

test('matches every completion of a prefix that has many', async () => {
  await createIndexedClass(server, { title: 'za zb zc zd ze zf zg zh zi zj' });
  await createIndexedClass(server, { title: 'Zouk' });

  expect(await listClassTitles(dancer, { query: 'z' })).toContain('Zouk');
});

test('finds a class by its instructor’s new name', async () => {
  const { instructor } = await createIndexedClass(server, { title: 'First steps' });

  await instructor.patch('/v1/me', { displayName: 'Marisol Quintero' });
  await server.runJobs();

  expect(await listClassTitles(dancer, { query: 'quintero' })).toEqual(['First steps']);
});

test('keeps only other instructors’ terms in the vocabulary after an account is deleted', async () => {
  const { instructor } = await createIndexedClass(server, { title: 'Spins' }, { displayName: 'Marisol' });
  await createIndexedClass(server, { title: 'Spins' }, { displayName: 'Mateo' });

  await getSuccessBody(instructor.delete('/v1/me'));
  await server.runJobs();

  expect(await listVocabulary()).toEqual(['mateo', 'salsa', 'spins']);
});
