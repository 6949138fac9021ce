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
import { shallow } from 'zustand/vanilla/shallow';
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

function assertWithinLimits(records, changes) {
  const names = growingCollections(changes);
  if (names.length === 0) return;
  const next = applyChanges(records, changes);
  if (names.some((name) => Object.keys(next[name]).length > COLLECTIONS[name].max)) {
    throw new Refusal('too_many_records');
  }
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

  let applied = { snapshot, changes: unsentChanges() };
  const store = createStore(() => applyChanges(snapshot, applied.changes));

  function updateStore() {
    const changes = unsentChanges();
    // An entry that only moves between 'waiting', 'sending' and 'sent' changes no record.
    if (snapshot === applied.snapshot && shallow(changes, applied.changes)) return;
    applied = { snapshot, changes };
    // Unchanged records keep their identity, so that a sync re-renders nothing.
    store.setState((records) => replaceEqualDeep(records, applyChanges(snapshot, changes)), true);
  }
  outbox.subscribe(updateStore);

  async function adopt(next) {
    await area.write('snapshot', next);
    snapshot = next;
    await outbox.forget(herWrites().filter(({ state, revision }) => state === 'sent' && revision <= next.revision));
    updateStore();
  }

  async function change(changes) {
    const writes = inWrites(changes);
    const checked = writes.flatMap((write) => write.changes);
    assertWithinLimits(store.getState(), checked);

    if (isGuest) await adopt(applyChanges(store.getState(), checked));
    else for (const write of writes) await outbox.add('changes', write);
  }

  return Object.assign(store, {
    adopt,
    /** Settles once the changes are on disk and showing. */
    change: (changes) => turn(() => change(changes)),
    pull: oneAtATime(async () => adopt(await fetchSnapshot(http))),
  });
}
