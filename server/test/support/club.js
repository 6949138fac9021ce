import assert from 'node:assert/strict';
import sql from 'sql-template-tag';
import { createMember } from '../../../dev/club.js';

export const createMembers = (system, ...displayNames) =>
  Promise.all(displayNames.map((displayName) => createMember(system, { displayName })));

export const getIds = ({ items }) => items.map(({ id }) => id);

/** Returns a socket of `client` that has joined the thread's channel. */
export async function joinThread(system, client, questionId) {
  const socket = await system.connect(client);
  assert.equal(await socket.emitWithAck('join', `thread:${questionId}`), true);
  return socket;
}

/** Resolves with the payload of the first `event`, past or future, that satisfies `predicate`. */
export async function waitForEvent(socket, event, predicate = () => true) {
  const findPayload = () => socket.heard.find(([name, payload]) => name === event && predicate(payload))?.[1];
  while (!findPayload()) await new Promise((resolve) => socket.once(event, resolve));
  return findPayload();
}

export async function listNoticeKinds(system, client) {
  const rows = await system.db.all(sql`select kind from notices where user_id = ${client.id} order by id`);
  return rows.map(({ kind }) => kind);
}
