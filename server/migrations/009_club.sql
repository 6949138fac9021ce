-- A club needs no row of its own: club_id is a birth month ('2027-02') or a district id.
create table memberships (
  user_id uuid not null references users on delete cascade,
  club_id text not null,
  primary key (user_id, club_id)
);

-- In both post tables user_id is the real author, and null after account deletion. Whatever another user can observe
-- (names, blocks, counts) is computed from public_author_id, which is null for an anonymous post.
create table questions (
  id uuid primary key,
  sequence_number integer generated always as identity unique,
  user_id uuid references users on delete set null,
  anonymous boolean not null,
  public_author_id uuid generated always as (case when not (anonymous or deleted) then user_id end) stored,
  club_id text,
  topic text not null check (topic in ('birth', 'feeding', 'sleep', 'solids', 'other')),
  title text not null,
  body text not null,
  -- Words are split and folded in JavaScript, so search does not depend on the database's locale.
  search_words tsvector not null,
  -- Excludes hidden answers. Not indexed, so that an increment is a heap-only update.
  answer_count integer not null default 0,
  hidden boolean not null default false,
  -- A deleted question has no text. Its row stays as the parent of other users' answers.
  deleted boolean not null default false,
  created_at timestamptz not null
) with (fillfactor = 90);
create index on questions (club_id, sequence_number);
create index on questions (user_id, sequence_number);
create index on questions using gin (search_words);

create table answers (
  id uuid primary key,
  sequence_number integer generated always as identity,
  question_id uuid not null references questions on delete cascade,
  user_id uuid references users on delete set null,
  -- Both flags are stored, so that deleting the asker's account does not change how the answer is shown.
  by_asker boolean not null,
  anonymous boolean not null,
  public_author_id uuid generated always as (case when not anonymous then user_id end) stored,
  -- No foreign key: a reply is still shown as a reply after its parent is deleted.
  reply_to_id uuid,
  body text not null,
  -- Not decremented on account deletion: the drop would show which threads the deleted user took part in.
  thank_count integer not null default 0,
  hidden boolean not null default false,
  created_at timestamptz not null
);
create index on answers (question_id, sequence_number);
create index on answers (user_id, sequence_number);

create table thanks (
  user_id uuid not null references users on delete cascade,
  answer_id uuid not null references answers on delete cascade,
  primary key (user_id, answer_id)
);
create index on thanks (answer_id);

create table user_blocks (
  user_id uuid not null references users on delete cascade,
  target_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (user_id, target_id)
);
create index on user_blocks (target_id);

-- Blocking an anonymous asker blocks the thread. The row does not refer to the asker.
create table thread_blocks (
  user_id uuid not null references users on delete cascade,
  target_id uuid not null references questions on delete cascade,
  created_at timestamptz not null,
  primary key (user_id, target_id)
);
create index on thread_blocks (target_id);
