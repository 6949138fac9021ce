import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { FEATURES } from '@botam/server/src/features.js';
import fc from 'fast-check';
import { createApiClient } from '../../dev/apiClient.js';
import { createPopulatedDatabase } from './support/populatedDatabase.js';
import { listRouteRows, sendRequest } from './support/routeTable.js';

// Set INVALID_INPUT_RUNS to a large number, such as 3000, for a longer search.
const RUNS_PER_ROUTE = Number(process.env.INVALID_INPUT_RUNS ?? 25);

const INVALID_STRINGS = ['', ' ', '\0', 'a\0b', '%', "'\\", ':*&|!(', '__proto__', 'constructor', 'я'.repeat(2000)];
const INVALID_DATES = ['0000-01-01', '2027-02-30', '9999-12-31', '0000-01-01T00:00:00+23:59'];
const INVALID_NUMBERS = [-1, 0, 1.5, 2 ** 31, 2 ** 53 - 1, 1e308, 5e-324];
const SCALAR_VALUES = [...INVALID_STRINGS, ...INVALID_DATES, ...INVALID_NUMBERS, randomUUID(), true, null];
const JSON_VALUES = [...SCALAR_VALUES, undefined, '\ud83d', [], [null], {}, { '\0': 1 }, { toString: 1 }];

const RAW_BODIES = [
  ['application/json', '{"a":'],
  ['application/json', `${'['.repeat(50_000)}${']'.repeat(50_000)}`],
  ['application/json', `{"data":${'{"a":'.repeat(20_000)}1${'}'.repeat(20_001)}`],
  ['application/json', JSON.stringify({ text: 'x'.repeat(600_000) })],
  ['application/json; charset=koi8-r', '{}'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=x', '--x\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\ncut'],
];

const { users, ids, startCopy, discard } = await createPopulatedDatabase();
const system = await startCopy();
after(() => system.stop().then(discard));

const ROUTES = FEATURES.flatMap(({ routes }) => routes);
const findRoute = (name) => ROUTES.find(({ method, path }) => `${method.toUpperCase()} ${path}` === name);

// These two would end the session that the remaining requests use.
const ROWS = listRouteRows(ids).filter(([route]) => !['DELETE /auth/session', 'DELETE /me'].includes(route));

function createClient(route) {
  const user = users[findRoute(route).access] ?? users.mother;
  return createApiClient(system.url, user.token);
}

function listKeyPaths(value, prefix) {
  const children = typeof value === 'object' && value ? Object.entries(value) : [];
  return children.flatMap(([key, child]) => [[...prefix, key], ...listKeyPaths(child, [...prefix, key])]);
}

function replaceAtPath(target, [key, ...rest], value) {
  const copy = Array.isArray(target) ? [...target] : { ...target };
  copy[key] = rest.length === 0 ? value : replaceAtPath(copy[key], rest, value);
  return copy;
}

/** Lists `[keyPath, value]` for every way to make one part of `request` invalid. */
function listMutations(route, request) {
  const queryPaths = Object.keys({ ...findRoute(route).query?.shape, ...request.query }).map((key) => ['query', key]);
  const urlPaths = [...listKeyPaths(request.params, ['params']), ...queryPaths];
  return [
    ...urlPaths.flatMap((keyPath) => SCALAR_VALUES.map((value) => [keyPath, value])),
    ...listKeyPaths(request.body, ['body']).flatMap((keyPath) => JSON_VALUES.map((value) => [keyPath, value])),
  ];
}

function sampleMutations(mutations) {
  const length = Math.min(mutations.length, RUNS_PER_ROUTE);
  return fc.sample(fc.subarray(mutations, { minLength: length, maxLength: length }), { seed: 20270107, numRuns: 1 })[0];
}

test('an invalid parameter, query value or body field never gives a 5xx', async () => {
  const failures = [];
  for (const [route, , request = {}] of ROWS) {
    const client = createClient(route);
    for (const [keyPath, value] of sampleMutations(listMutations(route, request))) {
      const { status } = await sendRequest(client, route, replaceAtPath(request, keyPath, value));
      if (status >= 500) failures.push({ route, field: keyPath.join('.'), value });
      if (status === 429) await system.db.client.query('delete from rate_limits');
    }
  }
  assert.deepEqual(failures, []);
});

test('a malformed, deeply nested or oversized body never gives a 5xx', async () => {
  const failures = [];
  for (const [route, , request] of ROWS.filter((row) => row[2]?.body)) {
    for (const [contentType, text] of RAW_BODIES) {
      const rawRequest = { ...request, body: Buffer.from(text), headers: { 'Content-Type': contentType } };
      const { status } = await sendRequest(createClient(route), route, rawRequest);
      if (status >= 500) failures.push({ route, status, text: text.slice(0, 20) });
    }
  }
  assert.deepEqual(failures, []);
});
