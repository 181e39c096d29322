import { expect, test } from 'vitest';
import { createClass } from '../support/bookingFactories.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { startTestServer } from '../support/testServer.ts';
import { createInstructor } from '../support/userFactories.ts';

const server = await startTestServer();

function createStyle(user, name) {
  return getSuccessBody(user.post('/v1/styles', { name }));
}

async function listStyleNames(user, path) {
  const { items } = await getSuccessBody(user.get(path));
  return items.map((style) => style.name);
}

test('has at least 30 seeded styles', async () => {
  const names = await listStyleNames(await createInstructor(server), '/v1/me/styles');

  expect(names.length).toBeGreaterThanOrEqual(30);
});

test.each([
  ['FORRO', 'forro'],
  ['Forro\u0301', 'forro'],
  [' hip   HOP ', 'hip-hop'],
  ['Kpop', 'k-pop'],
])('matches the name "%s" to the style %s', async (name, expectedId) => {
  const style = await createStyle(await createInstructor(server), name);

  expect(style.id).toBe(expectedId);
});

test.each([
  ['Coupé-décalé', 'coupe decale'],
  ['Гопак', 'гопак'],
])('matches the custom style "%s" to the name "%s"', async (firstName, secondName) => {
  const instructor = await createInstructor(server);
  const { id } = await createStyle(instructor, firstName);

  expect(await createStyle(instructor, secondName)).toEqual({ id, name: firstName });
});

test('refuses a name without a letter or a digit', async () => {
  const instructor = await createInstructor(server);

  const response = await instructor.post('/v1/styles', { name: ' - ' });

  expect(response.status).toBe(400);
});

test('offers dancers a custom style that has a listed class', async () => {
  const instructor = await createInstructor(server);
  await createClass(instructor, { styleId: (await createStyle(instructor, 'Dabke')).id });

  expect(await listStyleNames(instructor, '/v1/styles')).toContain('Dabke');
});

test('does not offer dancers a custom style whose class is inactive', async () => {
  const instructor = await createInstructor(server);
  await createClass(instructor, { styleId: (await createStyle(instructor, 'Hula')).id, active: false });

  expect(await listStyleNames(instructor, '/v1/styles')).not.toContain('Hula');
});

test('offers an instructor the custom style of their inactive class', async () => {
  const instructor = await createInstructor(server);
  await createClass(instructor, { styleId: (await createStyle(instructor, 'Butoh')).id, active: false });

  expect(await listStyleNames(instructor, '/v1/me/styles')).toContain('Butoh');
});
