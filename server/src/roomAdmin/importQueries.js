import { DUPLICATE_RADIUS_METRES } from '@botam/domain';
import sql from 'sql-template-tag';
import { formatOpenMinutes } from '../rooms/openMinutes.js';

// A room's `source_key` is its source, a colon and the import row's `key`, such as 'osm:node/123'.

/** Serializes imports until the transaction ends, so that each one sees the rooms that the previous one added. */
export const lockImports = (db) => db.run(sql`select pg_advisory_xact_lock(hashtextextended('room-import', 0))`);

/** Returns the Set of the keys of `rows` that were imported before, whatever happened to their rooms since. */
export async function findImportedKeys(db, source, rows) {
  const matches = await db.all(sql`
    select key from unnest(${rows.map(({ key }) => key)}::text[]) as key
    where ${source} || ':' || key in (select source_key from rooms union all select source_key from merged_rooms)`);
  return new Set(matches.map(({ key }) => key));
}

/** Maps the key of each of `rows` to the nearest stored room within 25 m. A merged room's position counts too. */
export async function findNearbyRooms(db, rows) {
  const positions = rows.map(({ key, room }) => ({ key, lat: room.lat, lng: room.lng }));
  const matches = await db.all(sql`
    with candidates as materialized (
      select key, to_earth_point(lat, lng) as point
      from json_to_recordset(${JSON.stringify(positions)}) as candidate (key text, lat float8, lng float8)
    )
    select key, nearest.id as "roomId", nearest.distance as "distanceMetres",
           (select name from rooms where id = nearest.id), (select status from rooms where id = nearest.id)
    from candidates
    cross join lateral (
      select id, cube_distance(earth_point, point) as distance
      from (select id, earth_point from rooms union all select merged_into, earth_point from merged_rooms) stored
      where earth_point <@ cube_enlarge(point, ${DUPLICATE_RADIUS_METRES}, 3)
      order by distance
      limit 1
    ) nearest
    where nearest.distance <= ${DUPLICATE_RADIUS_METRES}`);
  return new Map(matches.map(({ key, ...room }) => [key, room]));
}

/**
 * Inserts the rooms of `rows` as approved, and returns their count. They are sorted by district, so that the trigger
 * locks the rows of `room_counts` in key order.
 */
export function insertImportedRooms(db, { source, rows, now }) {
  const rooms = rows.map(({ key, room }) => ({ key, openMinutes: formatOpenMinutes(room.hours), ...room }));
  return db.run(sql`
    insert into rooms (name, lat, lng, district_id, place_type, access, amenities, hours, address, directions,
                       open_minutes, status, source, source_key, created_at)
    select name, lat, lng, "districtId", "placeType", access, amenities, hours, address, directions,
           "openMinutes", 'approved', ${source}, ${source} || ':' || key, ${now}
    from json_to_recordset(${JSON.stringify(rooms)}) as room (
      key text, name text, lat float8, lng float8, "districtId" text, "placeType" text, access text, amenities text[],
      hours text, address text, directions text, "openMinutes" int4multirange)
    order by "districtId"`);
}
