import type { Booking } from '@eightcount/contracts/bookings';
import type { DanceClass } from '@eightcount/contracts/classes';
import { getFeeMinor } from '@eightcount/domain/money';
import { randomUUID } from 'node:crypto';
import { throwNotFound } from '../../ApiError.ts';
import { batchQuery } from '../../db/batchQuery.ts';
import type { Database } from '../../db/database.ts';
import type { Placeholders } from '../../db/precompileQuery.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isClassListed } from '../classes/queries.ts';
import { authorizePayment, voidUnattachedAuthorization } from '../payments/authorizations.ts';
import {
  assertClassRequestable,
  claimSlot,
  selectExistingBookingId,
  type RequestBookingInput,
  type RequestKey,
} from './claimSlot.ts';
import { publishAndGetBooking } from './getBooking.ts';

interface RequestedClass extends Pick<
  DanceClass,
  'instructorId' | 'priceMinor' | 'currency' | 'durationMin'
> {
  isListed: boolean;
  existingBookingId: string | null;
}

const queryRequestedClass = batchQuery(
  { actorId: 'text', idempotencyKey: 'text', classId: 'text' },
  (database, input: Placeholders<RequestKey & { classId: string }>) =>
    database
      .selectFrom('classes')
      .innerJoin('instructors', 'instructors.userId', 'classes.instructorId')
      .select(['instructorId', 'priceMinor', 'classes.currency', 'durationMin'])
      .select([isClassListed.as('isListed'), selectExistingBookingId(input).as('existingBookingId')])
      .where('classes.id', '=', input.classId),
);

async function getRequestedClass(
  database: Database,
  { actorId, idempotencyKey, classId }: RequestBookingInput,
): Promise<RequestedClass> {
  const [row] = await queryRequestedClass(database, { actorId, idempotencyKey, classId });
  return row ?? throwNotFound('Class', classId);
}

async function createBooking(
  dependencies: Dependencies,
  input: RequestBookingInput,
  danceClass: RequestedClass,
): Promise<string> {
  assertClassRequestable(danceClass, input);
  const { instructorId, priceMinor, currency } = danceClass;
  // Authorize before locking, so that a slow gateway does not block the instructor's calendar.
  const authorization = await authorizePayment(dependencies, randomUUID(), {
    payerId: input.actorId,
    payeeId: instructorId,
    amountMinor: priceMinor,
    feeMinor: getFeeMinor(priceMinor),
    currency,
  });

  let bookingId: string | undefined;
  try {
    bookingId = await dependencies.database
      .transaction()
      .execute((transaction) =>
        claimSlot(dependencies, transaction, { ...input, instructorId, authorization }),
      );
    return bookingId;
  } finally {
    if (bookingId !== authorization.bookingId) await voidUnattachedAuthorization(dependencies, authorization);
  }
}

export async function requestBooking(
  dependencies: Dependencies,
  input: RequestBookingInput,
): Promise<Booking> {
  const danceClass = await getRequestedClass(dependencies.database, input);
  const bookingId = danceClass.existingBookingId ?? (await createBooking(dependencies, input, danceClass));
  return publishAndGetBooking(dependencies, { actorId: input.actorId, bookingId });
}
