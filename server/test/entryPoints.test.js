import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createApiClient } from '../../dev/apiClient.js';
import { createDatabase, databaseUrl, dropDatabase } from '../../dev/databases.js';
import { startProductionServer, waitForServerUrl } from '../../dev/productionServer.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { serverSettings } from '../src/settings.js';
import { signIn } from './support/signIn.js';
import { startSmppListener } from './support/smppListener.js';
import { startSmtpListener } from './support/smtpListener.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const [system, smtp, smpp] = await Promise.all([startTestSystem(), startSmtpListener(), startSmppListener()]);
after(() => Promise.all([system.stop(), smtp.stop(), smpp.stop()]));

const SETTINGS = {
  DATABASE_URL: system.databaseUrl,
  APP_SECRET: 's'.repeat(32),
  SMTP_URL: smtp.url,
  MAIL_FROM: 'hello@botam.test',
  SMPP_URL: smpp.url,
  PHOTO_DIR: system.photoFolder,
  HOST: '127.0.0.1',
  PORT: '0',
};

const runCommand = (command, args, settings) =>
  new Promise((resolve) => {
    const options = { cwd: ROOT_DIRECTORY, env: { ...process.env, ...SETTINGS, ...settings } };
    execFile(command, args, options, (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stderr }));
  });
const runServer = (settings) => runCommand(process.execPath, ['server/index.js'], settings);
const runStaff = (...args) => runCommand(process.execPath, ['server/bin/staff.js', ...args]);

test('the error of an out-of-range setting states its limit', () => {
  const { error } = serverSettings.safeParse({ ...SETTINGS, DATABASE_POOL_SIZE: '2', TRUSTED_PROXIES: '0.0.0.0/0' });
  const messages = error.issues.map(({ message }) => message);

  assert.deepEqual(messages, ['must be an integer of at least 3', 'must not trust every address']);
});

test('SMPP_URL is refused when its password has an unencoded percent sign', () => {
  const { error } = serverSettings.safeParse({ ...SETTINGS, SMPP_URL: 'smpp://botam:100%@127.0.0.1' });

  assert.match(error.issues[0].message, /%25/);
});

describe('server/index.js with invalid settings', { concurrency: true }, () => {
  test('exits with 1 and names each missing or blank setting', async () => {
    const missing = { DATABASE_URL: undefined, APP_SECRET: ' ', SMTP_URL: '', MAIL_FROM: undefined };
    const { exitCode, stderr } = await runServer(missing);

    assert.equal(exitCode, 1);
    assert.deepEqual(stderr.match(/\w+(?= is not set)/g), Object.keys(missing));
  });

  test('names each malformed setting without printing its value', async () => {
    const malformed = {
      APP_SECRET: 'hunter2',
      SMTP_URL: 'smtp://botam:hunter2#@127.0.0.1',
      SMPP_URL: 'smpp://botam:hunter2/@127.0.0.1',
      PORT: 'hunter2',
      TRUSTED_PROXIES: '10.0.0.0/8, hunter2',
    };
    const { stderr } = await runServer(malformed);

    assert.deepEqual(stderr.match(/(?<=The setting )\w+/g), Object.keys(malformed));
    assert.doesNotMatch(stderr, /hunter2/);
  });

  test('exits with 1 and names PHOTO_DIR when it cannot be created', async () => {
    const { exitCode, stderr } = await runServer({ PHOTO_DIR: 'package.json/photos' });

    assert.equal(exitCode, 1);
    assert.match(stderr, /^Cannot write to the directory in PHOTO_DIR/);
  });

  test('exits with 1 and names PORT when it is in use', async () => {
    const { exitCode, stderr } = await runServer({ PORT: new URL(system.url).port });

    assert.equal(exitCode, 1);
    assert.match(stderr, /^Cannot listen on HOST and PORT .*EADDRINUSE/);
  });

  test('exits with 1 and prints one line when the migrations fail', async (context) => {
    const database = `${system.database}_read_only`;
    await createDatabase(database);
    context.after(() => dropDatabase(database));
    const url = new URL(databaseUrl(database));
    url.searchParams.set('options', '-c default_transaction_read_only=on');
    const { exitCode, stderr } = await runServer({ DATABASE_URL: url.href });

    assert.equal(exitCode, 1);
    assert.match(stderr, /^Cannot migrate the database in DATABASE_URL .*\n$/);
  });

  test('exits with 1 and names DATABASE_URL when the database does not exist', async () => {
    const { exitCode, stderr } = await runServer({ DATABASE_URL: databaseUrl(`${system.database}_missing`) });

    assert.equal(exitCode, 1);
    assert.match(stderr, /DATABASE_URL/);
  });
});

describe('server/index.js with valid settings', () => {
  let server;
  let client;
  before(async () => {
    server = await startProductionServer(SETTINGS);
    client = createApiClient(server.url);
  });
  after(() => server.stop());

  test('signs in with a code delivered over SMTP', async () => {
    const email = 'dana@botam.test';
    await client.must.post('/auth/code', { email });
    const [code] = /\d{6}/.exec(smtp.messages.at(-1).text);

    assert.equal((await client.must.post('/auth/session', { email, code })).me.profile.email, email);
  });

  test('signs in with a code delivered over SMPP', async () => {
    const phone = '+77011234567';
    await client.must.post('/auth/code', { phone });
    const [code] = /\d{6}/.exec(smpp.messages.at(-1).short_message.message);

    assert.equal((await client.must.post('/auth/session', { phone, code })).me.profile.phone, phone);
  });
});

test('npm start passes SIGTERM to the server and exits with 0', async () => {
  const options = { cwd: ROOT_DIRECTORY, env: { ...process.env, ...SETTINGS }, stdio: ['ignore', 'pipe', 'ignore'] };
  const npm = spawn('npm', ['start', '--no-update-notifier'], options);
  await waitForServerUrl(npm);
  npm.kill('SIGTERM');
  const [exitCode] = await once(npm, 'exit');
  npm.stdout.destroy();

  assert.equal(exitCode, 0);
});

test('npm run content:import exits with 1 and prints the usage for an unknown option', async () => {
  const { exitCode, stderr } = await runCommand(process.execPath, ['server/bin/import-content.js', '--pubish']);

  assert.equal(exitCode, 1);
  assert.match(stderr, /^Usage: .*--publish/);
});

describe('npm run staff', { concurrency: true }, () => {
  test('creates an editor who can sign in by email', async () => {
    await runCommand('npm', ['run', '--no-update-notifier', 'staff', '--', 'Editor@Botam.test', 'Editor']);

    assert.equal((await signIn(system, 'editor@botam.test')).me.profile.role, 'editor');
  });

  test('revokes a role from an open session when the role is "mother"', async () => {
    const moderator = await system.person({ role: 'moderator' });
    await runStaff(moderator.email, 'mother');

    assert.equal((await moderator.must.get('/me')).profile.role, 'mother');
  });

  test('exits with 1 and prints the usage for an unknown role', async () => {
    const { exitCode, stderr } = await runStaff('editor@botam.test', 'admin');

    assert.equal(exitCode, 1);
    assert.match(stderr, /<email> <mother\|moderator\|editor>/);
  });
});
