import pg from 'pg';

/** Returns the rows of every table in the public schema as sorted JSON strings, by table name. */
export async function readAllTables({ client }) {
  const { rows: tables } = await client.query("select tablename from pg_tables where schemaname = 'public' order by 1");
  const rowsByTable = {};
  for (const { tablename } of tables) {
    const { rows } = await client.query(`select to_json(t)::text as json from ${pg.escapeIdentifier(tablename)} t`);
    rowsByTable[tablename] = rows.map(({ json }) => json).sort();
  }
  return rowsByTable;
}

/** Returns the rows of any table that contain `text`, each prefixed with its table name. */
export async function findRowsContaining(db, text) {
  return Object.entries(await readAllTables(db)).flatMap(([table, rows]) =>
    rows.filter((row) => row.includes(text)).map((row) => `${table} ${row}`),
  );
}
