import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { diffWords } from '../src/content/history/diffWords.js';

test('marks two distant changes separately', () => {
  assert.deepEqual(diffWords('Варите 10 минут и 2 часа', 'Варите 15 минут и 3 часа').slice(1, 3), [
    { removed: ' 10', added: ' 15', common: ' минут и' },
    { removed: ' 2', added: ' 3', common: ' часа' },
  ]);
});

test('both texts can be rebuilt from the parts', () => {
  const text = fc.stringMatching(/^[ab \n]{0,30}$/);
  const property = fc.property(text, text, (before, after) => {
    const parts = diffWords(before, after);
    assert.equal(parts.map(({ removed, common }) => removed + common).join(''), before);
    assert.equal(parts.map(({ added, common }) => added + common).join(''), after);
  });
  fc.assert(property, { seed: 8 });
});
