import { metresBetween } from '../places/distance.js';
import { DISTRICTS, findDistrict, OTHER_DISTRICT, suggestDistricts } from '../places/districts.js';
import { isOpenAt } from './openingState.js';
import { DUPLICATE_RADIUS_METRES } from './schemas.js';

export const ROOM_FILTERS = ['open_now', 'changing_table', 'feeding_chair'];

/** Rounds to 0.01 degrees, about 1 km. Only a rounded position may leave the phone. */
export const roundPosition = ({ lat, lng }) => ({ lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) });

/** Returns copies of `rooms` with `distanceMetres` from `position`, nearest first. */
export const sortRoomsByDistance = (rooms, position) =>
  rooms
    .map((room) => ({ ...room, distanceMetres: metresBetween(position, room) }))
    .sort((a, b) => a.distanceMetres - b.distanceMetres);

/** Returns the rooms that match every one of `filters`. Unknown hours do not match 'open_now'. */
export const filterRooms = (rooms, filters, now) =>
  rooms.filter(({ hours, amenities }) =>
    filters.every((filter) => (filter === 'open_now' ? isOpenAt(hours, now) : amenities.includes(filter))),
  );

/** Returns the nearest of `rooms` within DUPLICATE_RADIUS_METRES of `position`, or undefined. */
export const findDuplicateRoom = (rooms, position) =>
  sortRoomsByDistance(rooms, position).find(({ distanceMetres }) => distanceMetres <= DUPLICATE_RADIUS_METRES);

/** Returns `districtId`, then the other districts of its city by the distance between their centres. */
export function listCityDistrictIds(districtId) {
  const { city, centre } = findDistrict(districtId);
  if (!centre) return [districtId];

  return DISTRICTS.filter((district) => district.city.ru === city.ru)
    .sort((a, b) => metresBetween(centre, a.centre) - metresBetween(centre, b.centre))
    .map(({ id }) => id);
}

/** Returns `rooms`, followed by those of `otherRooms` that it does not contain. */
export function mergeRoomLists(rooms, otherRooms) {
  const ids = new Set(rooms.map(({ id }) => id));
  return [...rooms, ...otherRooms.filter(({ id }) => !ids.has(id))];
}

/** Returns the districts that the author of a room at `position` chooses from. */
export const listRoomDistricts = (position) => [...new Set([...suggestDistricts(position), OTHER_DISTRICT])];
