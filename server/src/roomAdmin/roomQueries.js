import sql from 'sql-template-tag';
import { formatOpenMinutes } from '../rooms/openMinutes.js';
import { ROOM_COLUMNS } from '../rooms/roomQueries.js';

const NEIGHBOUR_LIMIT = 5;
const NEIGHBOUR_RADIUS_METRES = 1000;

// `created_by` is left out: an editor never learns who added a room.
export const EDITOR_ROOM_COLUMNS = sql`
  ${ROOM_COLUMNS}, r.rejection_reason as "rejectionReason", r.created_at as "createdAt", r.version`;

export const findRoom = (db, id) => db.one(sql`select ${EDITOR_ROOM_COLUMNS} from rooms r where r.id = ${id}`);

/** Returns the nearest rooms that `room` could be a duplicate of. */
export async function listNeighbours(db, { id, lat, lng }) {
  const rooms = await db.all(sql`
    select ${EDITOR_ROOM_COLUMNS}, r.earth_point <-> to_earth_point(${lat}, ${lng}) as "distanceMetres"
    from rooms r
    where r.id <> ${id} and r.status <> 'rejected'
    order by "distanceMetres"
    limit ${NEIGHBOUR_LIMIT}`);
  return rooms.filter(({ distanceMetres }) => distanceMetres <= NEIGHBOUR_RADIUS_METRES);
}

/** Returns the row count, which is 0 when the stored version is not `room.version`. */
export const updateRoom = (db, id, room) =>
  db.run(sql`
    update rooms
    set name = ${room.name}, lat = ${room.position.lat}, lng = ${room.position.lng}, district_id = ${room.districtId},
        place_type = ${room.placeType}, access = ${room.access}, amenities = ${room.amenities}, hours = ${room.hours},
        address = ${room.address}, directions = ${room.directions}, open_minutes = ${formatOpenMinutes(room.hours)},
        version = version + 1
    where id = ${id} and version = ${room.version}`);
