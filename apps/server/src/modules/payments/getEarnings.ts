import type { Earnings } from '@eightcount/contracts/earnings';
import { toEpochDay } from '@eightcount/domain/localDates';
import { EARNINGS_MONTH_COUNT } from '@eightcount/domain/money';
import { addMonths, getMonth, type Month } from '@eightcount/domain/months';
import { toInstantMs, toLocalDateTime } from '@eightcount/domain/timeZones';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { earnedMinorSum, findBalances } from './balances.ts';

function getMonthStart(month: Month, timeZone: string): Date {
  return new Date(toInstantMs(toEpochDay(`${month}-01`), 0, timeZone));
}

async function listMonthlyEarnings(
  { database, clock }: Dependencies,
  instructorId: string,
  timeZone: string,
): Promise<Earnings['months']> {
  const nextMonth = addMonths(getMonth(toLocalDateTime(clock.now(), timeZone).date), 1);
  const firstMonth = addMonths(nextMonth, -EARNINGS_MONTH_COUNT);
  const months = Array.from({ length: EARNINGS_MONTH_COUNT }, (_, monthIndex) =>
    addMonths(firstMonth, monthIndex),
  );
  const monthStarts = months.map((month) => getMonthStart(month, timeZone));

  const totals = await database
    .selectFrom('bookings')
    .select([
      sql<number>`width_bucket(start_utc, ${monthStarts}::timestamptz[]) - 1`.as('monthIndex'),
      earnedMinorSum.as('earningsMinor'),
    ])
    .where('instructorId', '=', instructorId)
    .where('paymentStatus', '=', 'captured')
    .where('startUtc', '>=', getMonthStart(firstMonth, timeZone))
    .where('startUtc', '<', getMonthStart(nextMonth, timeZone))
    .groupBy('monthIndex')
    .execute();
  return months.map((month, monthIndex) => ({
    month,
    earningsMinor: totals.find((total) => total.monthIndex === monthIndex)?.earningsMinor ?? 0,
  }));
}

export async function getEarnings(
  dependencies: Dependencies,
  { actorId }: { actorId: string },
): Promise<Earnings> {
  const balances = await findBalances(dependencies.database, actorId);
  return {
    currency: balances?.currency ?? null,
    pendingMinor: balances?.pendingMinor ?? 0,
    availableMinor: balances?.availableMinor ?? 0,
    paidMinor: balances?.paidMinor ?? 0,
    months: await listMonthlyEarnings(dependencies, actorId, balances?.timeZone ?? 'UTC'),
  };
}
