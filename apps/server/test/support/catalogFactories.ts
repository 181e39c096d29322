import { CLASS_FIELDS, createClass } from './bookingFactories.ts';
import { getSuccessBody } from './httpClient.ts';
import { createInstructor } from './userFactories.ts';

/** Creates a class of a new instructor, ranked and searchable. */
export async function createIndexedClass(server, classFields = {}, instructorFields = {}) {
  const instructor = await createInstructor(server, instructorFields);
  const danceClass = await createClass(instructor, classFields);
  await server.runJobs();
  return { instructor, danceClass };
}

/** Creates `count` ranked classes of one instructor. */
export async function createIndexedClasses(server, instructor, count, classFields = {}) {
  const classes = await Promise.all(
    Array.from({ length: count }, () => createClass(instructor, classFields)),
  );
  await server.runJobs();
  return classes;
}

/** Inserts one unranked class without rules for each element of `fieldsPerClass`, in one statement. */
export async function insertClasses(server, instructor, fieldsPerClass) {
  const row = {
    ...CLASS_FIELDS,
    instructorId: instructor.id,
    currency: 'USD',
    createdAt: server.clock.now(),
  };
  // A refresh that is still queued for the instructor would rank the new classes.
  await server.runJobs();
  await server.database
    .insertInto('classes')
    .values(fieldsPerClass.map((fields) => ({ ...row, ...fields })))
    .execute();
}

/** Returns the titles on the first page of Browse. `query` is a query string or its parameters. */
export async function listClassTitles(user, query = '') {
  const { items } = await getSuccessBody(user.get(`/v1/classes?${new URLSearchParams(query)}`));
  return items.map((listing) => listing.title);
}
