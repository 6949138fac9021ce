import { putPushToken } from '../api/notices.js';
import { NOTICES_KEY } from '../store/noticeCache.js';
import { deliverNotices } from './noticeDelivery.js';
import { oneAtATime } from './turns.js';

/**
 * Delivers and refetches the notices of `account` while the app runs: at once, on each socket connection, and on each
 * 'notices:changed' event. Returns a function that stops watching.
 */
export function watchNotices({ services, device, queryClient, reportFault }, account, platform) {
  const { http } = account;
  const { installId } = device.getState();
  const getRecords = () => (account.getToken() ? account.records.getState() : null);
  let registeredSessionToken = null;

  /** The server binds an install to one session, and `account` gets a new session when an expired one is replaced. */
  async function registerInstall() {
    const sessionToken = account.getToken();
    if (sessionToken === registeredSessionToken) return;
    await putPushToken(http, installId, platform);
    registeredSessionToken = sessionToken;
  }

  const deliverSerially = oneAtATime(async () => {
    await registerInstall();
    await deliverNotices({ http, services, installId, getRecords });
  });

  function startDelivery() {
    if (account.getToken()) deliverSerially().catch(reportFault);
  }

  async function handleChange() {
    startDelivery();
    // Invalidation alone would reuse an initial fetch that is in flight, whose reply may predate the change.
    await queryClient.cancelQueries({ queryKey: [account.id, ...NOTICES_KEY] });
    await account.cache.refresh(NOTICES_KEY);
  }

  startDelivery();
  const subscriptions = ['connect', 'notices:changed'].map((event) => account.realtime.on(event, handleChange));
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
