import * as z from 'zod';
import { createHttp } from '../api/client.js';
import { openRecords } from '../store/records.js';
import { openSharedCache } from '../store/sharedCache.js';
import { openStoredStore } from '../store/storedStore.js';
import { WRITE_KINDS } from './outbox/kinds.js';
import { openOutbox } from './outbox/outbox.js';
import { createRealtime } from './realtime.js';

export const GUEST = 'guest';

export const areaOf = (storage, accountId) => storage.area(`account:${accountId}`);

/**
 * Everything on the phone that belongs to one account, or to the guest. Nothing in it is shared with the next
 * account: it can only ever use its own token, and once closed it stores nothing.
 */
export async function openAccount(id, defaults, { services, storage, device, queryClient, onReach, reportFault }) {
  const isGuest = id === GUEST;
  const area = areaOf(storage, id);
  const cacheArea = storage.area(`cache:shared:${id}`);
  let closed = false;

  function getToken() {
    const { session } = device.getState();
    return !closed && session?.userId === id ? session.token : null;
  }

  function onSignedOut(refusedToken) {
    if (!refusedToken || refusedToken !== getToken()) return;
    device.save({ session: { userId: id, token: null } }).catch(reportFault);
    realtime.wake();
  }

  const http = createHttp(services, { getToken, onSignedOut, onReach });
  const realtime = createRealtime(services, { getToken, onSignedOut });
  const settle = async ({ kind, payload }) => closed || WRITE_KINDS[kind].settle?.(payload, account);
  const { installId } = device.getState();
  const outbox = await openOutbox({ area, http, services, installId, canSend: getToken, settle, reportFault });
  const [records, drafts, cache] = await Promise.all([
    openRecords({ area, outbox, http, isGuest, defaults }),
    openStoredStore(area, 'drafts', z.looseObject({}), {}),
    openSharedCache({ accountId: id, area: cacheArea, queryClient }),
  ]);

  async function sync() {
    outbox.flush();
    if (getToken()) await records.pull();
  }

  realtime.on('connect', () => sync().catch(reportFault));
  realtime.on('me:changed', ({ revision }) => {
    // The end of a write of our own pulls anyway.
    const isWriting = outbox.getState().entries.some(({ kind, state }) => kind === 'changes' && state === 'sending');
    if (!isWriting && revision !== records.getState().revision) records.pull().catch(reportFault);
  });

  function close() {
    closed = true;
    realtime.sleep();
    for (const part of [outbox, cache, area, cacheArea]) part.close();
  }

  const account = {
    id,
    isGuest,
    http,
    realtime,
    outbox,
    records,
    drafts,
    cache,
    getToken,
    sync,
    close,

    /** Closes it and wipes what the server also has. What she has not sent stays until she signs in again. */
    async putAside() {
      close();
      await Promise.all([cacheArea.erase(), isGuest || area.remove('snapshot')]);
    },

    async erase() {
      close();
      await outbox.forget(outbox.getState().entries);
      const draftPhotoKeys = Object.values(drafts.getState()).flatMap((draft) => draft?.photoKeys ?? []);
      for (const photoKey of draftPhotoKeys) await services.photoStore.removePhoto(photoKey).catch(reportFault);
      await Promise.all([cacheArea.erase(), area.erase()]);
    },
  };
  return account;
}
