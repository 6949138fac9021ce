-- A notice holds ids only. Without a name or text it cannot identify an anonymous author or quote a deleted post.
create table notices (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('answer', 'reply', 'room_approved', 'room_rejected', 'post_hidden')),
  -- The question or room that the notice is about.
  target_id uuid not null,
  -- The post that caused it. source_type is set for 'post_hidden' only.
  source_id uuid,
  source_type text,
  is_read boolean not null default false,
  -- Created while users.notify_club was off. It is listed, but never pushed.
  is_muted boolean not null default false,
  created_at timestamptz not null
);
create index on notices (user_id, id);
create index on notices (target_id);
create index on notices (source_id) where source_id is not null;

-- One row per install. Deleting the session deletes the row, so sign-out ends delivery.
create table push_tokens (
  token uuid primary key,
  session_hash bytea not null unique references sessions on delete cascade,
  platform text not null
);

create table notice_deliveries (
  token uuid not null references push_tokens on delete cascade,
  notice_id bigint not null references notices on delete cascade,
  primary key (token, notice_id)
);
create index on notice_deliveries (notice_id);
