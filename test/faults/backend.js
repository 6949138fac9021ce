import { startSmtpListener } from '@botam/server/test/support/smtpListener.js';
import sql from 'sql-template-tag';
import { startProductionServer } from '../../dev/productionServer.js';
import { startTestSystem } from '../../dev/testSystem.js';

const APPLICATION_NAME = 'botam_fault_run';

/** Starts the production server, with ways to break it that count themselves in `faultCounts`. */
export async function startBackend(faultCounts) {
  const system = await startTestSystem({ clock: { now: () => new Date() } });
  const smtp = await startSmtpListener();
  const settings = {
    DATABASE_URL: system.databaseUrl,
    PGAPPNAME: APPLICATION_NAME,
    SMTP_URL: smtp.url,
    PHOTO_DIR: system.photoFolder,
  };
  let server = await startProductionServer(settings);
  let restarted = Promise.resolve();

  async function restartServer() {
    await server.stop('SIGKILL');
    faultCounts.serverKills += 1;
    server = await startProductionServer({ ...settings, PORT: new URL(server.url).port });
  }

  return {
    system,
    url: server.url,
    readCode: (email) => /\d{6}/.exec(smtp.messages.findLast(({ to }) => to.text === email).text)[0],
    killServer() {
      restarted = restarted.then(restartServer);
    },
    async cutConnections() {
      faultCounts.connectionCuts += 1;
      await system.db.run(sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = ${APPLICATION_NAME}`);
    },
    async expireSessions(userId) {
      faultCounts.tokenExpiries += 1;
      await system.db.run(sql`update sessions set expires_at = now() where user_id = ${userId}`);
    },
    // The run packs weeks of use into minutes, so it resets the rate limits as it goes.
    resetRateLimits: () =>
      system.db.run(sql`delete from rate_limits where key in (select key from rate_limits for update skip locked)`),
    async stop() {
      await restarted;
      await Promise.all([server.stop(), smtp.stop()]);
      await system.stop();
    },
  };
}
