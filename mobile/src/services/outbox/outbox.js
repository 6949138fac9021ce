import { createStore } from 'zustand/vanilla';
import { entryFiles } from './entryFiles.js';
import { WRITE_KINDS } from './kinds.js';
import { afterSetback, hasExpired, unblocked } from './policy.js';

const MAX_IN_FLIGHT = 3;

/**
 * One account's writes on their way to the server: a store of `{ entries }`, oldest first, each 'waiting',
 * 'sending', 'sent' or 'failed'. An entry's id is its Idempotency-Key, so sending it twice does no harm.
 */
export async function openOutbox({ area, http, services, installId, canSend, settle, reportFault }) {
  const files = entryFiles(area);
  const stored = await files.readAll();
  const store = createStore(() => ({ entries: stored }));
  let lastPosition = stored.at(-1)?.position ?? 0;
  let timer;

  const now = () => services.clock.now().getTime();
  const entries = () => store.getState().entries;
  const withDependants = (id) => entries().filter((entry) => entry.id === id || entry.dependsOn === id);

  function update(id, changes) {
    store.setState({ entries: entries().map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)) });
    return entries().find((entry) => entry.id === id);
  }

  function setBack(id, outcome) {
    const entry = update(id, outcome);
    if (entry?.state === 'failed') files.write(entry).catch(reportFault);
  }

  async function forget(done) {
    if (done.length === 0) return;
    store.setState({ entries: entries().filter((entry) => !done.some(({ id }) => id === entry.id)) });
    for (const entry of done) {
      await files.remove(entry);
      await WRITE_KINDS[entry.kind].release?.(entry.payload, services);
    }
  }

  async function deliver(entry) {
    const kind = WRITE_KINDS[entry.kind];
    update(entry.id, { state: 'sending' });
    try {
      const ageMs = Math.max(0, now() - entry.createdAt);
      const { revision } = await kind.send(http.forWrite(entry.id), entry.payload, { ageMs, installId, services });
      update(entry.id, { state: 'sent', revision });
    } catch (error) {
      reportFault(error);
      return setBack(entry.id, afterSetback(entry, error, now()));
    } finally {
      advance();
    }
    await settle(entry).catch(reportFault);
    if (!kind.awaitsSnapshot) await forget([entry]);
  }

  function advance() {
    clearTimeout(timer);
    const moment = now();
    for (const { id } of entries().filter((entry) => hasExpired(entry, moment))) {
      setBack(id, { state: 'failed', error: { code: 'expired' } });
    }
    if (!canSend()) return;

    const free = unblocked(entries());
    const resting = free.filter(({ retryAt }) => retryAt > moment);
    const room = MAX_IN_FLIGHT - entries().filter(({ state }) => state === 'sending').length;
    if (resting.length > 0) timer = setTimeout(advance, Math.min(...resting.map(({ retryAt }) => retryAt)) - moment);
    for (const entry of free.filter((other) => !resting.includes(other)).slice(0, room))
      deliver(entry).catch(reportFault);
  }

  /** Lets the frame that shows a new entry go before its request is built. */
  function deferAdvance() {
    clearTimeout(timer);
    timer = setTimeout(advance);
  }

  return Object.assign(store, {
    forget,

    /** Gives the entry's id once it is on disk. */
    async add(kind, payload, { dependsOn } = {}) {
      lastPosition += 1;
      const times = { createdAt: now(), queuedAt: now() };
      const entry = {
        id: services.newId(),
        position: lastPosition,
        kind,
        payload,
        dependsOn,
        state: 'waiting',
        ...times,
      };
      await files.write(entry);
      store.setState({ entries: [...entries(), entry] });
      // Android stops timers in the background, so a write that can expire does not wait for one.
      if (WRITE_KINDS[kind].isPrivate) deferAdvance();
      else advance();
      return entry.id;
    },

    /** Gives a failed entry, and those that failed waiting for it, another day. `additions` go into its payload. */
    async retry(id, additions) {
      for (const entry of withDependants(id).filter(({ state }) => state === 'failed')) {
        const payload = { ...entry.payload, ...(entry.id === id && additions) };
        const renewed = { payload, state: 'waiting', queuedAt: now(), error: undefined, attempts: 0, retryAt: 0 };
        await files.write({ ...entry, ...renewed });
        update(entry.id, renewed);
      }
      advance();
    },

    discard: (id) => forget(withDependants(id)).then(advance),

    /** Tries everything that waits now, as when the signal is back. */
    flush() {
      store.setState({ entries: entries().map((entry) => (entry.retryAt ? { ...entry, retryAt: 0 } : entry)) });
      advance();
    },

    close: () => clearTimeout(timer),
  });
}
