import {
  applyChanges,
  changesSchema,
  COLLECTIONS,
  emptySnapshot,
  growingCollections,
  LANGUAGES,
  MAX_CHANGES_PER_WRITE,
  Refusal,
  THEMES,
} from '@botam/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { fetchSnapshot } from '../api/me.js';
import { inTurn, oneAtATime } from '../services/turns.js';

const recordsById = z.record(z.string(), z.looseObject({ id: z.string() })).default({});

const snapshotSchema = z.object({
  revision: z.int(),
  profile: z.looseObject({ language: z.enum(LANGUAGES), theme: z.enum(THEMES) }),
  ...Object.fromEntries(Object.keys(COLLECTIONS).map((name) => [name, recordsById])),
});

export const readSnapshot = (area) => area.read('snapshot', snapshotSchema);

function inWrites(changes) {
  const writes = [];
  for (let start = 0; start < changes.length; start += MAX_CHANGES_PER_WRITE) {
    writes.push(changesSchema.parse({ changes: changes.slice(start, start + MAX_CHANGES_PER_WRITE) }));
  }
  return writes;
}

/**
 * A store of all that is hers: the server's last snapshot with her unsent writes on top. A guest has no server
 * side, so her changes fold straight into the snapshot.
 */
export async function openRecords({ area, outbox, http, isGuest, defaults }) {
  let snapshot = (await readSnapshot(area)) ?? emptySnapshot(defaults);
  const turn = inTurn();

  const herWrites = () => outbox.getState().entries.filter(({ kind }) => kind === 'changes');
  const unsentChanges = () => herWrites().flatMap(({ state, payload }) => (state === 'failed' ? [] : payload.changes));

  const store = createStore(() => applyChanges(snapshot, unsentChanges()));
  // What has not changed keeps its identity, so that a sync redraws nothing.
  const show = () => store.setState((shown) => replaceEqualDeep(shown, applyChanges(snapshot, unsentChanges())), true);
  outbox.subscribe(show);

  async function adopt(next) {
    await area.write('snapshot', next);
    snapshot = next;
    await outbox.forget(herWrites().filter(({ state, revision }) => state === 'sent' && revision <= next.revision));
    show();
  }

  async function change(changes) {
    const writes = inWrites(changes);
    const checked = writes.flatMap((write) => write.changes);
    const next = applyChanges(store.getState(), checked);
    if (growingCollections(checked).some((name) => Object.keys(next[name]).length > COLLECTIONS[name].max)) {
      throw new Refusal('too_many_records');
    }

    if (isGuest) await adopt(next);
    else for (const write of writes) await outbox.add('changes', write);
  }

  return Object.assign(store, {
    adopt,
    /** Settles once the changes are on disk and showing. */
    change: (changes) => turn(() => change(changes)),
    pull: oneAtATime(async () => adopt(await fetchSnapshot(http))),
  });
}
