-- One row for each deleted private record, until a put creates the record again.
create table tombstones (
  user_id uuid not null references users on delete cascade,
  collection text not null,
  record_id text not null,
  -- When the user deleted the record on the phone, which can be long before the write arrived.
  deleted_at timestamptz not null,
  -- The phone that deleted it. Null when the client sent no install id.
  install_id uuid,
  primary key (user_id, collection, record_id)
);
