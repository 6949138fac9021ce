import pg from 'pg';

// By default pg turns a date into a Date at local midnight, which is the day before once it is sent as UTC.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (date) => date);

// Each statement is prepared once per connection. So pass a list as one array: its length must not shape the text.
const statementNames = new Map();

function prepared({ text, values }) {
  if (!statementNames.has(text)) statementNames.set(text, `botam_${statementNames.size}`);
  return { name: statementNames.get(text), text, values };
}

/** `all` gives the rows, `one` the first row or undefined, and `run` the number of rows touched. */
const queriesOn = (client) => ({
  all: async (statement) => (await client.query(prepared(statement))).rows,
  one: async (statement) => (await client.query(prepared(statement))).rows[0],
  run: async (statement) => (await client.query(prepared(statement))).rowCount,
});

export function openDatabase(connectionString, { poolSize = 10 } = {}) {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: poolSize,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    // JIT compiles on every execution of a query with a high cost estimate, which adds 300 ms or more to a 3 ms query.
    options: '-c jit=off',
  });
  // A broken connection fails its own query and is replaced. Left unheard, its error event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  async function transaction(work) {
    const client = await pool.connect();
    try {
      await client.query('begin');
      const result = await work({ ...queriesOn(client), client });
      await client.query('commit');
      client.release();
      return result;
    } catch (error) {
      await client.query('rollback').then(() => client.release(), client.release);
      throw error;
    }
  }

  return { ...queriesOn(pool), client: pool, transaction, close: () => pool.end() };
}

const CONNECTION_CODES =
  /^(?:08...|53300|57P0.|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives these no code.
const CONNECTION_MESSAGES = /Connection terminated|timeout exceeded when trying to connect|is not queryable/;

export const isConnectionError = (error) =>
  error.syscall === 'connect' || CONNECTION_CODES.test(error.code) || CONNECTION_MESSAGES.test(error.message);
