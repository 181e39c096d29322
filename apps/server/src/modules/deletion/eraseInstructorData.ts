import { sql } from 'kysely';
import type { Transaction } from '../../db/database.ts';
import { DELETED_CLASS_TITLE } from './eraseUserContent.ts';
import { deletePayoutAccountIfPaid } from './queries.ts';

const ERASED_STYLE_NAME = 'Dance';

/**
 * Renames the custom styles that the user added or teaches, unless another user teaches them.
 * The rows stay, because deleted classes reference them.
 */
async function eraseCustomStyles(transaction: Transaction, userId: string): Promise<void> {
  await sql`
    with style_uses (user_id, style_id) as not materialized (
      select instructor_id, style_id from classes
      union all select user_id, unnest(style_ids)::entity_id from instructors
    )
    update styles set name = ${ERASED_STYLE_NAME}, normalized_name = id
    where sort_index is null
      and (author_id = ${userId} or id in (select style_id from style_uses where user_id = ${userId}))
      and not exists (
        select from style_uses join users on users.id = user_id
        where style_id = styles.id and user_id <> ${userId} and users.deleted_at is null
      )
  `.execute(transaction);
  await transaction.updateTable('styles').set({ authorId: null }).where('authorId', '=', userId).execute();
}

/** Removes the profile, classes and calendar. The profile's row keeps the currency of the ledger balance. */
export async function eraseInstructorData(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  await eraseCustomStyles(transaction, userId);
  await transaction
    .updateTable('instructors')
    .set({ bio: '', studioName: null, styleIds: [], languages: [], timeZone: 'UTC', published: false })
    .where('userId', '=', userId)
    .execute();
  await transaction
    .updateTable('classes')
    .set({ title: DELETED_CLASS_TITLE, description: '', active: false, deletedAt: now })
    .where('instructorId', '=', userId)
    .execute();
  await transaction
    .deleteFrom('availability')
    .where('classId', 'in', transaction.selectFrom('classes').select('id').where('instructorId', '=', userId))
    .execute();
  await transaction.deleteFrom('blackouts').where('instructorId', '=', userId).execute();
  await deletePayoutAccountIfPaid(transaction, userId);
}
