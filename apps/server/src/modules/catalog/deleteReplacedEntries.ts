import { addMs, DAY_MS } from '@eightcount/domain/durations';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';

/** How long a cursor keeps paging by the ranks of its first page. */
const REPLACED_ENTRY_RETENTION_MS = DAY_MS;

export async function deleteReplacedEntries({ database, clock }: Dependencies): Promise<void> {
  // Locked rows are left for the next run: waiting for them could deadlock with an update of their class.
  await sql`
    delete from catalog_entries where (class_id, created_version) in (
      select class_id, created_version from catalog_entries
      where replaced_at < ${addMs(clock.now(), -REPLACED_ENTRY_RETENTION_MS)}
      for update skip locked
    )
  `.execute(database);
}
