import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { promisify } from 'node:util';
import { openDatabase } from '@botam/server/src/db/database.js';
import sql from 'sql-template-tag';
import { createApiClient } from '../../dev/apiClient.js';
import { createDatabase, databaseUrl, dropDatabase } from '../../dev/databases.js';
import { createPopulatedDatabase } from './support/populatedDatabase.js';
import { PRIVATE_TEXT } from './support/privateRecords.js';
import { findRowsContaining, readAllTables } from './support/tables.js';

const runCommand = promisify(execFile);

const { users, startCopy, discard } = await createPopulatedDatabase();
const [original, withoutOwner] = [await startCopy(), await startCopy()];
after(() => Promise.all([original.stop(), withoutOwner.stop(), discard()]));

const deleteAccount = (system, user) => createApiClient(system.url, user.token).must.delete('/me');
await deleteAccount(withoutOwner, users.owner);

/** Lists every foreign key that leads to `users`, directly or through private tables. */
const listUserReferences = (db) =>
  db.all(sql`
    with recursive reference as (
      select conrelid, conkey, confdeltype from pg_constraint where confrelid = 'users'::regclass
      union
      select c.conrelid, c.conkey, c.confdeltype
      from pg_constraint c join reference r on c.confrelid = r.conrelid and r.confdeltype = 'c'
    )
    select conrelid::regclass::text as table, attname::text as column,
           exists (select from pg_index where indrelid = conrelid and indkey[0] = attnum and indpred is null) as "isIndexed"
    from reference join pg_attribute on attrelid = conrelid and attnum = conkey[1]`);

describe('account deletion', () => {
  test('is checked with a row in every column that refers to a user', async () => {
    const tables = await readAllTables(original.db);
    const isUsed = ({ table, column }) => tables[table].some((row) => JSON.parse(row)[column] !== null);

    assert.deepEqual(
      (await listUserReferences(original.db)).filter((reference) => !isUsed(reference)),
      [],
    );
  });

  test('has an index for every column that refers to a user', async () => {
    assert.deepEqual(
      (await listUserReferences(original.db)).filter(({ isIndexed }) => !isIndexed),
      [],
    );
  });

  const OWNER_DATA = { id: users.owner.id, email: users.owner.email, name: 'Айгерим', 'private text': PRIVATE_TEXT };
  for (const [name, text] of Object.entries(OWNER_DATA)) {
    test(`leaves the user's ${name} in no table`, async () => {
      assert.deepEqual(await findRowsContaining(withoutOwner.db, text), []);
    });
  }

  test('leaves no push token', async () => {
    assert.deepEqual(await withoutOwner.db.all(sql`select token from push_tokens`), []);
  });

  test("removes the user's photo files", async () => {
    assert.notDeepEqual(await readdir(original.photoFolder), []);
    assert.deepEqual(await readdir(withoutOwner.photoFolder), []);
  });

  for (const role of ['otherUser', 'banned', 'moderator', 'editor']) {
    test(`leaves the id of the ${role} account in no table`, async () => {
      await deleteAccount(withoutOwner, users[role]);

      assert.deepEqual(await findRowsContaining(withoutOwner.db, users[role].id), []);
    });
  }
});

test('a dump restores every row, index and trigger', async (context) => {
  const dumpFile = path.join(original.photoFolder, 'botam.dump');
  const restoredName = `${original.database}_restored`;
  await createDatabase(restoredName);
  const restoredDb = openDatabase(databaseUrl(restoredName));
  context.after(() => restoredDb.close().then(() => dropDatabase(restoredName)));
  const describeDatabase = async (db) => ({
    tables: await readAllTables(db),
    indexes: await db.all(sql`select indexdef from pg_indexes where schemaname = 'public' order by 1`),
    triggers: await db.all(sql`select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal order by 1`),
  });

  await runCommand('pg_dump', ['--format=custom', `--file=${dumpFile}`, original.databaseUrl]);
  await runCommand('pg_restore', ['--exit-on-error', '--no-owner', `--dbname=${databaseUrl(restoredName)}`, dumpFile]);

  assert.deepEqual(await describeDatabase(restoredDb), await describeDatabase(original.db));
});
