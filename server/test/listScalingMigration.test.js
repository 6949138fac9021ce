import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { databaseUrl, dropDatabase } from '../../dev/databases.js';
import { listQuestions } from '../src/club/feedQueries.js';
import { openDatabase } from '../src/db/database.js';
import { migrate } from '../src/db/migrate.js';
import { listOpenSummaries } from '../src/moderation/reportQueries.js';
import { listProblems } from '../src/roomAdmin/problemQueries.js';
import { listRooms } from '../src/roomAdmin/roomListQueries.js';

const FIRST_PAGE = { page: 1, perPage: 25 };

const ROWS_AT_MIGRATION_12 = `
  insert into questions (id, anonymous, club_id, topic, title, body, search_words, deleted, created_at)
  values (gen_random_uuid(), false, 'semey', 'sleep', 'Бесікке бөлеу', '', 'бесикке болеу', false, '2027-01-01'),
         (gen_random_uuid(), false, null, 'sleep', '', '', '', true, '2027-01-02');

  insert into rooms (name, lat, lng, district_id, place_type, status, created_at)
  values ('ӘЖЕ ҮЙІ', 50, 80, 'semey', 'cafe', 'approved', '2027-01-01'),
         ('Керуен', 50, 80, 'semey', 'mall', 'approved', '2027-01-01'),
         ('Вокзал', 50, 80, 'semey', 'station', 'pending', '2027-01-01');

  insert into reports (target_type, target_id, reason, state, created_at)
  values ('room', (select id from rooms where name = 'Керуен'), 'wrong_hours', 'open', '2027-01-01'),
         ('room', gen_random_uuid(), 'room_closed', 'open', '2027-01-01'),
         ('answer', gen_random_uuid(), 'abuse', 'open', '2027-01-02'),
         ('answer', gen_random_uuid(), 'spam', 'open', '2027-01-01'),
         ('answer', gen_random_uuid(), 'at_risk', 'open', '2027-01-03'),
         ('answer', gen_random_uuid(), 'other', 'dismissed', '2027-01-01')`;

const databaseName = `botam_test_${randomUUID().replaceAll('-', '')}`;
const adminDb = openDatabase(databaseUrl('postgres'));
const db = openDatabase(databaseUrl(databaseName));
after(() => Promise.all([adminDb.close(), db.close()]).then(() => dropDatabase(databaseName)));

// In the C locale PostgreSQL does not treat Cyrillic characters as letters, and the searches must not depend on that.
await adminDb.client.query(`create database ${databaseName} template template0 encoding 'UTF8' locale 'C'`);
await runner({
  databaseUrl: databaseUrl(databaseName),
  dir: fileURLToPath(new URL('../migrations', import.meta.url)),
  direction: 'up',
  count: 12,
  migrationsTable: 'migrations',
  log: () => {},
});
await db.client.query(ROWS_AT_MIGRATION_12);
await migrate(databaseUrl(databaseName));

test('finds a question that was stored before the migration', async () => {
  const { items } = await listQuestions(db, randomUUID(), { search: 'бесик', clubId: 'semey', topic: 'sleep' });
  assert.deepEqual(
    items.map(({ title }) => title),
    ['Бесікке бөлеу'],
  );
});

test('finds a room that was stored before the migration', async () => {
  const { items } = await listRooms(db, { search: 'аже', ...FIRST_PAGE });
  assert.deepEqual(
    items.map(({ name }) => name),
    ['ӘЖЕ ҮЙІ'],
  );
});

test('counts the rooms that were stored before the migration', async () => {
  assert.equal((await listRooms(db, { search: '', status: 'approved', ...FIRST_PAGE })).total, 2);
});

test('counts the stored problems, except those of deleted rooms', async () => {
  const { items, total } = await listProblems(db, { state: 'open', ...FIRST_PAGE });
  assert.deepEqual([items.map(({ reason }) => reason), total], [['wrong_hours'], 1]);
});

test('queues the posts that were reported before the migration', async () => {
  const summaries = await listOpenSummaries(db, { offset: 0, limit: null });
  assert.deepEqual(
    summaries.map(({ reasons }) => reasons),
    [['at_risk'], ['spam'], ['abuse']],
  );
});
