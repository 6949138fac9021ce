import { createAdapter } from '@socket.io/postgres-adapter';

/**
 * Carries socket events between instances through PostgreSQL. The adapter takes a new connection when the one that
 * it listens on breaks, but never gives the broken one back, which would drain the pool outage by outage.
 */
export function createFanOut(pool, log) {
  let connecting;

  function connect() {
    connecting = acquireClient();
    return connecting;
  }

  async function acquireClient() {
    const client = await pool.connect();
    const { release } = client;
    client.once('error', release);
    // It is still listening, so it is closed rather than reused.
    client.release = () => client.off('error', release) && release(true);
    return client;
  }

  return {
    adapter: createAdapter(
      { connect, query: (...query) => pool.query(...query) },
      { errorHandler: (error) => log.warn({ error }, 'an event did not reach the other instances') },
    ),
    /** Settles once the adapter holds its connection, and so is able to let go of it. */
    settled: () => connecting.then((client) => client.query('select 1')).catch(() => {}),
  };
}
