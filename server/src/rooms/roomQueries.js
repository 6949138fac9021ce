import { getMinuteOfWeek, MINUTES_PER_DAY } from '@botam/domain';
import sql, { join, raw } from 'sql-template-tag';
import { formatOpenMinutes } from './openMinutes.js';

const NEAREST_ROOM_LIMIT = 50;
const DISTRICT_ROOM_LIMIT = 100;
const OWN_ROOM_LIMIT = 500;

/** The public columns of a room aliased `r`. */
export const ROOM_COLUMNS = sql`
  r.id, r.name, r.lat, r.lng, r.district_id as "districtId", r.place_type as "placeType", r.access, r.amenities,
  r.hours, r.address, r.directions, r.status, r.source, r.rating_avg as "rating", r.review_count as "reviewCount",
  case when r.last_report_at is not null
    then json_build_object('value', r.last_report_value, 'at', r.last_report_at) end as "lastReport"`;

/** The condition on a room aliased `r`: pending and rejected rooms are visible only to their author and editors. */
export function isRoomVisibleTo(user) {
  const isEditor = user?.role === 'editor' && !user.banned;
  return sql`(r.status in ('approved', 'closed') or r.created_by = ${user?.id ?? null} or ${isEditor})`;
}

/** Returns the rows of `statement` as JSON text. Parsing and serializing them in Node takes twice its CPU time. */
async function queryJsonArray(db, statement) {
  const { json } = await db.one(sql`select coalesce(json_agg(item), '[]')::text as json from (${statement}) item`);
  return json;
}

/** The domain's `filterRooms` as a condition on a room aliased `r`. Its expressions are those of rooms_filter_idx. */
function buildFilterCondition({ filters, now }) {
  const conditions = [sql`true`];
  const amenities = filters.filter((filter) => filter !== 'open_now');
  if (amenities.length > 0) conditions.push(sql`array_to_tsvector(r.amenities) @@ ${amenities.join(' & ')}::tsquery`);
  if (filters.includes('open_now')) {
    const minuteOfWeek = getMinuteOfWeek(now);
    const weekday = Math.floor(minuteOfWeek / MINUTES_PER_DAY);
    conditions.push(sql`slice_weekday(r.open_minutes, ${raw(String(weekday))}) @> ${minuteOfWeek}::int`);
  }
  return join(conditions, ' and ');
}

const selectNearestRooms = ({ lat, lng }, limit, condition = sql`true`) => sql`
  select ${ROOM_COLUMNS} from rooms r
  where r.status = 'approved' and ${condition}
  order by r.earth_point <-> to_earth_point(${lat}, ${lng})
  limit ${limit}`;

export const listNearestRooms = (db, position, limit) => db.all(selectNearestRooms(position, limit));

/** `criteria` is `{ filters, now }`, where `filters` is a subset of ROOM_FILTERS. */
export const getNearestRoomsJson = (db, position, criteria) =>
  queryJsonArray(db, selectNearestRooms(position, NEAREST_ROOM_LIMIT, buildFilterCondition(criteria)));

/** Ordered as `districtIds`, and within a district by review count. */
export function getDistrictRoomsJson(db, districtIds, criteria) {
  // The two conditions are equivalent. The first selects rooms_filter_idx, and the second the index in list order.
  const isInDistrict =
    criteria.filters.length > 0
      ? sql`array_to_tsvector(array[r.district_id]) @@ district.id::tsquery`
      : sql`r.district_id = district.id`;
  const statement = sql`
    select ${ROOM_COLUMNS}
    from unnest(${districtIds}::text[]) with ordinality as district (id, rank)
    cross join lateral (
      select * from rooms r
      where r.status = 'approved' and ${isInDistrict} and ${buildFilterCondition(criteria)}
      order by review_count desc, name
      limit ${DISTRICT_ROOM_LIMIT}
    ) r
    order by district.rank, r.review_count desc, r.name
    limit ${DISTRICT_ROOM_LIMIT}`;
  return queryJsonArray(db, statement);
}

export const listOwnRooms = (db, userId) =>
  db.all(sql`
    select ${ROOM_COLUMNS}, r.rejection_reason as "rejectionReason" from rooms r
    where r.created_by = ${userId}
    order by r.created_at desc
    limit ${OWN_ROOM_LIMIT}`);

export const findVisibleRoom = (db, id, user) =>
  db.one(sql`
    select ${ROOM_COLUMNS}, r.rejection_reason as "rejectionReason",
           coalesce(r.created_by = ${user?.id ?? null}, false) as "isOwn"
    from rooms r
    where r.id = ${id} and ${isRoomVisibleTo(user)}`);

/** Locks the row, so the room cannot be closed, merged or deleted until the transaction ends. */
export const lockVisibleRoom = (db, id, user) =>
  db.one(sql`
    select r.id, r.status, r.created_by as "authorId" from rooms r
    where r.id = ${id} and ${isRoomVisibleTo(user)}
    for no key update`);

export const findMergeTarget = (db, id) => db.one(sql`select merged_into as id from merged_rooms where id = ${id}`);

/** Returns the row count, which is 0 when `room.id` is taken. */
export const insertRoom = (db, room, { userId, now }) =>
  db.run(sql`
    insert into rooms (id, name, lat, lng, district_id, place_type, access, amenities, hours, address, directions,
                       open_minutes, created_by, created_at)
    values (${room.id}, ${room.name}, ${room.lat}, ${room.lng}, ${room.districtId}, ${room.placeType}, ${room.access},
            ${room.amenities}, ${room.hours}, ${room.address}, ${room.directions},
            ${formatOpenMinutes(room.hours)}, ${userId}, ${now})
    on conflict (id) do nothing`);

export const updateRoomStatus = (db, id, { status, rejectionReason = null, rejectedAt = null }) =>
  db.run(sql`
    update rooms set status = ${status}, rejection_reason = ${rejectionReason}, rejected_at = ${rejectedAt}
    where id = ${id}`);

export const deleteRoom = (db, id) => db.run(sql`delete from rooms where id = ${id}`);

export const lockUnpublishedRooms = (db, userId) =>
  db.all(sql`select id from rooms where created_by = ${userId} and status in ('pending', 'rejected') for update`);

export const lockRoomsRejectedBefore = (db, cutoff) =>
  db.all(sql`select id from rooms where status = 'rejected' and rejected_at < ${cutoff} for update`);
