import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { startTestSystem } from '../../dev/testSystem.js';
import { createRoomFixture, listIds, reportRoomProblem } from './support/roomAdmin.js';

const system = await startTestSystem();
const { db } = system;
after(system.stop);

test('moves a resolved problem from the open list to its new state', async () => {
  const { editor, addRoom, getRoom } = await createRoomFixture(system);
  const room = await addRoom(0);
  await reportRoomProblem(await system.person(), room, 'wrong_hours');
  const [{ id }] = (await getRoom(room)).problems;
  await editor.must.post(`/console/room-problems/${id}/resolve`, { state: 'dismissed' });

  assert.ok(!(await listIds(editor, 'room-problems')).includes(id));
  assert.deepEqual(await listIds(editor, 'room-problems?state=dismissed'), [id]);
});

test('does not let an editor resolve a report on a review', async () => {
  const { editor } = await createRoomFixture(system);
  const { id } = await db.one(sql`
      insert into reports (target_type, target_id, reason, created_at)
      values ('review', ${randomUUID()}, 'spam', ${system.clock.now()})
      returning id`);

  assert.equal((await editor.post(`/console/room-problems/${id}/resolve`, { state: 'dismissed' })).status, 404);
});
