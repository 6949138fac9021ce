import { addDays, instantInAlmaty } from '@botam/domain';

/** The day on which every test begins, whatever the real one is. A Thursday. */
export const TODAY = '2027-01-07';

export const inDays = (days) => addDays(TODAY, days);

/** Starts at noon of TODAY in Almaty, and runs at the real pace. */
export function createTestClock() {
  const clock = {
    offset: instantInAlmaty(TODAY, '12:00') - Date.now(),
    now: () => new Date(Date.now() + clock.offset),
    advance(ms) {
      clock.offset += ms;
    },
    set: (instant) => clock.advance(instant - clock.now()),
  };
  return clock;
}
