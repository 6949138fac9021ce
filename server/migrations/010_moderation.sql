-- Rows with target_type 'room' are room problems: editors resolve them in the console by setting state, resolved_at
-- and resolved_by. Moderators resolve all other rows.
create table reports (
  id uuid primary key default gen_random_uuid(),
  target_type text not null check (target_type in ('question', 'answer', 'review', 'photo', 'room')),
  target_id uuid not null,
  -- Null after account deletion. The report stays, so that hidden content remains in the queue.
  reporter_id uuid references users on delete set null,
  reason text not null,
  -- Free text, for room problems only.
  note text not null default '',
  -- The target's author and text at report time, since a review can be edited. The text is cleared on resolution.
  author_id uuid references users on delete set null,
  reported_text text,
  text_hash text,
  state text not null default 'open' check (state in ('open', 'actioned', 'dismissed')),
  created_at timestamptz not null,
  resolved_at timestamptz,
  resolved_by uuid references users on delete set null
);
create unique index on reports (target_type, target_id, reporter_id) where state = 'open' and target_type <> 'room';
create unique index on reports (target_id, reporter_id, reason) where state = 'open' and target_type = 'room';
create index on reports (target_id);
create index on reports (reporter_id);
create index on reports (author_id);
create index on reports (resolved_by);

create table moderation_log (
  id integer generated always as identity primary key,
  action text not null check (action in ('auto_hide', 'hide', 'restore', 'dismiss', 'ban', 'unban')),
  -- Null for 'auto_hide', and after the moderator's account is deleted.
  moderator_id uuid references users on delete set null,
  -- The target's author, or the banned user.
  user_id uuid references users on delete set null,
  target_type text,
  target_id uuid,
  -- Identifies the text that the decision applies to.
  text_hash text,
  reason text,
  created_at timestamptz not null
);
create index on moderation_log (target_id);
create index on moderation_log (moderator_id);
create index on moderation_log (user_id);
create index on moderation_log (id) where action = 'ban';
