import NetInfo from '@react-native-community/netinfo';
import { recordError } from '@react-native-firebase/crashlytics';
import * as Location from 'expo-location';
import { crashReports } from '../platform/crashlytics.js';
import { location } from '../platform/location.js';
import { createNetwork } from '../platform/network.js';
import { waitUntil } from './support/waitUntil.js';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [{}] }));
jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: () => ({}), recordError: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ status: 'denied', canAskAgain: true }),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 43.2, longitude: 76.9 } })),
}));

test("a crash report has the error's type and stack but not its message", async () => {
  crashReports.record(new TypeError('aigerim@botam.test'));

  await waitUntil(() => expect(recordError).toHaveBeenCalled());
  const [, { message, stack }] = recordError.mock.lastCall;
  expect(message).toBe('TypeError');
  expect(stack).toMatch(/^TypeError: TypeError\n +at /);
  expect(stack).not.toContain('aigerim');
});

describe('the location adapter', () => {
  test('returns the current position', async () => {
    expect(await location.current()).toEqual({ lat: 43.2, lng: 76.9 });
  });

  function loadFreshAdapter() {
    let adapter;
    jest.isolateModules(() => {
      adapter = jest.requireActual('../platform/location.js').location;
    });
    return adapter;
  }

  test('reports an expired one-time grant as undetermined', async () => {
    expect(await loadFreshAdapter().permission()).toBe('undetermined');
  });

  test('reports a denial once this process has asked', async () => {
    const adapter = loadFreshAdapter();

    await adapter.current();

    expect(await adapter.permission()).toBe('denied');
  });

  test('refuses with location_denied without the permission', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });

    await expect(location.current()).rejects.toMatchObject({ code: 'location_denied' });
  });

  test('refuses with location_unavailable when location services are off', async () => {
    Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location services are disabled'));

    await expect(location.current()).rejects.toMatchObject({ code: 'location_unavailable' });
  });
});

test('the network adapter reports only changes of connection type', () => {
  const listener = jest.fn();
  createNetwork('https://api.botam.test').onChange(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  for (const type of ['wifi', 'wifi', 'cellular', 'none', 'wifi']) emitState({ type, isConnected: type !== 'none' });

  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});
