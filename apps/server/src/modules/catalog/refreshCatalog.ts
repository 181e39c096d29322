import { getClassRank } from '@eightcount/domain/ranking';
import { listStartQuarterHours } from '@eightcount/domain/timesOfDay';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isClassListed } from '../classes/queries.ts';
import { lockUsers } from '../users/queries.ts';
import { incrementCatalogVersion, updateEntries, type EntryUpdate } from './catalogEntries.ts';
import { toQuarterHourMask } from './quarterHourMask.ts';
import { rebuildListings } from './rebuildListings.ts';
import { scheduleRefresh } from './refreshSchedule.ts';
import { foldText, listSearchTerms } from './searchTerms.ts';
import { replaceInstructorTerms } from './vocabulary.ts';

/** Computes the entries of the instructors' listed classes, and caches their listings. */
export async function computeEntryUpdates(
  database: Database,
  instructorIds: string[],
  now: Date,
): Promise<EntryUpdate[]> {
  const classes = await database
    .selectFrom('classes')
    .innerJoin('instructors', 'instructors.userId', 'classes.instructorId')
    .innerJoin('users', 'users.id', 'classes.instructorId')
    .innerJoin('styles', 'styles.id', 'classes.styleId')
    .select(['classes.id', 'title', 'styles.name as styleName', 'displayName', 'studioName', 'languages'])
    .select(['instructorId', 'ratingSum', 'ratingCount', 'instructors.createdAt as instructorCreatedAt'])
    .where('classes.instructorId', 'in', instructorIds)
    .where(isClassListed)
    .orderBy('classes.createdAt')
    .orderBy('classes.id')
    .execute();
  const classIds = classes.map((row) => row.id);
  const builtListings = await rebuildListings(database, classIds, now);

  const updates: EntryUpdate[] = [];
  const bookableCountByInstructor = new Map<string, number>();
  for (const row of classes) {
    const earlierClassCount = bookableCountByInstructor.get(row.instructorId) ?? 0;
    const { listing, schedule } = builtListings.get(row.id) ?? {};
    const hasOpenSlot = Boolean(listing?.openStartsMs.length);
    // "hiphop" finds "Hip hop".
    const texts = [
      row.title,
      row.styleName,
      row.styleName.replaceAll(' ', ''),
      row.displayName,
      row.studioName,
    ];
    updates.push({
      classId: row.id,
      rank: getClassRank({ ...row, hasOpenSlot, earlierClassCount }, now),
      languages: row.languages,
      startQuarterHours: toQuarterHourMask(schedule ? listStartQuarterHours(schedule, now) : []),
      searchTerms: listSearchTerms(await foldText(database, texts.join(' '))),
    });
    if (hasOpenSlot) bookableCountByInstructor.set(row.instructorId, earlierClassCount + 1);
  }
  return updates;
}

/** Unlisted classes keep their ranks, so that one that is listed again keeps its position for open cursors. */
async function clearUnlistedEntries(transaction: Transaction, instructorId: string): Promise<void> {
  await sql`
    update catalog_entries set languages = default, start_quarter_hours = default, search_terms = default
    where not is_listed and class_id in (select id from classes where instructor_id = ${instructorId})
  `.execute(transaction);
}

/** Rebuilds the ranks, filter columns and vocabulary of an instructor's listed classes, and clears the others'. */
export function refreshCatalog(
  { database, clock }: Dependencies,
  { instructorId }: { instructorId: string },
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const now = clock.now();
    await lockUsers(transaction, [instructorId]);
    const updates = await computeEntryUpdates(transaction, [instructorId], now);
    await clearUnlistedEntries(transaction, instructorId);
    await scheduleRefresh(transaction, instructorId, now);

    const version = await incrementCatalogVersion(transaction);
    for (const update of updates) await updateEntries(transaction, update, { version, now });
    const terms = new Set(updates.flatMap((update) => update.searchTerms));
    await replaceInstructorTerms(transaction, instructorId, [...terms]);
  });
}
