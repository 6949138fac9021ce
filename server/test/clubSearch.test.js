import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { createMember, getFeed } from '../../dev/club.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { listBlockKeys } from '../src/club/searchQueries.js';

const SEED = 20270107;

const system = await startTestSystem();
after(system.stop);
const reader = await createMember(system);

// No vowels, so that a search word is its own stem. Two letters make prefixes collide often.
const anyWord = fc.string({ unit: fc.constantFrom('б', 'к'), minLength: 1, maxLength: 6 });
const anyClubId = fc.constantFrom('2026-05', 'other');
const anyTopic = fc.constantFrom('sleep', 'other');
// Dense at the start and sparse later, so that a page spans blocks of many sizes.
const anySequenceNumber = fc.noBias(fc.oneof(...[1500, 20_000, 3_000_000].map((max) => fc.integer({ min: 1, max }))));

const anyQuestion = fc.record({
  sequenceNumber: anySequenceNumber,
  words: fc.array(anyWord, { minLength: 1, maxLength: 8 }),
  clubId: fc.option(anyClubId),
  topic: anyTopic,
  answerCount: fc.nat(1),
  hidden: fc.constantFrom(false, false, false, true),
});

const insertQuestions = (questions) =>
  system.db.run(sql`
    with fixture as (
      select * from json_to_recordset(${JSON.stringify(questions)})
        as ("sequenceNumber" int, words text[], "clubId" text, topic text, "answerCount" int, hidden boolean)
    ), inserted as (
      insert into questions (id, sequence_number, anonymous, club_id, topic, title, body, answer_count, hidden, created_at)
      overriding system value
      select gen_random_uuid(), "sequenceNumber", false, "clubId", topic, array_to_string(words, ' '), '', "answerCount",
             hidden, ${system.clock.now()}
      from fixture
    )
    insert into question_search_entries (sequence_number, club_id, topic, words)
    select "sequenceNumber", "clubId", topic, words from fixture`);

function searchByBruteForce(questions, terms, { clubId, topic, unanswered, cursor = Infinity }) {
  const hasTerm = (words, term) => words.some((word) => (term.length < 3 ? word === term : word.startsWith(term)));
  return questions
    .filter((question) => !question.hidden && question.sequenceNumber < cursor)
    .filter((question) => (!clubId || question.clubId === clubId) && (!topic || question.topic === topic))
    .filter((question) => !unanswered || question.answerCount === 0)
    .filter((question) => terms.every((term) => hasTerm(question.words, term)))
    .map((question) => question.sequenceNumber)
    .toSorted((a, b) => b - a);
}

async function listSequenceNumbers(filters) {
  const { items, nextCursor } = await getFeed(reader, filters);
  const olderNumbers = nextCursor === null ? [] : await listSequenceNumbers({ ...filters, cursor: nextCursor });
  return [...items.map(({ cursor }) => cursor), ...olderNumbers];
}

test('the pages of a search equal a brute-force search', async () => {
  const anyQuestions = fc.uniqueArray(anyQuestion, { selector: (row) => row.sequenceNumber, minLength: 250 });
  const [questions] = fc.sample(fc.noBias(anyQuestions), { seed: SEED, numRuns: 1 });
  await insertQuestions(questions);

  const anyTerms = fc.array(anyWord, { minLength: 1, maxLength: 2 });
  const anyFilters = fc.record(
    { clubId: anyClubId, topic: anyTopic, unanswered: fc.boolean(), cursor: anySequenceNumber },
    { requiredKeys: [] },
  );
  const property = fc.asyncProperty(anyTerms, anyFilters, async (terms, filters) => {
    const actual = await listSequenceNumbers({ search: terms.join(' '), ...filters });
    assert.deepEqual(actual, searchByBruteForce(questions, terms, filters));
  });
  await fc.assert(property, { seed: SEED, numRuns: 60, examples: [[['ббк'], {}]] });
});

test('the blocks of a search cover each sequence number once, newest first', () => {
  const property = fc.property(anySequenceNumber, (newest) => {
    const blocks = listBlockKeys(newest).map((key) => key.split(':').map(Number));
    const starts = blocks.map(([size, index]) => size * index);
    const ends = blocks.map(([size, index]) => size * (index + 1));

    assert.ok(starts[0] <= newest && newest < ends[0]);
    assert.deepEqual(starts, [...ends.slice(1), 0]);
  });
  fc.assert(property, { seed: SEED, examples: [[0], [511], [512]] });
});

test('a search uses exactly the block sizes that the index has', async () => {
  const listSizes = (keys) => new Set(keys.map((key) => key.split(':')[0]));
  const { keys } = await system.db.one(sql`select list_block_keys(1) as keys`);
  const searchKeys = [2 ** 24 - 1, 2 ** 24 + 511].flatMap(listBlockKeys);

  assert.deepEqual(listSizes(searchKeys), listSizes(keys));
});
