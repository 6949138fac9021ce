import { act } from '@testing-library/react-native';

// Jest has no idle periods. Callbacks wait for `runIdleCallbacks`, so most tests mount only the tabs that they visit.
const callbacks = new Set();

globalThis.requestIdleCallback = (callback) => {
  callbacks.add(callback);
  return callback;
};
globalThis.cancelIdleCallback = (callback) => callbacks.delete(callback);

/** Runs the pending callbacks, and those that they request in turn. */
export async function runIdleCallbacks() {
  for (const callback of callbacks) {
    callbacks.delete(callback);
    await act(async () => callback());
  }
}
