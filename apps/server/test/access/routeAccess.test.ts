import { routes } from '@eightcount/contracts/routes';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createLessonHistory } from '../support/accountFactories.ts';
import { requestSlot } from '../support/bookingFactories.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { addConfirmedBooking, proposeReschedule } from '../support/lifecycleFactories.ts';
import { createPhoto } from '../support/photoFactories.ts';
import { START_TIME } from '../support/startTime.ts';
import { startTestServer } from '../support/testServer.ts';
import { createInstructor, PAYOUT_ACCOUNT } from '../support/userFactories.ts';
import { ROUTE_ACCESS } from './routeAccessTable.ts';

const ENTRIES = Object.entries(ROUTE_ACCESS).map(([name, entry]) => ({
  ...entry,
  name,
  route: routes[name],
}));

const server = await startTestServer();
let fixtures;

function listEntries(...accessLevels) {
  return ENTRIES.filter((entry) => accessLevels.includes(entry.access));
}

function callRoute(client, { route, path, query = '', body }, role = 'dancer') {
  const url = `${route.path.replace(/:\w+/, fixtures[path]?.id ?? 'any')}?${query.replace(':role', role)}`;
  return client[route.method.toLowerCase()](url, body?.(fixtures));
}

beforeAll(async () => {
  server.clock.freeze(START_TIME);
  const history = await createLessonHistory(server);
  const { dancer, instructor, danceClass } = history;
  const confirmedBooking = await addConfirmedBooking(history, '2027-02-01T23:00:00Z');
  await getSuccessBody(dancer.put(`/v1/me/saved-classes/${danceClass.id}`));
  fixtures = {
    ...history,
    confirmedBooking,
    reschedule: await getSuccessBody(proposeReschedule(dancer, confirmedBooking, '2027-02-02T23:00:00Z')),
    request: await getSuccessBody(requestSlot(dancer, danceClass, { startUtc: '2027-02-03T23:00:00Z' })),
    photo: await createPhoto(server, instructor),
  };
});

beforeEach(() => server.clock.freeze('2027-01-19T12:00:00Z'));

describe('the access table', () => {
  test('has an entry for every route', () => {
    expect(Object.keys(ROUTE_ACCESS).sort()).toEqual(Object.keys(routes).sort());
  });

  test('has an unrelated user call every route with an id in its path', () => {
    const untestedEntries = listEntries('public', 'own').filter(({ route }) => /:\w*id\b/i.test(route.path));

    expect(untestedEntries).toEqual([]);
  });
});

describe('an anonymous caller', () => {
  test.each(listEntries('own', 'listed', 'private'))('is refused by $name', async (entry) => {
    const response = await callRoute(server.anonymous, entry);

    expect(response).toMatchObject({ status: 401, body: { error: { code: 'unauthenticated' } } });
  });

  test.each(listEntries('public'))('reaches $name', async (entry) => {
    const response = await callRoute(server.anonymous, entry);

    expect(response.status).toBeOneOf([200, 400]);
  });
});

describe('an unrelated user', () => {
  test.each(listEntries('private'))('gets not_found from $name', async (entry) => {
    const response = await callRoute(await createInstructor(server), entry);

    expect(response).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
  });

  test.each(listEntries('listed'))('is served by $name', async (entry) => {
    const response = await callRoute(await createInstructor(server), entry);

    expect(response.status).toBeOneOf([200, 204]);
  });
});

describe.each([
  ['dancer', 'instructor'],
  ['instructor', 'dancer'],
])('the %s sees no payout reference, nor the address of the %s,', (role, otherRole) => {
  function listLeaks(body) {
    const secrets = [fixtures[otherRole].email, PAYOUT_ACCOUNT.accountReference];
    return secrets.filter((secret) => JSON.stringify(body).includes(secret));
  }

  test.each(ENTRIES.filter(({ route }) => route.method === 'GET'))('in $name', async (entry) => {
    expect(listLeaks(await getSuccessBody(callRoute(fixtures[role], entry, role)))).toEqual([]);
  });

  test.each([
    ['/classes', 'danceClass'],
    ['/instructors', 'instructor'],
  ])('on the page %s/:id', async (path, subjectName) => {
    expect(
      listLeaks(await getSuccessBody(fixtures[role].get(`${path}/${fixtures[subjectName].id}`))),
    ).toEqual([]);
  });

  test('in the calendar feed', async () => {
    const { url } = await getSuccessBody(fixtures[role].post('/v1/me/calendar-feed'));

    expect(listLeaks(await getSuccessBody(server.anonymous.get(new URL(url).pathname)))).toEqual([]);
  });
});

// Responses are serialized through their schemas, so this also covers the routes that write.
test('only responses about the caller have a field for an e-mail address or a payout reference', () => {
  const entries = ENTRIES.filter(({ route }) =>
    /"(email|accountReference)":\{"type":"string"/.test(JSON.stringify(route.response?.toJSONSchema())),
  );

  expect(entries.map((entry) => entry.name)).toEqual([
    'verifyCode',
    'resetPassword',
    'signIn',
    'refreshSession',
    'getMe',
    'updateMe',
    'deleteMe',
  ]);
});
