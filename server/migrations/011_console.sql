-- Publications and withdrawals. With content_versions they make up an item's history.
create table content_events (
  id bigint generated always as identity primary key,
  item_id uuid not null references content_items on delete cascade,
  -- The item's latest version at the time.
  version integer not null,
  action text not null check (action in ('published', 'withdrawn')),
  imported boolean not null,
  author_id uuid references users on delete set null,
  created_at timestamptz not null
);
create index on content_events (item_id);
create index on content_events (author_id);

-- Starter drafts that an editor deleted, so that the next import does not add them again.
create table deleted_starter_items (
  kind text not null,
  starter_key text not null,
  primary key (kind, starter_key)
);

create index on content_items (kind, lower(key collate "kk-x-icu"));
