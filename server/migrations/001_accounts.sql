create table users (
  id uuid primary key default gen_random_uuid(),
  phone text unique,
  email text unique,
  role text not null default 'mother' check (role in ('mother', 'moderator', 'editor')),
  banned boolean not null default false,
  ban_reason text,
  language text not null default 'ru' check (language in ('kk', 'ru')),
  theme text not null default 'system' check (theme in ('system', 'light', 'dark')),
  district_id text,
  display_name text,
  notify_week boolean not null default true,
  notify_vaccines boolean not null default true,
  notify_payments boolean not null default true,
  notify_club boolean not null default true,
  club_rules_accepted boolean not null default false,
  -- Empty only for staff who have been granted a role and have not signed in yet.
  consent_version integer,
  consented_at timestamptz,
  -- Counts her applied writes, so that a phone can tell whether a snapshot includes one.
  revision integer not null default 0,
  created_at timestamptz not null,
  check (phone is not null or email is not null)
) with (fillfactor = 90);

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table sign_in_codes (
  contact_hash text primary key,
  code_hash text not null,
  tries integer not null default 0,
  expires_at timestamptz not null
);

-- Kept as long as the account is: a private write never expires, so its replay can come at any time.
create table applied_writes (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  primary key (user_id, id)
);

-- The shapes of the last two tables are set by rate-limiter-flexible and @socket.io/postgres-adapter. What they
-- hold is short-lived, so it is not worth a flush to disk.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create unlogged table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz not null default now(),
  payload bytea
);
