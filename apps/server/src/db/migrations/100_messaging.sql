create table conversations (
  id entity_id primary key default gen_random_uuid(),
  dancer_id entity_id not null references users,
  instructor_id entity_id not null references users,
  -- The sequence of the latest message. Sequences start at 1 and have no gaps.
  last_sequence integer not null default 0,
  unique (dancer_id, instructor_id),
  check (dancer_id <> instructor_id)
);

create table conversation_members (
  conversation_id entity_id not null references conversations,
  user_id entity_id not null references users,
  other_user_id entity_id not null references users,
  last_read_sequence integer not null default 0,
  -- The number of the other user's messages after last_read_sequence.
  unread_count integer not null default 0,
  -- Null until the first message. Stored per member, so that one index orders a user's list.
  last_message_at timestamptz,
  primary key (conversation_id, user_id)
);
create index on conversation_members (user_id, last_message_at, conversation_id);
create index on conversation_members (user_id) where unread_count > 0;

create table messages (
  id entity_id primary key default gen_random_uuid(),
  conversation_id entity_id not null references conversations,
  sequence integer not null,
  sender_id entity_id not null references users,
  client_message_id text not null,
  -- Empty after the sender's account is deleted.
  text text not null,
  booking_id entity_id references bookings,
  sent_at timestamptz not null,
  unique (conversation_id, sequence),
  unique (sender_id, conversation_id, client_message_id)
);

-- Finds the bookings between the members of a conversation.
create index on bookings (dancer_id, instructor_id, start_utc);
