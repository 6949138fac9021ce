import { postReport } from '../../../dev/moderation.js';
import { addApprovedRoom, DOWNTOWN_ALMATY, moveNorth } from '../../../dev/rooms.js';

let fixtureCount = 0;

/** Returns a new editor and a `position` 5 km from every earlier one, so that tests sharing a database do not interact. */
export async function createRoomFixture(system) {
  fixtureCount += 1;
  const position = moveNorth(DOWNTOWN_ALMATY, fixtureCount * 5000);
  const editor = await system.person({ role: 'editor' });
  return {
    editor,
    position,
    addRoom: (offsetMetres, fields) => addApprovedRoom({ editor }, { ...moveNorth(position, offsetMetres), ...fields }),
    getRoom: ({ id }) => editor.must.get(`/console/rooms/${id}`),
    mergeRoom: (duplicate, target) => editor.post(`/console/rooms/${duplicate.id}/merge`, { targetId: target.id }),
  };
}

export const reportRoomProblem = (user, { id }, reason, note) => postReport(user, { type: 'room', id }, reason, note);

export const listIds = async (editor, path) => (await editor.must.get(`/console/${path}`)).items.map(({ id }) => id);
