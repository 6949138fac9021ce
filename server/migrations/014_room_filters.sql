-- `hours` as minutes from Monday 00:00, empty when they are unknown. Write it with `hours`, using formatOpenMinutes.
alter table rooms add column open_minutes int4multirange not null default '{}';

-- The part of `open_minutes` that lies on `weekday`, where Monday is 0.
create function slice_weekday(open_minutes int4multirange, weekday integer) returns int4multirange
  language sql immutable parallel safe
  return open_minutes * int4multirange(int4range(weekday * 1440, (weekday + 1) * 1440));

-- Lets a search by position or by district skip the subtrees in which no room matches. GiST keeps only the outer
-- bounds of a multirange, which for a whole week would span the nights, so each weekday has its own column.
create index rooms_filter_idx on rooms using gist (
  earth_point, array_to_tsvector(array[district_id]), array_to_tsvector(amenities),
  slice_weekday(open_minutes, 0), slice_weekday(open_minutes, 1), slice_weekday(open_minutes, 2),
  slice_weekday(open_minutes, 3), slice_weekday(open_minutes, 4), slice_weekday(open_minutes, 5),
  slice_weekday(open_minutes, 6)
) where status = 'approved';
