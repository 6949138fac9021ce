-- Editors work on an item's latest version. Mothers get its published one, if it has one.
create table content_items (
  id uuid primary key default gen_random_uuid(),
  kind text not null,
  key text not null,
  -- Where the starter content has it. Unlike the key, no edit changes this.
  starter_key text,
  latest_version integer not null,
  published_version integer,
  published_at timestamptz,
  -- The latest version's values, folded by foldForSearch.
  search_text text not null,
  unique (kind, key),
  unique (kind, starter_key)
);

create table content_versions (
  item_id uuid not null references content_items on delete cascade,
  version integer not null,
  data jsonb not null,
  imported boolean not null,
  restored_from integer,
  author_id uuid references users on delete set null,
  created_at timestamptz not null,
  primary key (item_id, version)
);
create index on content_versions (author_id);

-- A kind's stamp changes whenever what mothers get of that kind does.
create table library_stamps (
  kind text primary key,
  stamp uuid not null default gen_random_uuid()
);
