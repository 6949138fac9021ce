import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getNoticeLink, groupNotices } from '../index.js';

const buildNotice = (id, fields) => ({ id, kind: 'answer', targetId: 'a', sourceType: null, isRead: false, ...fields });
const getGroupedIds = (notices) => groupNotices(notices).map(({ ids }) => ids);

test("merges one question's answers at the position of the newest", () => {
  const notices = [buildNotice(3), buildNotice(2, { targetId: 'b' }), buildNotice(1)];
  assert.deepEqual(getGroupedIds(notices), [[3, 1], [2]]);
});

test('keeps read and unread notices in separate groups', () => {
  assert.deepEqual(getGroupedIds([buildNotice(2), buildNotice(1, { isRead: true })]), [[2], [1]]);
});

test('puts every notice in exactly one group', () => {
  const fields = fc.record({
    kind: fc.constantFrom('answer', 'reply'),
    targetId: fc.constantFrom('a', 'b'),
    isRead: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(fields), (fieldSets) => {
      const ids = getGroupedIds(fieldSets.map((fieldSet, index) => buildNotice(index, fieldSet))).flat();
      assert.deepEqual(
        ids.toSorted((a, b) => a - b),
        [...fieldSets.keys()],
      );
    }),
    { seed: 7 },
  );
});

for (const [kind, expected] of Object.entries({
  answer: 'questions/a',
  reply: 'questions/a',
  room_approved: 'rooms/a',
  room_rejected: 'rooms/a',
  post_hidden: 'notices',
})) {
  test(`links '${kind}' to ${expected}`, () => {
    assert.equal(getNoticeLink({ kind, targetId: 'a' }), expected);
  });
}
