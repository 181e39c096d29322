create type booking_reminder_type as enum ('free_cancellation_ending', 'request_expiring');

-- The reminders that have been enqueued.
create table booking_reminders (
  booking_id entity_id not null references bookings,
  type booking_reminder_type not null,
  -- The booking's start_utc or expires_at at the time, so that a rescheduled lesson gets a new reminder.
  reference_utc timestamptz not null,
  primary key (booking_id, type, reference_utc)
);
create index on bookings (start_utc) where status = 'confirmed';

-- The last unread-message e-mail that was enqueued for a member of a conversation.
create table unread_message_mails (
  conversation_id entity_id not null references conversations,
  user_id entity_id not null references users,
  -- The member gets no further e-mail until they have read up to this sequence.
  last_sequence integer not null,
  primary key (conversation_id, user_id)
);
create index on conversation_members (last_message_at) where unread_count > 0;
