import type { Selectable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Reports } from '../../db/schema.ts';
import { getSubjectContent, type SubjectContent } from './reportSubjects.ts';

type OpenReport = Omit<Selectable<Reports>, 'resolvedAt'> & { content: SubjectContent };

/** Lists the `limit` oldest open reports, each with the current content of its subject. */
export async function listOpenReports(database: Database, limit: number): Promise<OpenReport[]> {
  const reports = await database
    .selectFrom('reports')
    .select(['id', 'createdAt', 'reporterId', 'reason', 'details', 'subjectType', 'subjectId'])
    .where('resolvedAt', 'is', null)
    .orderBy('createdAt')
    .limit(limit)
    .execute();

  const openReports: OpenReport[] = [];
  for (const report of reports) {
    const subject = { type: report.subjectType, id: report.subjectId };
    openReports.push({ ...report, content: await getSubjectContent(database, subject, report.reporterId) });
  }
  return openReports;
}
