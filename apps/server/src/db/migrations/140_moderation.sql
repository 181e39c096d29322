create type report_subject_type as enum ('profile', 'class', 'review', 'message', 'booking');
create type report_reason as enum ('harassment', 'inappropriate', 'spam', 'misleading', 'safety', 'other');

create table reports (
  id entity_id primary key default gen_random_uuid(),
  reporter_id entity_id not null references users,
  subject_type report_subject_type not null,
  subject_id entity_id not null,
  reason report_reason not null,
  details text,
  created_at timestamptz not null,
  resolved_at timestamptz
);
create index on reports (reporter_id, created_at);
create index on reports (created_at) where resolved_at is null;

create table audit_entries (
  id bigint generated always as identity primary key,
  operator_name text not null,
  action text not null,
  subject_id entity_id not null,
  note text,
  created_at timestamptz not null
);

create trigger audit_entries_append_only before update or delete on audit_entries
  for each statement execute function reject_change();
