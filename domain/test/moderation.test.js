import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { countReasons, fieldErrors, listAllowedDecisions, POST_TYPES, REPORT_REASONS, reportSchema } from '../index.js';

const targetId = '3f2b8c1e-5a47-4d09-9c63-7e1f0a2b4c5d';
const getErrors = (report) => fieldErrors(reportSchema.safeParse({ targetId, ...report }).error);

test("accepts 'who_code' for every post type", () => {
  for (const targetType of POST_TYPES) {
    assert.equal(reportSchema.safeParse({ targetType, targetId, reason: 'who_code' }).success, true, targetType);
  }
});

test('rejects a reason that belongs to another target type', () => {
  assert.deepEqual(getErrors({ targetType: 'question', reason: 'wrong_hours' }), { reason: 'invalid' });
});

test('rejects a note on a post', () => {
  assert.deepEqual(getErrors({ targetType: 'answer', reason: 'spam', note: 'Реклама' }), { note: 'invalid' });
});

test("rejects a room's note over 500 characters", () => {
  assert.deepEqual(getErrors({ targetType: 'room', reason: 'other', note: 'я'.repeat(501) }), { note: 'too_long' });
});

test('rejects an unknown target type without throwing', () => {
  const unknownType = fc.oneof(fc.jsonValue(), fc.constantFrom('constructor', 'user', undefined));
  fc.assert(
    fc.property(unknownType, (targetType) => 'targetType' in getErrors({ targetType, reason: 'spam' })),
    { seed: 7 },
  );
});

test('countReasons counts every report exactly once', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...REPORT_REASONS.answer)), (reasons) => {
      const expanded = countReasons('answer', reasons).flatMap(({ reason, count }) => Array(count).fill(reason));
      assert.deepEqual(expanded.toSorted(), reasons.toSorted());
    }),
    { seed: 7 },
  );
});

for (const [target, expected] of [
  [{ hidden: false, reportCount: 2 }, ['dismiss', 'hide']],
  [{ hidden: true, reportCount: 3 }, ['restore', 'hide']],
  [{ hidden: false, reportCount: 0 }, ['hide']],
  [{ hidden: true, reportCount: 0 }, ['restore']],
]) {
  test(`allows ${expected.join(' and ')} for ${JSON.stringify(target)}`, () => {
    assert.deepEqual(listAllowedDecisions(target), expected);
  });
}
