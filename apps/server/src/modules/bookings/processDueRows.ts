import { sql, type AliasableExpression } from 'kysely';
import { isApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';

interface DueRow {
  id: string;
  bookingId: string;
  dueAt: Date;
}

const BATCH_SIZE = 100;

/** Each worker holds at most one pooled connection, which leaves most of the pool to requests. */
const WORKER_COUNT = 3;

/**
 * Calls `processRow` for each row of `query`, reading one batch at a time in the order of `(dueAt, id)`.
 * A row that fails is reported and left for the job's next run.
 */
export async function processDueRows(
  { database, errorReporter }: Dependencies,
  query: AliasableExpression<DueRow>,
  processRow: (row: DueRow) => Promise<void>,
): Promise<void> {
  async function runWorker(sharedRows: Iterable<DueRow>): Promise<void> {
    for (const row of sharedRows) {
      try {
        await processRow(row);
      } catch (error) {
        const isAlreadyReported = isApiError(error, 'payment_failed');
        if (!isAlreadyReported) errorReporter.report(error, { bookingId: row.bookingId });
      }
    }
  }

  const dueRowQuery = database
    .selectFrom(query.as('due'))
    .selectAll()
    .orderBy('dueAt')
    .orderBy('id')
    .limit(BATCH_SIZE);
  let batch = await dueRowQuery.execute();
  for (let lastRow = batch.at(-1); lastRow; lastRow = batch.at(-1)) {
    const rowIterator = batch.values();
    await Promise.all(Array.from({ length: WORKER_COUNT }, () => runWorker(rowIterator)));
    batch = await dueRowQuery.where(sql<boolean>`(due_at, id) > (${lastRow.dueAt}, ${lastRow.id})`).execute();
  }
}
