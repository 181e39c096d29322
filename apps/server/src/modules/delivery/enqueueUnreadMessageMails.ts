import { addMs, DAY_MS } from '@eightcount/domain/durations';
import { UNREAD_MESSAGE_MAIL_DELAY_MS } from '@eightcount/domain/reminders';
import { sql } from 'kysely';
import type { Transaction } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { NewNotification } from '../../jobs/notification.ts';
import { BATCH_SIZE, enqueueInBatches } from './enqueueInBatches.ts';

interface DueMail {
  conversationId: string;
  userId: string;
  messageId: string;
}

/** Bounds the scan: conversations that nobody ever reads would otherwise be examined on every run. */
const MAX_CONVERSATION_AGE_MS = 3 * DAY_MS;

async function claimDueMails(transaction: Transaction, now: Date): Promise<NewNotification[]> {
  const { rows } = await sql<DueMail>`
    with due_mails as (
      select member.conversation_id, member.user_id, unread.message_id, unread.last_sequence
      from conversation_members as member
      left join unread_message_mails as previous_mail using (conversation_id, user_id)
      cross join lateral (
        select (array_agg(id order by sequence))[1] as message_id, min(sent_at) as sent_at, max(sequence) as last_sequence
        from messages
        where conversation_id = member.conversation_id
          and sequence > member.last_read_sequence
          and sender_id = member.other_user_id
      ) as unread
      where member.unread_count > 0
        and member.last_message_at > ${addMs(now, -MAX_CONVERSATION_AGE_MS)}
        and member.last_read_sequence >= coalesce(previous_mail.last_sequence, 0)
        and unread.sent_at <= ${addMs(now, -UNREAD_MESSAGE_MAIL_DELAY_MS)}
        and not exists (select from blocks where blocker_id = member.user_id and blocked_id = member.other_user_id)
      limit ${BATCH_SIZE}
    ), recorded_mails as (
      insert into unread_message_mails (conversation_id, user_id, last_sequence)
      select conversation_id, user_id, last_sequence from due_mails
      on conflict (conversation_id, user_id) do update set last_sequence = excluded.last_sequence
    )
    select conversation_id, user_id, message_id from due_mails
  `.execute(transaction);
  return rows.map((row) => ({ ...row, type: 'message_unread' }));
}

/** Enqueues an e-mail with a conversation's first unread message, once until the conversation is read. */
export function enqueueUnreadMessageMails(dependencies: Dependencies): Promise<void> {
  return enqueueInBatches(dependencies, (transaction) =>
    claimDueMails(transaction, dependencies.clock.now()),
  );
}
