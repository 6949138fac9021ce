import { randomUUID } from 'node:crypto';
import { createPerson } from './people.js';

// Club API calls shared by demo data and tests. `client` is an API client from people.js.

/** Creates an account that may post. `details` are as for `createPerson`. */
export const createMember = (system, details) =>
  createPerson(system, { displayName: 'Дана', clubRulesAccepted: true, ...details });

/** Returns the question's id. */
export async function postQuestion(client, fields) {
  const id = randomUUID();
  await client.must.post('/questions', { id, title: 'Как вы укладываете днём?', topic: 'sleep', ...fields });
  return id;
}

/** Returns the answer's id. */
export async function postAnswer(client, questionId, fields) {
  const id = randomUUID();
  await client.must.post(`/questions/${questionId}/answers`, { id, body: 'Нам помогает прогулка.', ...fields });
  return id;
}

export const getThread = (client, questionId) => client.must.get(`/questions/${questionId}`);

export const getFeed = (client, filters) => client.must.get(`/questions?${new URLSearchParams(filters)}`);

export async function findFeedItem(client, questionId, filters) {
  const { items } = await getFeed(client, filters);
  return items.find(({ id }) => id === questionId);
}

export const setThanks = (client, answerId, thanked = true) =>
  client.must.put(`/answers/${answerId}/thanks`, { thanked });

export const setBlock = (client, kind, id, blocked = true) => client.must.put(`/me/blocks/${kind}/${id}`, { blocked });

export const setMembership = (client, clubId, joined = true) => client.must.put(`/me/clubs/${clubId}`, { joined });
