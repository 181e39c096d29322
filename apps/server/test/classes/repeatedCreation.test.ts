import { expect, test } from 'vitest';
import { CLASS_FIELDS, createClass } from '../support/bookingFactories.ts';
import { insertClasses } from '../support/catalogFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createInstructor } from '../support/userFactories.ts';

const server = await startTestServer();

test('returns the 100th class for a repeated idempotencyKey', async () => {
  const instructor = await createInstructor(server);
  await insertClasses(server, instructor, Array(99).fill({}));
  const danceClass = await createClass(instructor, { idempotencyKey: 'key-1' });

  const response = await instructor.post('/v1/classes', { ...CLASS_FIELDS, idempotencyKey: 'key-1' });

  expect(response.body).toMatchObject({ id: danceClass.id });
});
