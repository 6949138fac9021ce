import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { migrate } from '@botam/server/src/db/migrate.js';
import { watchConsole } from './console.js';
import { createDatabase, databaseExists, databaseUrl, givenDatabase } from './databases.js';
import { addDemoData, LOGINS } from './demo/index.js';
import { runExpo } from './expo.js';
import { createInbox } from './standIns/inbox.js';
import { createInboxPage } from './standIns/inboxPage.js';
import { publishStarterContent, startSystem } from './system.js';

const PORTS = { api: 4000, inbox: 4001, app: 8081 };

const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
const host = lan ? '0.0.0.0' : '127.0.0.1';
const lanAddresses = Object.values(lan ? networkInterfaces() : {})
  .flat()
  .flatMap(({ family, internal, address }) => (family === 'IPv4' && !internal ? address : []));
const appUrls = ['localhost', '127.0.0.1', ...lanAddresses].map((name) => `http://${name}:${PORTS.app}`);

async function startBackEnd() {
  const database = givenDatabase || 'botam_dev';
  if (!(await databaseExists(database))) await createDatabase(database);
  await migrate(databaseUrl(database));

  const inbox = createInbox(({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`));
  const system = await startSystem({
    databaseUrl: databaseUrl(database),
    photoFolder: `data/${database}-photos`,
    clock: { now: () => new Date() },
    inbox,
    host,
    port: PORTS.api,
    allowedOrigins: appUrls,
  });
  await once(createInboxPage(inbox, LOGINS).listen(PORTS.inbox, host), 'listening');
  await publishStarterContent(system);
  await Promise.all([addDemoData(system), watchConsole()]);
}

await startBackEnd().catch((error) => {
  console.error(error.code === 'EADDRINUSE' ? `Port ${error.port} is taken. Is Botam running already?` : error.message);
  process.exit(1);
});

const expo = runExpo(['start', '--web', lan ? '--lan' : '--localhost', '--port', PORTS.app], {
  env: { BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
  stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  execArgv: ['--dns-result-order=ipv4first'],
});
expo.on('exit', (code) => process.exit(code ?? 0));
process.on('exit', () => expo.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));

console.log(`
Botam is running. The first page load takes a minute, while the app is bundled.

  App              ${appUrls.toSpliced(1, 1).join('  ')}
  Editors' console http://localhost:${PORTS.api}/console/
  Sign-in codes    http://localhost:${PORTS.inbox}, and in this terminal

Sign in with any email or Kazakhstan mobile number, or with a test login:

${LOGINS.map(({ email, about }) => `  ${email.padEnd(22)}${about}`).join('\n')}

Ctrl-C stops everything.
`);
