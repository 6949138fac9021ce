import { addDays, instantInAlmaty, todayInAlmaty } from '@botam/domain';
import { createStore } from 'zustand/vanilla';

/** A store of `{ today }` that turns over at midnight. Timers stop while a phone sleeps, so waking calls `refresh`. */
export function createToday(clock) {
  const store = createStore(() => ({ today: todayInAlmaty(clock.now()) }));
  let midnight;

  function refresh() {
    const today = todayInAlmaty(clock.now());
    store.setState({ today });
    clearTimeout(midnight);
    midnight = setTimeout(refresh, instantInAlmaty(addDays(today, 1)) - clock.now());
  }

  return Object.assign(store, { refresh, stop: () => clearTimeout(midnight) });
}
