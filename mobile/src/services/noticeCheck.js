import { applyChanges } from '@botam/domain';
import { createHttp } from '../api/client.js';
import { putPushToken } from '../api/notices.js';
import { openDevice } from '../store/device.js';
import { readSnapshot } from '../store/records.js';
import { createStorage } from '../store/storage.js';
import { areaOf } from './account.js';
import { deliverNotices } from './noticeDelivery.js';
import { entryFiles } from './outbox/entryFiles.js';

/** Returns the stored records with their unsent changes applied, or null when no snapshot is stored. */
async function readRecords(area) {
  const snapshot = await readSnapshot(area);
  if (!snapshot) return null;
  const changes = (await entryFiles(area).readAll())
    .filter(({ kind, state }) => kind === 'changes' && state !== 'failed')
    .flatMap(({ payload }) => payload.changes);
  return applyChanges(snapshot, changes);
}

/**
 * Delivers the stored session's notices without opening the core. It only reads storage and opens no outbox or socket,
 * so it is safe to run in the same JavaScript runtime as the app.
 */
export async function runNoticeCheck(services, platform) {
  const storage = createStorage(services.storage, services.crashReports.record);
  const readDevice = async () => (await openDevice(storage, services.newId)).getState();
  const { installId, session } = await readDevice();
  if (!session?.token) return;

  const http = createHttp(services, { getToken: () => session.token, onReach: () => {} });
  const delivery = {
    http,
    services,
    installId,
    async getRecords() {
      const isSignedIn = (await readDevice()).session?.token === session.token;
      return isSignedIn ? readRecords(areaOf(storage, session.userId)) : null;
    },
  };

  try {
    await deliverNotices(delivery);
  } catch (error) {
    // The install is unregistered only if the app was closed, or lost its signal, right after sign-in.
    if (error.code !== 'not_found') throw error;
    await putPushToken(http, installId, platform);
    await deliverNotices(delivery);
  }
}
