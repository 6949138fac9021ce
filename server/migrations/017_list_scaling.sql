-- Indexes and derived tables, so that the cost of a search or a staff list depends on the page and not on the table.
--
-- The GIN indexes below store every prefix or substring as a key of its own. GIN skips ahead when it intersects exact
-- keys, whereas a prefix match reads all of its rows first. The functions that list the keys declare a high cost, so that
-- the planner never evaluates them as a filter. Every search scans the pending list, so its limit is low (in kB).

-- Club search

-- A table of its own, so that updating a question's answer count never has to index its words again.
create table question_search_entries (
  sequence_number integer primary key references questions (sequence_number) on delete cascade,
  club_id text,
  topic text not null,
  -- Split and folded in JavaScript, so search does not depend on the database's locale.
  words text[] collate "C" not null
);

insert into question_search_entries (sequence_number, club_id, topic, words)
select sequence_number, club_id, topic, tsvector_to_array(search_words)
from questions where not deleted order by sequence_number;

alter table questions drop column search_words;

-- The prefixes of 3 or more characters. A shorter word has one key: the word itself.
create function list_prefixes(words text[]) returns text[]
  language sql immutable parallel safe cost 10000
  return array(select left(word, generate_series(least(3, length(word)), length(word))) from unnest(words) word);

-- A 'size:index' key for the block of consecutive sequence numbers that contains this one, at each block size.
create function list_block_keys(sequence_number integer) returns text[]
  language sql immutable parallel safe cost 10000
  return array(
    select (512 << level)::text || ':' || (sequence_number / (512 << level))::text from generate_series(0, 11) level);

create index question_search_index on question_search_entries
  using gin (list_block_keys(sequence_number), list_prefixes(words), (array[club_id]), (array[topic]))
  with (gin_pending_list_limit = 128);

-- Room search

-- The columns that a search filters and sorts by. It reads every match for the total, so its rows must be narrow.
create table room_search_entries (
  id uuid primary key references rooms on delete cascade,
  created_at timestamptz not null,
  name text not null,
  status text not null,
  district_id text not null,
  search_text text collate "C" not null
);

create function update_room_search_entry() returns trigger language plpgsql as $$
begin
  insert into room_search_entries (id, created_at, name, status, district_id, search_text)
  values (new.id, new.created_at, new.name, new.status, new.district_id, new.search_text)
  on conflict (id) do update
  set created_at = new.created_at, name = new.name, status = new.status, district_id = new.district_id,
      search_text = new.search_text;
  return null;
end $$;

create trigger update_room_search_entry after insert or update of created_at, name, address, status, district_id on rooms
  for each row execute function update_room_search_entry();

insert into room_search_entries (id, created_at, name, status, district_id, search_text)
select id, created_at, name, status, district_id, search_text from rooms;

-- The substrings of up to 12 characters of each word. pg_trgm would index neither Cyrillic in the C locale nor a search
-- for one or two characters, such as a house number.
create function list_substrings(search_text text) returns text[]
  language plpgsql immutable parallel safe cost 10000 as $$
declare
  word text;
  substrings text[] := '{}';
begin
  foreach word in array string_to_array(search_text, ' ') loop
    for start_index in 1 .. length(word) loop
      for character_count in 1 .. least(12, length(word) - start_index + 1) loop
        substrings := array_append(substrings, substr(word, start_index, character_count));
      end loop;
    end loop;
  end loop;
  return substrings;
end $$;

create index room_search_index on room_search_entries
  using gin (list_substrings(search_text), (array[status]), (array[district_id]))
  with (gin_pending_list_limit = 256);

-- Room list

create index on rooms (district_id, created_at);
create index on rooms (district_id, status, created_at);

create table room_counts (
  status text not null,
  district_id text not null,
  room_count integer not null,
  primary key (status, district_id)
);

-- `old` is null for an insert and `new` for a deletion. Rows are locked in key order, so opposite changes cannot deadlock.
create function update_room_counts() returns trigger language plpgsql as $$
begin
  insert into room_counts (status, district_id, room_count)
  select status, district_id, sum(difference)
  from (values (old.status, old.district_id, -1), (new.status, new.district_id, 1)) change (status, district_id, difference)
  where status is not null
  group by status, district_id
  having sum(difference) <> 0
  order by status, district_id
  on conflict (status, district_id) do update set room_count = room_counts.room_count + excluded.room_count;
  return null;
end $$;

create trigger update_room_counts after insert or delete or update of status, district_id on rooms
  for each row execute function update_room_counts();

insert into room_counts (status, district_id, room_count)
select status, district_id, count(*) from rooms group by status, district_id;

-- Room problems

create index on reports (state, resolved_at desc, id) where target_type = 'room';

-- In place of a cascading foreign key, which target_id cannot have. No route returns a problem whose room is deleted.
create function delete_room_problems() returns trigger language plpgsql as $$
begin
  delete from reports where target_type = 'room' and target_id = old.id;
  return null;
end $$;

create trigger delete_room_problems after delete on rooms for each row execute function delete_room_problems();

delete from reports where target_type = 'room' and not exists (select from rooms where id = reports.target_id);

create table room_problem_counts (
  state text primary key,
  problem_count integer not null
);

create function update_room_problem_counts() returns trigger language plpgsql as $$
begin
  insert into room_problem_counts (state, problem_count)
  select state, sum(difference)
  from (values (old.target_type, old.state, -1), (new.target_type, new.state, 1)) change (target_type, state, difference)
  where target_type = 'room'
  group by state
  having sum(difference) <> 0
  order by state
  on conflict (state) do update set problem_count = room_problem_counts.problem_count + excluded.problem_count;
  return null;
end $$;

create trigger update_room_problem_counts after insert or delete or update of state on reports
  for each row execute function update_room_problem_counts();

insert into room_problem_counts (state, problem_count)
select state, count(*) from reports where target_type = 'room' group by state;

-- Moderation queue

-- The sort key of each post with open reports. The array is the domain's URGENT_REASONS. Other reasons have a null rank.
create view reported_posts as
select target_type, target_id, min(array_position(array['at_risk', 'dangerous_advice'], reason)) as urgency_rank,
       min(created_at) as first_reported_at
from reports
where state = 'open' and target_type <> 'room'
group by target_type, target_id;

-- A stored copy of reported_posts, so that the sort key can be indexed.
create table moderation_queue (
  target_type text not null,
  target_id uuid not null,
  urgency_rank integer,
  first_reported_at timestamptz not null,
  primary key (target_type, target_id)
);
create index on moderation_queue (urgency_rank nulls last, first_reported_at, target_id);

-- Relies on lockTarget, which serializes the reports and decisions on one post.
create function update_moderation_queue() returns trigger language plpgsql as $$
declare
  report reports := coalesce(new, old);
begin
  if report.target_type <> 'room' and 'open' in (old.state, new.state) then
    delete from moderation_queue where target_type = report.target_type and target_id = report.target_id;
    insert into moderation_queue
    select * from reported_posts where target_type = report.target_type and target_id = report.target_id
    on conflict do nothing;
  end if;
  return null;
end $$;

create trigger update_moderation_queue after insert or delete or update of state, reason on reports
  for each row execute function update_moderation_queue();

insert into moderation_queue select * from reported_posts;
