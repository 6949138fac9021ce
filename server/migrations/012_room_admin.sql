alter table rooms
  -- Counts editors' corrections, so that a save over a colleague's newer one can be refused.
  add column version integer not null default 1,
  -- The letter mapping of the domain's foldForSearch. The ICU collation makes lower() work in any database locale.
  add column search_text text not null generated always as (
    translate(lower(normalize(name || ' ' || address) collate "kk-x-icu"), 'әəғқңөұүһіiё', 'аагкноуухиие')
  ) stored;

create index on rooms (created_at desc, name, id);
-- Editors look for duplicates among rooms of every status.
create index on rooms using gist (earth_point);

-- What remains of a room that was merged into another, so that importing its file again does not restore it.
create table merged_rooms (
  id uuid primary key,
  merged_into uuid not null references rooms on delete cascade,
  source_key text unique,
  earth_point cube not null
);
create index on merged_rooms (merged_into);
create index on merged_rooms using gist (earth_point);

create index on reports (state, created_at) where target_type = 'room';
