import { definePushService } from '@botam/mobile/src/services/interfaces.js';
import { createStore } from 'zustand/vanilla';

const PERMISSION = 'botam-dev:push-permission';

/**
 * A PushService that stays within the page. Asked for the permission, it gives `answer`, and keeps that in `memory`.
 * Its `tray` holds what is `scheduled` and what is `showing`; `deliverDue` and `tap` play the phone's part.
 */
export function createLocalPush({ clock, memory, answer = 'granted' }) {
  const tray = createStore(() => ({ scheduled: [], showing: [] }));
  const listeners = new Set();
  let permission = memory?.getItem(PERMISSION) ?? 'undetermined';

  function setPermission(value) {
    permission = value;
    memory?.setItem(PERMISSION, value);
  }

  const without = (list, id) => tray.getState()[list].filter((notification) => notification.id !== id);
  const dismiss = (id) => tray.setState({ showing: without('showing', id) });

  function deliverDue() {
    for (const due of tray.getState().scheduled.filter(({ at }) => !(at > clock.now()))) {
      tray.setState({ scheduled: without('scheduled', due.id), showing: [...without('showing', due.id), due] });
    }
  }

  return definePushService({
    permission: async () => permission,
    async register() {
      if (permission === 'undetermined') setPermission(answer);
      return permission;
    },
    async scheduleLocal(notification) {
      if (permission !== 'granted') return;
      tray.setState({ scheduled: [...without('scheduled', notification.id), notification] });
      deliverDue();
    },
    async scheduledIds() {
      deliverDue();
      return tray.getState().scheduled.map(({ id }) => id);
    },
    cancelLocal: async (id) => tray.setState({ scheduled: without('scheduled', id) }),
    dismissAll: async () => tray.setState({ showing: [] }),
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openSettings() {
      setPermission('granted');
      // Simulates the return from the settings app, which makes AppState report 'active'.
      globalThis.document?.dispatchEvent(new Event('visibilitychange'));
    },

    tray,
    deliverDue,
    dismiss,
    tap({ id, link }) {
      dismiss(id);
      for (const listener of listeners) listener({ link });
    },
  });
}
