import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { runAdminCommand } from '../support/adminCommands.ts';
import { requestNextCode, signInWithPassword } from '../support/authRequests.ts';
import { confirmBooking, createClass, requestSlot } from '../support/bookingFactories.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import {
  addConfirmedBooking,
  replyToReview,
  reviewBooking,
  runJobsAt,
  saveInstructorNote,
} from '../support/lifecycleFactories.ts';
import { blockUser, createConversation, sendMessage } from '../support/messagingFactories.ts';
import { disableNotifications, registerDevice } from '../support/notificationFactories.ts';
import { createPhoto } from '../support/photoFactories.ts';
import { START_TIME } from '../support/startTime.ts';
import { startTestServer } from '../support/testServer.ts';
import { createInstructor, INSTRUCTOR_PROFILE, signUpUser } from '../support/userFactories.ts';

/** What the user enters. Each value is a word that occurs nowhere else, and that the search index stores unchanged. */
const INPUT = {
  email: 'qwemail@example.test',
  displayName: 'qwname',
  bio: 'qwbio',
  studioName: 'qwstudio',
  styleName: 'qwstyle',
  unusedStyleName: 'qwunused',
  holderName: 'qwholder',
  accountReference: 'qwaccount',
  title: 'qwtitle',
  description: 'qwdescription',
  dancerNote: 'qwgoal',
  instructorNote: 'qwfeedback',
  review: 'qwreview',
  reply: 'qwreply',
  message: 'qwmessage',
  reportDetails: 'qwdetails',
  deviceToken: 'qwdevice',
};

/** What the server derives. No other user in this file has a photo or a password. */
const DERIVED = { webpSignature: Buffer.from('WEBPVP8').toString('hex'), passwordHash: '$argon2' };

const server = await startTestServer();
let dumpBefore;
let dumpAfter;
let user;

/** Returns the rows of each table in each schema, the job queue's included, as text. */
async function dumpDatabase() {
  const { rows } = await sql`
    select tablename as name,
      query_to_xml(format('select t::text from %I.%I t', schemaname, tablename), false, true, '') as content
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(server.database);
  return rows;
}

function listTablesWith(dump, text) {
  return dump.filter(({ content }) => content.toLowerCase().includes(text)).map(({ name }) => name);
}

async function createProfileAndClass() {
  const { displayName, bio, studioName, holderName, accountReference, title, description } = INPUT;
  const photo = await createPhoto(server, user);
  await getSuccessBody(
    user.patch('/v1/me', { displayName, roles: ['dancer', 'instructor'], photoId: photo.id }),
  );
  const style = await getSuccessBody(user.post('/v1/styles', { name: INPUT.styleName }));
  await getSuccessBody(
    user.put('/v1/me/instructor', { ...INSTRUCTOR_PROFILE, bio, studioName, styleIds: [style.id] }),
  );
  await getSuccessBody(user.put('/v1/me/payout-account', { holderName, accountReference }));
  return createClass(user, { title, description, styleId: style.id, coverPhotoId: photo.id });
}

async function completeLessonInEachRole(otherUser, ownClass, otherClass) {
  const bookingAsInstructor = await addConfirmedBooking(
    { instructor: user, dancer: otherUser, danceClass: ownClass },
    '2027-01-17T23:00:00Z',
  );
  const bookingAsDancer = await getSuccessBody(
    requestSlot(user, otherClass, { dancerNote: INPUT.dancerNote }),
  );
  await getSuccessBody(confirmBooking(otherUser, bookingAsDancer));
  await runJobsAt(server, '2027-01-20T00:00:00Z');

  await getSuccessBody(reviewBooking(user, bookingAsDancer, { stars: 5, text: INPUT.review }));
  await getSuccessBody(saveInstructorNote(user, bookingAsInstructor, INPUT.instructorNote));
  const review = await getSuccessBody(reviewBooking(otherUser, bookingAsInstructor, { stars: 5 }));
  await getSuccessBody(replyToReview(user, review, INPUT.reply));
  await runAdminCommand(server, 'record-payout', user.id, '4080', 'TRANSFER-1');
}

async function createOtherRecords(otherUser, otherClass) {
  const { conversation } = await createConversation(server, { dancer: user, instructor: otherUser });
  const report = {
    subject: { type: 'class', id: otherClass.id },
    reason: 'other',
    details: INPUT.reportDetails,
  };
  await getSuccessBody(sendMessage(user, conversation, { text: INPUT.message }));
  await getSuccessBody(user.post('/v1/reports', report));
  await getSuccessBody(user.post('/v1/styles', { name: INPUT.unusedStyleName }));
  await registerDevice(server, user, { token: INPUT.deviceToken });
  await disableNotifications(user, 'reviews', 'push');
  await getSuccessBody(user.put(`/v1/me/saved-classes/${otherClass.id}`));
  await getSuccessBody(user.put('/v1/me/blackouts/2027-02-01', {}));
  await getSuccessBody(blockUser(user, otherUser));
  await getSuccessBody(user.post('/v1/me/calendar-feed'));
  await requestNextCode(server, user.email);
  await signInWithPassword(server, user.email, 'wrong password');
}

beforeAll(async () => {
  server.clock.freeze(START_TIME);
  user = await signUpUser(server, INPUT.email);
  const otherUser = await createInstructor(server);
  const otherClass = await createClass(otherUser);
  await completeLessonInEachRole(otherUser, await createProfileAndClass(), otherClass);
  await createOtherRecords(otherUser, otherClass);
  await server.jobQueue.drain();
  dumpBefore = await dumpDatabase();

  await getSuccessBody(user.delete('/v1/me'));
  dumpAfter = await dumpDatabase();
});

test.each(Object.entries({ ...INPUT, ...DERIVED }))(
  'deletion removes the %s from every table',
  (_field, text) => {
    expect(listTablesWith(dumpBefore, text)).not.toEqual([]);
    expect(listTablesWith(dumpAfter, text)).toEqual([]);
  },
);

test('the user’s id remains only in shared records, the ledger and the jobs’ bookkeeping', () => {
  expect(listTablesWith(dumpAfter, user.id).sort()).toEqual([
    'bookings',
    'classes',
    'conversation_members',
    'conversations',
    'instructors',
    'job',
    'job_common',
    'ledger_entries',
    'ledger_payments',
    'listing_versions',
    'messages',
    'notification_deliveries',
    'payouts',
    'reports',
    'reviews',
    'users',
  ]);
});
