import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

// A local server trusts its own users over its socket, where over TCP it usually wants a password.
const socketFolder = ['/var/run/postgresql', '/tmp'].find((folder) => existsSync(`${folder}/.s.PGSQL.5432`));
const localServer = `postgres://${userInfo().username}@${socketFolder ? encodeURIComponent(socketFolder) : 'localhost'}/`;
const givenUrl = process.env.DATABASE_URL || localServer;

/** The database that DATABASE_URL names, if it names one. */
export const givenDatabase = decodeURIComponent(URL.parse(givenUrl)?.pathname.slice(1) ?? '');

export const databaseUrl = (name) => Object.assign(new URL(givenUrl), { pathname: name }).href;

async function administer(statement) {
  let client;
  try {
    client = new pg.Client({ connectionString: databaseUrl('postgres'), connectionTimeoutMillis: 5000 });
    await client.connect();
  } catch (cause) {
    const example = 'postgres://user:password@localhost:5432/botam_dev';
    throw new Error(`PostgreSQL cannot be reached: start it, or set DATABASE_URL to its address, such as ${example}`, {
      cause,
    });
  }
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function databaseExists(name) {
  return (await administer(`select from pg_database where datname = ${pg.escapeLiteral(name)}`)).rowCount > 0;
}

export const createDatabase = (name, template = 'template0') =>
  administer(`create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`);

export const dropDatabase = (name) => administer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
