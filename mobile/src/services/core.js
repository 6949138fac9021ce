import { Refusal, selectReminderRecords } from '@botam/domain';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createHttp } from '../api/client.js';
import { openDevice } from '../store/device.js';
import { openLibrary } from '../store/library.js';
import { createQueryClient } from '../store/sharedCache.js';
import { createStorage } from '../store/storage.js';
import { createToday } from '../store/today.js';
import { createReminders } from './reminders.js';
import { openSession } from './session.js';

const RETRY_OFFLINE_MS = 10_000;

/**
 * The app without its screens, opened from the phone's storage alone. It makes no request until `wake`, and uses
 * nothing of React Native, so that tests can drive it in Node. `services` is described in interfaces.js.
 */
export async function openCore(services) {
  /** A Refusal is an expected outcome. Anything else is a fault of ours or of the phone. */
  const reportFault = (error) => error instanceof Refusal || services.crashReports.record(error);

  const connection = createStore(() => ({ online: true }));
  const onReach = (online) => connection.setState({ online });
  const http = createHttp(services, { onReach });
  const storage = createStorage(services.storage, reportFault);
  const queryClient = createQueryClient();

  const device = await openDevice(storage, services.newId);
  const session = await openSession({ services, storage, device, http, queryClient, onReach, reportFault });
  const library = await openLibrary({ storage, http });
  const account = () => session.getState().account;
  const today = createToday(services.clock);
  const reminders = createReminders({ services, session, device, library });

  /** Sends what waits and fetches what is new. Gives whether all of it worked. */
  async function sync() {
    const outcomes = await Promise.allSettled([library.sync(), account().sync(), session.revokeLeftSessions()]);
    const failures = outcomes.filter(({ status }) => status === 'rejected');
    for (const { reason } of failures) reportFault(reason);
    return failures.length === 0;
  }

  const catchUp = () => Promise.all([sync(), account().cache.refresh()]);
  const replan = () => reminders.reconcile().catch(reportFault);

  function reconnect() {
    account().realtime.wake();
    catchUp();
  }

  function handleRecordsChange(records, previousRecords) {
    if (!shallow(selectReminderRecords(records), selectReminderRecords(previousRecords))) replan();
  }

  account().records.subscribe(handleRecordsChange);
  session.subscribe(() => {
    account().records.subscribe(handleRecordsChange);
    replan();
    reconnect();
  });
  for (const store of [device, library.shelves, today]) store.subscribe(replan);

  // Whatever a failed request left undone is made up for at the next tick, even if a later one has got through.
  let missedSomething = false;
  connection.subscribe(({ online }) => (missedSomething ||= !online));
  let stopWatching;

  function sleep() {
    stopWatching?.();
    stopWatching = null;
    today.stop();
    account().realtime.sleep();
  }

  function wake() {
    sleep();
    const unsubscribe = services.network.onChange((connected) => (connected ? reconnect() : onReach(false)));
    const ticker = setInterval(() => {
      if (missedSomething) catchUp();
      missedSomething = false;
    }, RETRY_OFFLINE_MS);
    stopWatching = () => {
      unsubscribe();
      clearInterval(ticker);
    };
    today.refresh();
    reconnect();
  }

  function close() {
    sleep();
    account().close();
  }

  const stores = { connection, device, session, library, today, reminders };
  return { ...stores, services, http, queryClient, reportFault, sync, wake, sleep, close };
}
