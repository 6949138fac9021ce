-- `deleted_by` is the install id of the phone that soft-deleted the row. That phone removes it once Undo has expired.
-- Library ids have no foreign key: a queued write must succeed even if an editor has since deleted the item.

create table checklists (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  text text not null,
  translations jsonb,
  template_id uuid,
  created_at timestamptz not null,
  deleted_by uuid,
  primary key (user_id, id)
);

create table checklist_items (
  user_id uuid not null,
  id uuid not null,
  checklist_id uuid not null,
  text text not null,
  translations jsonb,
  done boolean not null,
  sort_index integer not null,
  deleted_by uuid,
  primary key (user_id, id),
  foreign key (user_id, checklist_id) references checklists on delete cascade
);

-- `id` is the id of the name in the library.
create table favourite_names (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  created_at timestamptz not null,
  primary key (user_id, id)
);

-- `id` is an allergen code, such as 'milk'.
create table excluded_allergens (
  user_id uuid not null references users on delete cascade,
  id text not null,
  created_at timestamptz not null,
  primary key (user_id, id)
);
