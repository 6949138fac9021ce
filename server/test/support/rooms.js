import { addApprovedRoom } from '../../../dev/rooms.js';

/** Each room has its own editor, so that a test file stays under the daily limit on new rooms. */
export const createRoom = async (system, fields) =>
  addApprovedRoom({ editor: await system.person({ role: 'editor' }) }, fields);

export const fetchRoom = async (client, id) => (await client.must.get(`/rooms/${id}`)).room;

export const createUsers = (system, count) =>
  Promise.all(Array.from({ length: count }, () => system.person({ displayName: 'Дана' })));
