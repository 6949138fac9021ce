import { addApprovedRoom, DOWNTOWN_ALMATY, moveNorth } from '../../../dev/rooms.js';

let siteCount = 0;

/** Returns a new editor and a `position` 5 km from every earlier one, so that tests sharing a database do not interact. */
export async function createSite(system) {
  siteCount += 1;
  const position = moveNorth(DOWNTOWN_ALMATY, siteCount * 5000);
  const editor = await system.person({ role: 'editor' });
  return {
    editor,
    position,
    addRoom: (offsetMetres, fields) => addApprovedRoom({ editor }, { ...moveNorth(position, offsetMetres), ...fields }),
    getRoom: ({ id }) => editor.must.get(`/console/rooms/${id}`),
    mergeRoom: (duplicate, target) => editor.post(`/console/rooms/${duplicate.id}/merge`, { targetId: target.id }),
  };
}

export const reportRoomProblem = (user, room, reason, note) =>
  user.must.post('/reports', { targetType: 'room', targetId: room.id, reason, note });

export const listIds = async (editor, path) => (await editor.must.get(`/console/${path}`)).items.map(({ id }) => id);
