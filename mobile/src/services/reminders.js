import { instantInAlmaty, planReminders, stageOf, todayInAlmaty } from '@botam/domain';
import { createStore } from 'zustand/vanilla';
import { getTranslator } from '../i18n/getTranslator.js';
import { oneAtATime } from './turns.js';

/** Waits for all of `promises`, then rethrows the first rejection. */
async function settleAll(promises) {
  const failure = (await Promise.allSettled(promises)).find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

/** Keeps the OS schedule equal to the plan. Returns a store of `{ permission }`, which is null until first read. */
export function createReminders({ services: { push, clock }, session, device, library }) {
  const store = createStore(() => ({ permission: null }));
  // Android lists scheduled notifications from a file, even after a force stop has cleared their alarms. This map
  // starts empty, so every process schedules each notification once.
  const contentById = new Map();
  let previousStageKind = null;
  let hasAskedPermission = false;

  const getRecords = () => session.getState().account.records.getState();

  // Plans from midnight: Android can deliver an inexact alarm late, and it must not be cancelled in the meantime.
  function planNotifications() {
    const records = getRecords();
    const t = getTranslator(records.profile.language);
    const reminders = planReminders({
      records,
      library: library.shelves.getState(),
      awaitedDueDate: device.getState().awaitedDueDate,
      now: instantInAlmaty(todayInAlmaty(clock.now())),
    });
    return reminders.map(({ kind, ...reminder }) => ({
      ...reminder,
      title: t(`reminders.${kind}.title`),
      body: t(`reminders.${kind}.body`),
    }));
  }

  async function scheduleNotification(notification) {
    await push.scheduleLocal(notification);
    contentById.set(notification.id, JSON.stringify(notification));
  }

  async function dismissIfStageEnded() {
    const { kind } = stageOf(getRecords(), todayInAlmaty(clock.now()));
    const hasJustEnded = kind === 'ended' && previousStageKind !== null && previousStageKind !== 'ended';
    previousStageKind = kind;
    if (hasJustEnded) await push.dismissAll();
  }

  const reconcile = oneAtATime(async () => {
    const [permission, scheduledIds] = await Promise.all([push.permission(), push.scheduledIds()]);
    store.setState({ permission });

    const planned = permission === 'granted' ? planNotifications() : [];
    const staleIds = scheduledIds.filter((id) => !planned.some((notification) => notification.id === id));
    const isScheduled = (notification) =>
      scheduledIds.includes(notification.id) && contentById.get(notification.id) === JSON.stringify(notification);

    // Cancels first, so that the number of pending notifications never passes the iOS limit.
    await settleAll([...staleIds.map((id) => push.cancelLocal(id)), dismissIfStageEnded()]);
    const missing = planned.filter((notification) => notification.at > clock.now() && !isScheduled(notification));
    await settleAll(missing.map(scheduleNotification));
  });

  /** Shows the system prompt if the OS still allows it. Returns the resulting permission. */
  async function askPermission() {
    hasAskedPermission = true;
    const permission = await push.register();
    await reconcile();
    return permission;
  }

  /** For a prompt that the user did not tap for: asks at most once per process. */
  async function askPermissionOnce() {
    if (!hasAskedPermission) await askPermission();
  }

  return Object.assign(store, { reconcile, askPermission, askPermissionOnce });
}
