import { Platform } from 'react-native';
import { push } from '../platform/notifications.js';
import { notificationModules } from './support/notificationModules.js';
import { waitUntil } from './support/waitUntil.js';

// Only the native modules are replaced, so the library's JavaScript runs as it does on a phone.
jest.mock('expo-modules-core', () => {
  const actual = jest.requireActual('expo-modules-core');
  const mocks = require('./support/notificationModules.js').notificationModules;
  return {
    ...actual,
    requireNativeModule: (name) => mocks[name] ?? actual.requireNativeModule(name),
  };
});

const {
  ExpoNotificationChannelManager: channels,
  ExpoNotificationPermissionsModule: permissions,
  ExpoNotificationPresenter: presenter,
  ExpoNotificationScheduler: scheduler,
  ExpoNotificationsEmitter: emitter,
  ExpoNotificationsHandlerModule: handler,
} = notificationModules;

const AT = new Date('2027-03-06T05:00:00Z');
const NOTIFICATION = { id: 'vaccine:visit:2027-03-06', title: 'Title', body: 'Body', link: 'vaccinations' };
const CONTENT = { title: 'Title', body: 'Body', data: { link: 'vaccinations' } };

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };

// The responses of NotificationPermissionsModule.kt and ExpoNotificationsPermissionsRequester.swift.
const PERMISSION_CASES = Platform.select({
  android: [
    ['enabled notifications', 'granted', GRANTED],
    ['Android 12 with notifications disabled', 'denied', DENIED],
    ['Android 13 before the prompt or after one refusal', 'undetermined', { ...DENIED, canAskAgain: true }],
    ['Android 13 with the permission held but notifications disabled', 'denied', { ...GRANTED, status: 'denied' }],
  ],
  ios: [
    ['notDetermined', 'undetermined', { ...UNDETERMINED, ios: { status: 0 } }],
    ['denied', 'denied', { ...DENIED, ios: { status: 1 } }],
    ['authorized', 'granted', { ...GRANTED, ios: { status: 2 } }],
    ['provisional', 'granted', { ...UNDETERMINED, ios: { status: 3 } }],
  ],
});

// Android serializes the data to a string.
const TAPPED_CONTENT = Platform.select({ ios: CONTENT, android: { dataString: JSON.stringify(CONTENT.data) } });
const TAP_RESPONSE = { notification: { request: { identifier: NOTIFICATION.id, content: TAPPED_CONTENT } } };

beforeEach(() => jest.clearAllMocks());

describe('permission', () => {
  test.each(PERMISSION_CASES)('maps %s to "%s"', async (description, expectedPermission, response) => {
    permissions.getPermissionsAsync.mockResolvedValueOnce(response);

    expect(await push.permission()).toBe(expectedPermission);
  });

  test('register returns the answer to the prompt', async () => {
    permissions.requestPermissionsAsync.mockResolvedValueOnce(DENIED);

    expect(await push.register()).toBe('denied');
  });
});

describe('scheduling', () => {
  test('passes a date trigger in milliseconds', async () => {
    await push.scheduleLocal({ ...NOTIFICATION, at: AT });

    const expectedTrigger = { type: 'date', timestamp: AT.getTime(), channelId: 'reminders' };
    expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(NOTIFICATION.id, CONTENT, expectedTrigger);
  });

  test('passes an immediate trigger when `at` is omitted', async () => {
    await push.scheduleLocal(NOTIFICATION);

    const expectedTrigger = Platform.OS === 'ios' ? null : { type: 'channel', channelId: 'reminders' };
    expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(NOTIFICATION.id, CONTENT, expectedTrigger);
  });

  test('lists the identifiers of pending requests', async () => {
    scheduler.getAllScheduledNotificationsAsync.mockResolvedValueOnce([TAP_RESPONSE.notification.request]);

    expect(await push.scheduledIds()).toEqual([NOTIFICATION.id]);
  });

  test('cancels by identifier', async () => {
    await push.cancelLocal(NOTIFICATION.id);

    expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith(NOTIFICATION.id);
  });

  test('dismisses delivered notifications', async () => {
    await push.dismissAll();

    expect(presenter.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  test('presents a notification that arrives in the foreground, without sound', async () => {
    handler.emit('onHandleNotification', { id: NOTIFICATION.id, notification: TAP_RESPONSE.notification });

    const expectedBehavior = expect.objectContaining({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
    });
    await waitUntil(() =>
      expect(handler.handleNotificationAsync).toHaveBeenCalledWith(NOTIFICATION.id, expectedBehavior),
    );
  });
});

describe('taps', () => {
  const listener = jest.fn();

  test('delivers and clears the tap that launched the app', () => {
    emitter.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

    const unsubscribe = push.onMessage(listener);
    unsubscribe();

    expect(listener.mock.calls).toEqual([[{ link: 'vaccinations' }]]);
    expect(emitter.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('delivers taps on a running app until unsubscribed', () => {
    const unsubscribe = push.onMessage(listener);

    emitter.emit('onDidReceiveNotificationResponse', TAP_RESPONSE);
    unsubscribe();
    emitter.emit('onDidReceiveNotificationResponse', TAP_RESPONSE);

    expect(listener.mock.calls).toEqual([[{ link: 'vaccinations' }]]);
  });
});

if (Platform.OS === 'android') {
  describe('the Android channel', () => {
    const IMPORTANCE = { none: 2, default: 5 };
    const getCallOrder = (mockFunction) => mockFunction.mock.invocationCallOrder[0];

    test('is created before the permission prompt', async () => {
      permissions.requestPermissionsAsync.mockResolvedValueOnce(GRANTED);

      await push.register();

      expect(getCallOrder(channels.setNotificationChannelAsync)).toBeLessThan(
        getCallOrder(permissions.requestPermissionsAsync),
      );
    });

    test('is created when scheduling, because Android 12 never prompts', async () => {
      await push.scheduleLocal(NOTIFICATION);

      expect(channels.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
        name: 'Ботам',
        importance: IMPORTANCE.default,
      });
    });

    test('makes the permission "denied" when the user has blocked it', async () => {
      permissions.getPermissionsAsync.mockResolvedValueOnce(GRANTED);
      channels.getNotificationChannelAsync.mockResolvedValueOnce({ id: 'reminders', importance: IMPORTANCE.none });

      expect(await push.permission()).toBe('denied');
    });
  });
}
