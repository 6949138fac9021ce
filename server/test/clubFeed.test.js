import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { createMember, findFeedItem, getFeed, postAnswer, postQuestion, setMembership } from '../../dev/club.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { createMembers, getIds } from './support/club.js';

const system = await startTestSystem();
after(() => system.stop());
const [author, reader] = await createMembers(system, 'Айгерим', 'Дана');

/** Bypasses the rate limit. Returns the ids, newest first. */
async function insertQuestions(count, { clubId }) {
  const rows = await system.db.all(sql`
    insert into questions (id, user_id, anonymous, club_id, topic, title, body, created_at)
    select gen_random_uuid(), ${author.id}, false, ${clubId}, 'other', 'Вопрос', '', ${system.clock.now()}
    from generate_series(1, ${count})
    returning id`);
  return rows.map(({ id }) => id).reverse();
}

test('rejects a guest with 401', async () => {
  assert.equal((await system.guest.get('/questions')).status, 401);
});

test('lists a named question with its author and answer count', async () => {
  const id = await postQuestion(author, { body: 'Спит только на руках.' });
  await postAnswer(reader, id);

  const { authorName, excerpt, answerCount } = await findFeedItem(reader, id);
  assert.deepEqual([authorName, excerpt, answerCount], ['Айгерим', 'Спит только на руках.', 1]);
});

test("lists a club's question in the main feed of its members only", async () => {
  const member = await createMember(system);
  await setMembership(member, 'astana-esil');
  const id = await postQuestion(author, { clubId: 'astana-esil' });

  assert.ok(await findFeedItem(member, id));
  assert.equal(await findFeedItem(reader, id), undefined);
});

test('filters by club', async () => {
  const id = await postQuestion(author, { clubId: '2026-05' });
  assert.deepEqual(getIds(await getFeed(reader, { clubId: '2026-05' })), [id]);
});

test('filters by topic', async () => {
  const id = await postQuestion(author, { topic: 'solids' });
  assert.deepEqual(getIds(await getFeed(reader, { topic: 'solids' })), [id]);
});

test('removes a question from the unanswered filter after its first answer', async () => {
  const id = await postQuestion(author);
  assert.ok(await findFeedItem(reader, id, { unanswered: true }));

  await postAnswer(reader, id);
  assert.equal(await findFeedItem(reader, id, { unanswered: true }), undefined);
});

test('pages without skips or repeats while questions are added and deleted', async () => {
  const clubId = '2026-06';
  const expected = await insertQuestions(45, { clubId });

  let page = await getFeed(reader, { clubId });
  const actual = getIds(page);
  while (page.nextCursor !== null) {
    await postQuestion(author, { clubId });
    await author.must.delete(`/questions/${actual.at(-1)}`);
    page = await getFeed(reader, { clubId, cursor: page.nextCursor });
    actual.push(...getIds(page));
  }
  assert.deepEqual(actual, expected);
});

test('finds Kazakh words typed with Russian letters', async () => {
  const id = await postQuestion(author, { title: 'Бесікке қашан бөлейсіздер?' });
  assert.deepEqual(getIds(await getFeed(reader, { search: '  КАШАН бесик ' })), [id]);
});

test('finds another inflection of a word in the body', async () => {
  const id = await postQuestion(author, { body: 'Что помогает при коликах?' });
  assert.deepEqual(getIds(await getFeed(reader, { search: 'колики' })), [id]);
});

test('treats query operators in a search as punctuation', async () => {
  const id = await postQuestion(author, { title: 'Какой слинг выбрать?' });
  assert.deepEqual(getIds(await getFeed(reader, { search: "!слинг':* | \\ (%" })), [id]);
});

test('returns no questions for a search without words', async () => {
  assert.deepEqual(await getFeed(reader, { search: '?!' }), { items: [], nextCursor: null });
});

for (const [field, value] of Object.entries({ cursor: '1e99', clubId: '2026-13', topic: 'cars' })) {
  test(`rejects ${field}=${value} with 400`, async () => {
    const { status, body } = await reader.get(`/questions?${field}=${value}`);
    assert.deepEqual([status, Object.keys(body.error.fields)], [400, [field]]);
  });
}
