-- `vaccine_id` has no foreign key and the labels are copied, so that a record outlives its item in the schedule.
create table vaccine_records (
  user_id uuid not null,
  id text not null,
  baby_id uuid not null,
  vaccine_id uuid not null,
  state text not null check (state in ('given', 'given_undated', 'postponed')),
  date date,
  name jsonb not null,
  abbreviation jsonb not null,
  primary key (user_id, id),
  foreign key (user_id, baby_id) references babies on delete cascade
);
