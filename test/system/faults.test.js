import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runFaults } from '../faults/runFaults.js';

// `npm run bench -- faults` is the same run with 10,000 writes.
const { faultCounts, crashes, mismatchedUserCount } = await runFaults({ seed: 1, writeCount: 300, phoneCount: 4 });

test('the run injects every kind of fault', () => {
  assert.deepEqual(
    Object.keys(faultCounts).filter((kind) => faultCounts[kind] === 0),
    [],
  );
});

test('no write is lost, doubled or stored under another user', () => {
  assert.equal(mismatchedUserCount, 0);
});

test('the app reports no crash', () => {
  assert.deepEqual(crashes, []);
});
