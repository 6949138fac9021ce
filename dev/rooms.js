import { randomUUID } from 'node:crypto';

const METRES_PER_DEGREE_LATITUDE = (6_371_000 * Math.PI) / 180;

export const DOWNTOWN_ALMATY = { lat: 43.2431, lng: 76.9284 };

export const moveNorth = ({ lat, lng }, metres) => ({ lat: lat + metres / METRES_PER_DEGREE_LATITUDE, lng });

/** Returns a valid body for `POST /rooms`. */
export const buildRoom = (fields) => ({
  id: randomUUID(),
  name: 'ТЦ «Алма»',
  ...DOWNTOWN_ALMATY,
  districtId: 'almaty-almaly',
  placeType: 'mall',
  ...fields,
});

/** Adds a pending room as the API client `author`, skipping the duplicate check. Returns its fields. */
export async function addPendingRoom(author, fields) {
  const room = buildRoom(fields);
  await author.must.post('/rooms', { ...room, confirmedNotDuplicate: true });
  return room;
}

export async function addApprovedRoom({ editor, author = editor }, fields) {
  const room = await addPendingRoom(author, fields);
  await editor.must.post(`/console/rooms/${room.id}/approve`);
  return room;
}

/** Returns a body for `POST /rooms/:id/photos`. */
export function buildPhotoUpload(bytes, fileName = 'photo.jpg') {
  const form = new FormData();
  form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), fileName);
  return form;
}
