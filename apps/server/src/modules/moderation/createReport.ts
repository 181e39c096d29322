import type { ReportInput } from '@eightcount/contracts/moderation';
import { MAX_REPORT_COUNT_PER_DAY } from '@eightcount/domain/accountLimits';
import { addMs, DAY_MS } from '@eightcount/domain/durations';
import { ApiError } from '../../ApiError.ts';
import type { Transaction } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockActiveUsers } from '../users/queries.ts';
import { getSubjectContent } from './reportSubjects.ts';

async function assertBelowReportLimit(
  transaction: Transaction,
  reporterId: string,
  now: Date,
): Promise<void> {
  const recentReports = await transaction
    .selectFrom('reports')
    .select('id')
    .where('reporterId', '=', reporterId)
    .where('createdAt', '>', addMs(now, -DAY_MS))
    .execute();
  if (recentReports.length >= MAX_REPORT_COUNT_PER_DAY) {
    throw new ApiError('rate_limited', `A user sends at most ${MAX_REPORT_COUNT_PER_DAY} reports a day`);
  }
}

/** Repeating an open report, as a retry does, returns that report. */
export function createReport(
  { database, clock }: Dependencies,
  { actorId, subject, reason, details }: ReportInput & { actorId: string },
): Promise<{ id: string }> {
  const report = {
    reporterId: actorId,
    subjectType: subject.type,
    subjectId: subject.id,
    reason,
    details: details || null,
  };

  return database.transaction().execute(async (transaction) => {
    await lockActiveUsers(transaction, [actorId]);
    await getSubjectContent(transaction, subject, actorId);
    const openReport = await transaction
      .selectFrom('reports')
      .select('id')
      .where((eb) => eb.and({ ...report, resolvedAt: null }))
      .executeTakeFirst();
    if (openReport) return openReport;

    await assertBelowReportLimit(transaction, actorId, clock.now());
    return transaction
      .insertInto('reports')
      .values({ ...report, createdAt: clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}
