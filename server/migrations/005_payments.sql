create table calculations (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  inputs json not null,
  -- json, not jsonb: the value is only ever returned whole, and json needs no conversion to text on each read.
  result json not null,
  rule_version text not null,
  created_at timestamptz not null,
  primary key (user_id, id)
);

create table payment_reminders (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  kind text not null check (kind in ('maternity', 'maternity_top_up', 'birth_grant', 'childcare', 'large_family')),
  date date not null,
  nuclear_zone boolean not null,
  -- No foreign key: a guest's request is imported even when the account keeps its own pregnancy instead.
  pregnancy_id uuid,
  primary key (user_id, id)
);
