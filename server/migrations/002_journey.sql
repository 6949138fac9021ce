-- Ids are made on the phone, so her records are keyed by account too: no id can reach another mother's row.

create table pregnancies (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  due_date date,
  status text not null check (status in ('active', 'born', 'ended')),
  created_at timestamptz not null,
  primary key (user_id, id)
);

create table babies (
  user_id uuid not null,
  id uuid not null,
  pregnancy_id uuid not null,
  name text not null,
  sex text not null check (sex in ('f', 'm', 'unset')),
  birth_date date not null,
  hidden boolean not null,
  primary key (user_id, id),
  foreign key (user_id, pregnancy_id) references pregnancies on delete cascade
);

create table ticks (
  user_id uuid not null,
  id text not null,
  pregnancy_id uuid not null,
  done_on date not null,
  primary key (user_id, id),
  foreign key (user_id, pregnancy_id) references pregnancies on delete cascade
);
