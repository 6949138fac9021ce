import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  answerFormSchema,
  clubIdField,
  extractSearchWords,
  fieldErrors,
  getMonthClubs,
  parseQuestionSearch,
  questionFormSchema,
  resolveMemberships,
} from '../index.js';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 200 };
const typedText = fc.string({ unit: fc.constantFrom(..."аеиыйбкстӘҚҢҰІёәқңұіix7 \n'\\:*&|!-😀"), size: 'medium' });

test('has one month club when the birth is in the due month', () => {
  const actual = getMonthClubs({ dueDate: '2027-02-20', birthDate: '2027-02-01' });
  assert.deepEqual(actual, { automatic: '2027-02', optional: null });
});

test("makes the due month's club optional after a birth in another month", () => {
  const actual = getMonthClubs({ dueDate: '2027-01-05', birthDate: '2026-12-31' });
  assert.deepEqual(actual, { automatic: '2026-12', optional: '2027-01' });
});

test('lists the automatic club first and drops a month that is not of the stage', () => {
  const actual = resolveMemberships({ dueDate: '2027-02-20' }, ['astana-esil', '2026-05', 'almaty-medeu']);
  assert.deepEqual(actual, ['2027-02', 'almaty-medeu', 'astana-esil']);
});

test('accepts only months and known districts as club ids', () => {
  const candidates = ['2027-02', '2027-13', '2027-02-01', 'almaty-medeu', 'atlantis', ''];
  assert.deepEqual(
    candidates.filter((id) => clubIdField.safeParse(id).success),
    ['2027-02', 'almaty-medeu'],
  );
});

test('collapses line breaks and spaces in a title', () => {
  assert.equal(questionFormSchema.parse({ title: ' Как\n\nбыть?  ', topic: 'other' }).title, 'Как быть?');
});

test('limits a title to 120 characters', () => {
  const parseTitle = (length) => questionFormSchema.safeParse({ title: 'а'.repeat(length), topic: 'other' });
  assert.equal(parseTitle(120).success, true);
  assert.deepEqual(fieldErrors(parseTitle(121).error), { title: 'too_long' });
});

test('rejects an answer of only whitespace', () => {
  assert.deepEqual(fieldErrors(answerFormSchema.safeParse({ body: ' \n ' }).error), { body: 'required' });
});

test('parses a search into folded stems', () => {
  assert.deepEqual(parseQuestionSearch('Колики в 3 месяца, ҰЙҚЫ'), ['колик', 'в', '3', 'месяц', 'уйкы']);
});

test('puts only letters and digits in a search term', () => {
  const property = fc.property(typedText, (query) =>
    parseQuestionSearch(query).every((term) => /^[a-zа-я\d]{1,40}$/.test(term)),
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('matches every text when it is searched for in upper case', () => {
  const property = fc.property(typedText, (source) =>
    parseQuestionSearch(source.toUpperCase()).every((term) =>
      extractSearchWords(source).some((word) => (term.length >= 3 ? word.startsWith(term) : word === term)),
    ),
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
