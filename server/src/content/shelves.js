import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { listPublished, readStamps } from './queries.js';

// Only a cache: each use checks its stamp against the database, so every instance follows a publication at once.
const shelves = new Map();

async function fill(db, kind, stamp) {
  const items = await listPublished(db, kind);
  const json = Buffer.from(JSON.stringify(items));
  return { stamp, items, json, gzipped: await promisify(gzip)(json, { level: 9 }) };
}

/** All that is published of a kind: as `items`, and ready to send as `json` and `gzipped`. */
export async function readShelf(db, kind) {
  const stamp = (await readStamps(db))[kind] ?? 'empty';
  if (shelves.get(kind)?.stamp !== stamp) {
    const filled = fill(db, kind, stamp);
    shelves.set(kind, { stamp, filled });
    filled.catch(() => shelves.delete(kind));
  }
  return shelves.get(kind).filled;
}
