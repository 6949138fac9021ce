import { CONTENT_KINDS } from '@botam/domain';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { fetchShelf, fetchStamps } from '../api/library.js';
import { oneAtATime } from '../services/turns.js';

const KINDS = Object.keys(CONTENT_KINDS);

const shelfSchema = z.object({ stamp: z.string(), items: z.array(z.looseObject({ id: z.string() })) });
const indexSchema = z.object({ etag: z.string().optional(), stamps: z.record(z.string(), z.string()) });

/** All that editors have published, in both languages: `{ cards: [...], recipes: [...], … }`. */
export async function openLibrary({ storage, http }) {
  const area = storage.area('cache:library');
  const stored = await Promise.all(KINDS.map((kind) => area.read(kind, shelfSchema)));
  const byKind = (valueOf) => Object.fromEntries(KINDS.map((kind, position) => [kind, valueOf(stored[position])]));

  const shelves = createStore(() => byKind((shelf) => shelf?.items ?? []));
  const status = createStore(() => ({ syncing: true }));
  const stamps = byKind((shelf) => shelf?.stamp);
  let index = await area.read('index', indexSchema);

  async function refill(kind, stamp) {
    const items = await fetchShelf(http, kind);
    stamps[kind] = stamp;
    shelves.setState({ [kind]: items });
    await area.write(kind, { stamp, items });
  }

  const sync = oneAtATime(async () => {
    status.setState({ syncing: true });
    try {
      const changed = await fetchStamps(http, index?.etag);
      if (changed) await area.write('index', (index = changed));
      // One after another and cards first: on a weak signal, her week should not wait for the recipes.
      for (const kind of KINDS) {
        if (index.stamps[kind] && index.stamps[kind] !== stamps[kind]) await refill(kind, index.stamps[kind]);
      }
    } finally {
      status.setState({ syncing: false });
    }
  });

  return { shelves, status, sync };
}
