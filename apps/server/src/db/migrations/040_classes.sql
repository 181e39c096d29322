create extension if not exists unaccent;

create table styles (
  id entity_id primary key default gen_random_uuid(),
  name text not null,
  -- The name without letter case, accents, spaces and hyphens.
  normalized_name text not null unique,
  -- Null for a custom style.
  sort_index integer,
  -- The user who added a custom style, until their account is deleted.
  -- No foreign key: truncating users, as tests do, would cascade to the seeded styles.
  author_id entity_id
);

insert into styles (id, name, sort_index, normalized_name)
select id, name, sort_index, replace(id, '-', '') from (values
  ('salsa', 'Salsa', 1),
  ('hip-hop', 'Hip hop', 2),
  ('tango', 'Tango', 3),
  ('contemporary', 'Contemporary', 4),
  ('ballet', 'Ballet', 5),
  ('bachata', 'Bachata', 6),
  ('afrobeats', 'Afrobeats', 7),
  ('breaking', 'Breaking', 8),
  ('flamenco', 'Flamenco', 9),
  ('tap', 'Tap', 10),
  ('jazz', 'Jazz', 11),
  ('bollywood', 'Bollywood', 12),
  ('k-pop', 'K-pop', 13),
  ('heels', 'Heels', 14),
  ('kizomba', 'Kizomba', 15),
  ('samba', 'Samba', 16),
  ('forro', 'Forró', 17),
  ('zouk', 'Zouk', 18),
  ('cha-cha', 'Cha-cha', 19),
  ('rumba', 'Rumba', 20),
  ('merengue', 'Merengue', 21),
  ('waltz', 'Waltz', 22),
  ('lindy-hop', 'Lindy hop', 23),
  ('west-coast-swing', 'West Coast swing', 24),
  ('house', 'House', 25),
  ('popping', 'Popping', 26),
  ('locking', 'Locking', 27),
  ('waacking', 'Waacking', 28),
  ('vogue', 'Vogue', 29),
  ('dancehall', 'Dancehall', 30),
  ('amapiano', 'Amapiano', 31),
  ('reggaeton', 'Reggaeton', 32),
  ('belly-dance', 'Belly dance', 33),
  ('bharatanatyam', 'Bharatanatyam', 34),
  ('kathak', 'Kathak', 35),
  ('irish-dance', 'Irish dance', 36)
) as seeded_styles (id, name, sort_index);

create type class_level as enum ('beginner', 'intermediate', 'advanced', 'all');

create table classes (
  id entity_id primary key default gen_random_uuid(),
  instructor_id entity_id not null references users,
  idempotency_key text,
  title text not null,
  style_id entity_id not null references styles,
  description text not null,
  duration_min integer not null,
  price_minor integer not null check (price_minor > 0),
  currency text not null,
  level class_level not null,
  active boolean not null,
  cover_photo_id entity_id references photos on delete set null,
  created_at timestamptz not null,
  -- Set by the operator.
  hidden_at timestamptz,
  -- A deleted class keeps its row, which its bookings reference.
  deleted_at timestamptz
);
create index on classes (instructor_id);
create unique index on classes (instructor_id, idempotency_key) where deleted_at is null;
create index on classes (style_id);
create index on classes (cover_photo_id) where cover_photo_id is not null;
