-- A trusted extension that ships with PostgreSQL: the database's owner can create it without a superuser.
create extension if not exists cube;

-- A point in 3D space, in metres. Chord distance (<->) orders points exactly as great-circle distance does, which no
-- 2D projection does between cities. The `return` body is bound at creation, so it survives a dump and restore.
create function to_earth_point(lat float8, lng float8) returns cube
  language sql immutable parallel safe
  return cube(array[6371000 * cosd(lat) * cosd(lng), 6371000 * cosd(lat) * sind(lng), 6371000 * sind(lat)]);

create table rooms (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  lat float8 not null,
  lng float8 not null,
  earth_point cube not null generated always as (to_earth_point(lat, lng)) stored,
  district_id text not null,
  place_type text not null check (place_type in ('mall', 'clinic', 'station', 'airport', 'cafe', 'other')),
  access text not null default 'free' check (access in ('free', 'ask_for_key', 'customers_only')),
  amenities text[] not null default '{}',
  hours text not null default '',
  address text not null default '',
  directions text not null default '',
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected', 'closed')),
  rejection_reason text,
  source text not null default 'mother' check (source in ('mother', 'csv', 'osm')),
  source_key text unique,
  created_by uuid references users on delete set null,
  created_at timestamptz not null,
  -- Maintained by the trigger on reviews.
  review_count integer not null default 0,
  star_total integer not null default 0,
  rating_avg float8 generated always as (round(star_total::numeric / nullif(review_count, 0), 2)) stored,
  -- A copy of the latest row of room_status_reports, so that listing rooms reads one table.
  last_report_value text,
  last_report_at timestamptz
) with (fillfactor = 90);
create index on rooms using gist (earth_point) where status = 'approved';
create index on rooms (district_id, review_count desc, name) where status = 'approved';
create index on rooms (created_by, created_at);
create index on rooms (status, created_at);

create table room_status_reports (
  id uuid primary key default gen_random_uuid(),
  room_id uuid not null references rooms on delete cascade,
  user_id uuid not null references users on delete cascade,
  value text not null check (value in ('free', 'occupied')),
  reported_at timestamptz not null
);
create index on room_status_reports (user_id, room_id, reported_at);
create index on room_status_reports (room_id);

create table reviews (
  id uuid primary key default gen_random_uuid(),
  room_id uuid not null references rooms on delete cascade,
  user_id uuid references users on delete set null,
  -- The paging cursor. An edit takes a new number.
  sequence_number integer generated always as identity,
  stars integer not null check (stars between 1 and 5),
  text text not null default '',
  hidden boolean not null default false,
  created_at timestamptz not null,
  unique (user_id, room_id)
);
create index on reviews (room_id, sequence_number);

-- Applies differences instead of recounting, so concurrent reviews cannot overwrite each other's totals.
create function update_room_rating() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' and not old.hidden then
    update rooms set review_count = review_count - 1, star_total = star_total - old.stars where id = old.room_id;
  end if;
  if tg_op <> 'DELETE' and not new.hidden then
    update rooms set review_count = review_count + 1, star_total = star_total + new.stars where id = new.room_id;
  end if;
  return null;
end $$;

create trigger update_room_rating after insert or delete or update of room_id, stars, hidden on reviews
  for each row execute function update_room_rating();

-- Each row has two files in photo storage. Delete rows with deletePhotos, which also removes the files.
create table photos (
  id uuid primary key,
  room_id uuid not null references rooms on delete cascade,
  user_id uuid not null references users on delete cascade,
  hidden boolean not null default false,
  created_at timestamptz not null
);
create index on photos (room_id, created_at);
create index on photos (user_id);
