import { planReminders } from '@botam/domain';
import { createStore } from 'zustand/vanilla';
import { oneAtATime } from './turns.js';

/** Keeps the phone's schedule equal to the plan. A store of `{ permission }`, as the PushService last gave it. */
export function createReminders({ services: { push, clock }, session, device, library, i18n }) {
  const store = createStore(() => ({ permission: null }));
  // Android can lose its alarms and still list them, so each run of the app sets every reminder once itself.
  const setInThisRun = new Map();

  function wanted() {
    const records = session.getState().account.records.getState();
    const t = i18n.getFixedT(records.profile.language);
    const { awaitedDueDate } = device.getState();
    return planReminders({ records, library: library.shelves.getState(), awaitedDueDate, now: clock.now() }).map(
      ({ id, kind, at, link }) => ({
        id,
        at,
        link,
        title: t(`reminders.${kind}.title`),
        body: t(`reminders.${kind}.body`),
      }),
    );
  }

  const reconcile = oneAtATime(async () => {
    const permission = await push.permission();
    store.setState({ permission });
    const plan = permission === 'granted' ? wanted() : [];
    const scheduled = await push.scheduledIds();

    for (const id of scheduled) {
      if (!plan.some((reminder) => reminder.id === id)) await push.cancelLocal(id);
    }
    for (const reminder of plan) {
      if (scheduled.includes(reminder.id) && setInThisRun.get(reminder.id) === reminder.body) continue;
      await push.scheduleLocal(reminder);
      setInThisRun.set(reminder.id, reminder.body);
    }
  });

  return Object.assign(store, {
    reconcile,
    /** Shows the phone's question, if it may still be asked. Gives the permission. */
    async askPermission() {
      const permission = await push.register();
      await reconcile();
      return permission;
    },
  });
}
