import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { compareRuleSet, startRuleSet } from '../index.js';

const RULES_2026 = JSON.parse(await readFile(new URL('../../content/rule-sets/2026.json', import.meta.url)));

const findBirthGrant = ({ samples }) => samples[0].payments.find(({ kind }) => kind === 'birth_grant');

test('startRuleSet copies the parameters to the first edition of a new year', () => {
  assert.deepEqual(startRuleSet(RULES_2026, 2027, ['2026.1']), { ...RULES_2026, year: 2027, version: '2027.1' });
});

test('startRuleSet picks the edition after the highest one, ignoring malformed versions', () => {
  assert.equal(startRuleSet(RULES_2026, 2026, ['2026.9', '2026.10', '2026.x', '']).version, '2026.11');
});

test('compareRuleSet gives the amounts without and with the draft', () => {
  const draft = { ...startRuleSet(RULES_2026, 2027, []), indicators: { mrp: 5000, minimumWage: 85_000 } };
  const expected = { kind: 'birth_grant', before: 38 * 4325, after: 38 * 5000 };
  assert.deepEqual(findBirthGrant(compareRuleSet(draft, [RULES_2026])), expected);
});

test('compareRuleSet gives null as the amount before the first rule set', () => {
  assert.equal(findBirthGrant(compareRuleSet(RULES_2026, [RULES_2026])).before, null);
});

test('compareRuleSet covers every kind of payment', () => {
  const kinds = compareRuleSet(RULES_2026, []).samples.flatMap(({ payments }) => payments.map(({ kind }) => kind));
  assert.deepEqual(
    new Set(kinds),
    new Set(['maternity', 'maternity_top_up', 'birth_grant', 'childcare', 'large_family']),
  );
});

test('compareRuleSet reports a later published edition of the same year', () => {
  assert.equal(compareRuleSet(RULES_2026, [{ ...RULES_2026, version: '2026.2' }]).successor.version, '2026.2');
});

test('compareRuleSet returns null for an invalid draft', () => {
  assert.equal(compareRuleSet({ ...RULES_2026, childcare: { ...RULES_2026.childcare, rate: 40 } }, []), null);
});
