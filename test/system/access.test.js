import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { MODERATION_CHANNEL } from '@botam/domain';
import { openSession } from '@botam/server/src/auth/sessions.js';
import { FEATURES } from '@botam/server/src/features.js';
import { createApiClient } from '../../dev/apiClient.js';
import { createPopulatedDatabase } from './support/populatedDatabase.js';
import { PRIVATE_TEXT } from './support/privateRecords.js';
import { listRouteRows, OK, ROLES, sendRequest } from './support/routeTable.js';
import { findRowsContaining } from './support/tables.js';

const { users, ids, startCopy, discard } = await createPopulatedDatabase();
after(discard);

/** Whether each of ROLES may join the channel. */
const CHANNEL_ROWS = [
  [`room:${ids.roomId}`, [true, true, true, true, true]],
  [`thread:${ids.questionId}`, [false, true, true, true, true]],
  [`thread:${ids.hiddenQuestionId}`, [false, false, false, false, false]],
  [MODERATION_CHANNEL, [false, false, false, true, false]],
  [`user:${ids.ownerId}`, [false, false, false, false, false]],
  [`session:${hash('sha256', users.owner.token)}`, [false, false, false, false, false]],
];

/** Omits what other users' permitted writes change: counters, the room's status, and new notices and reports. */
async function readOwnerRows(db) {
  const rows = await findRowsContaining(db, ids.ownerId);
  return rows
    .filter((row) => !/^(notices|reports) /.test(row))
    .map((row) => row.replace(/"(answer_count|thank_count|last_report_at)":[^,}]+/g, ''));
}

test('the route table lists every route', () => {
  const expected = FEATURES.flatMap(({ routes }) => routes).map(
    ({ method, path }) => `${method.toUpperCase()} ${path}`,
  );

  assert.deepEqual(new Set(listRouteRows(ids).map(([route]) => route)), new Set(expected));
});

test('the channel table lists every kind of channel', () => {
  const listedKinds = CHANNEL_ROWS.map(([channel]) => channel.split(':')[0]);
  const kinds = FEATURES.flatMap(({ channels = {} }) => Object.keys(channels));

  assert.deepEqual(
    kinds.filter((kind) => !listedKinds.includes(kind)),
    [],
  );
});

for (const [roleIndex, role] of ROLES.entries()) {
  describe(`as ${role}`, () => {
    const joins = [];
    const responses = [];
    let system;
    let ownerRowsBefore;

    before(async () => {
      system = await startCopy();
      ownerRowsBefore = await readOwnerRows(system.db);

      const socket = await system.connect(users[role]);
      for (const [channel, expected] of CHANNEL_ROWS) {
        joins.push({ channel, expected: expected[roleIndex], actual: await socket.emitWithAck('join', channel) });
      }
      // The row before 'DELETE /me' revokes the first session.
      const secondToken = users[role] && (await openSession(system.db, users[role].id, system.clock.now()));
      for (const [route, expected, request] of listRouteRows(ids)) {
        const token = route === 'DELETE /me' ? secondToken : users[role]?.token;
        const { status, body } = await sendRequest(createApiClient(system.url, token), route, request);
        responses.push({ route, expected: expected[roleIndex], actual: status < 300 ? OK : status, body });
      }
    });
    after(() => system.stop());

    test('every route responds with the expected status', () => {
      assert.deepEqual(
        responses.filter(({ expected, actual }) => expected !== actual),
        [],
      );
    });

    test('only the expected channels can be joined', () => {
      assert.deepEqual(
        joins.filter(({ expected, actual }) => expected !== actual),
        [],
      );
    });

    test("no response holds another user's contact or private records", () => {
      const privateData = new RegExp(`${users.owner.email}|${PRIVATE_TEXT}`);

      assert.deepEqual(
        responses.filter(({ body }) => privateData.test(JSON.stringify(body))),
        [],
      );
    });

    if (role !== 'editor' && role !== 'moderator') {
      test("no request changes another user's rows", async () => {
        assert.deepEqual(await readOwnerRows(system.db), ownerRowsBefore);
      });
    }
  });
}
