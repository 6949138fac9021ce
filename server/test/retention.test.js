import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { after, describe, test } from 'node:test';
import { DAY_MS } from '@botam/domain';
import sql from 'sql-template-tag';
import { drawRoomPicture } from '../../dev/demo/roomPicture.js';
import { banUser, postDecision, postReport } from '../../dev/moderation.js';
import { addPendingRoom, buildPhotoUpload } from '../../dev/rooms.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { addReports, createPhotoTarget, createQuestionTarget } from './support/moderation.js';
import { createRoom, fetchRoom } from './support/rooms.js';

const system = await startTestSystem();
const { db } = system;
after(system.stop);

// Sessions expire as the clock advances, so each step creates its own staff.
const createModerator = () => system.person({ role: 'moderator' });
const createEditor = () => system.person({ role: 'editor' });

async function cleanUpAfter(dayCount) {
  system.clock.advance(dayCount * DAY_MS);
  await system.server.cleanUp();
}

const countReports = ({ id }) => db.run(sql`select from reports where target_id = ${id}`);
const countLogEntries = ({ id }) => db.run(sql`select from moderation_log where user_id = ${id}`);
const countRooms = ({ id }) => db.run(sql`select from rooms where id = ${id}`);
const countPhotoFiles = async (id) => (await readdir(system.photoFolder)).filter((name) => name.startsWith(id)).length;

describe('reports and the moderation log', () => {
  async function decideOn(target, action) {
    await addReports(system, target, 1);
    await postDecision(await createModerator(), target, action);
    return target;
  }

  for (const [dayCount, expected] of [
    [364, 1],
    [366, 0],
  ]) {
    test(`have ${expected} row each ${dayCount} days after a decision`, async () => {
      const target = await decideOn(await createQuestionTarget(system), 'hide');
      await cleanUpAfter(dayCount);

      assert.deepEqual([await countReports(target), await countLogEntries(target.author)], [expected, expected]);
    });
  }

  test('keep an old report while a later decision on its post is in the log', async () => {
    const target = await decideOn(await createQuestionTarget(system), 'hide');
    await cleanUpAfter(300);
    await postDecision(await createModerator(), target, 'restore');
    await cleanUpAfter(300);

    assert.equal(await countReports(target), 1);
  });

  test("lose a room's resolved problem and keep its open one", async () => {
    const { id } = await createRoom(system);
    const editor = await createEditor();
    await postReport(editor, { type: 'room', id }, 'other', 'Решено');
    const { problems } = await editor.must.get(`/console/rooms/${id}`);
    await editor.must.post(`/console/room-problems/${problems[0].id}/resolve`, { state: 'actioned' });
    await postReport(editor, { type: 'room', id }, 'other', 'Ждёт');
    await cleanUpAfter(366);

    assert.deepEqual(await db.all(sql`select note from reports where target_id = ${id}`), [{ note: 'Ждёт' }]);
  });

  test('are not needed to keep restored text from hiding again', async () => {
    const target = await decideOn(await createQuestionTarget(system), 'hide');
    await postDecision(await createModerator(), target, 'restore');
    await cleanUpAfter(366);
    const [reporter] = await addReports(system, target, 3);

    assert.equal((await reporter.get(`/questions/${target.id}`)).status, 200);
  });

  test('pass the texts restored in an earlier release to approved_texts', async () => {
    const target = await decideOn(await createQuestionTarget(system), 'dismiss');
    await db.client.query('drop table approved_texts; alter table rooms drop column rejected_at');
    await db.client.query(await readFile(new URL('../migrations/016_retention.sql', import.meta.url), 'utf8'));
    const [reporter] = await addReports(system, target, 3);

    assert.equal((await reporter.get(`/questions/${target.id}`)).status, 200);
  });

  test('keep an active ban listed with its reason', async () => {
    const user = await system.person();
    await banUser(await createModerator(), user, 'abuse');
    await cleanUpAfter(366);
    const { items } = await (await createModerator()).must.get('/moderation/bans');

    assert.equal(items.find(({ id }) => id === user.id)?.reason, 'abuse');
  });

  test('lose a lifted ban', async () => {
    const [user, moderator] = [await system.person(), await createModerator()];
    await banUser(moderator, user);
    await moderator.must.delete(`/moderation/bans/${user.id}`);
    await cleanUpAfter(366);

    assert.equal(await countLogEntries(user), 0);
  });

  for (const [action, expected] of [
    ['hide', 0],
    ['dismiss', 2],
  ]) {
    test(`leave ${expected} files of a photo a year after "${action}"`, async () => {
      const target = await decideOn(await createPhotoTarget(system), action);
      await cleanUpAfter(366);

      assert.equal(await countPhotoFiles(target.id), expected);
    });
  }
});

describe('a rejected room', () => {
  async function createRejectedRoom() {
    const author = await system.person();
    const room = await addPendingRoom(author);
    await author.must.post(`/rooms/${room.id}/photos`, buildPhotoUpload(await drawRoomPicture()));
    const { photos } = await fetchRoom(author, room.id);
    await cleanUpAfter(100);
    await (await createEditor()).must.post(`/console/rooms/${room.id}/reject`, { reason: 'Нет такой комнаты' });
    return { ...room, photoId: photos[0].id };
  }

  test('stays for 90 days from its rejection', async () => {
    const room = await createRejectedRoom();
    await cleanUpAfter(89);

    assert.equal(await countRooms(room), 1);
  });

  test('is then deleted with its photo files', async () => {
    const room = await createRejectedRoom();
    await cleanUpAfter(91);

    assert.deepEqual([await countRooms(room), await countPhotoFiles(room.photoId)], [0, 0]);
  });

  test('stays when an editor has approved it after all', async () => {
    const room = await createRejectedRoom();
    await (await createEditor()).must.post(`/console/rooms/${room.id}/approve`);
    await cleanUpAfter(91);

    assert.equal(await countRooms(room), 1);
  });
});
