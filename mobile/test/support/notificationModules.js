import { EventEmitter } from 'node:events';

function createNativeModule(name, methodNames) {
  const events = new EventEmitter();
  return {
    // expo-modules-core treats a module with this property as its own event emitter.
    __expo_module_name__: name,
    ...Object.fromEntries(methodNames.map((methodName) => [methodName, jest.fn()])),
    emit: (event, payload) => events.emit(event, payload),
    addListener(event, listener) {
      events.on(event, listener);
      return { remove: () => events.off(event, listener) };
    },
  };
}

const METHODS_BY_MODULE = {
  ExpoNotificationChannelGroupManager: [],
  ExpoNotificationChannelManager: ['getNotificationChannelAsync', 'setNotificationChannelAsync'],
  ExpoNotificationPermissionsModule: ['getPermissionsAsync', 'requestPermissionsAsync'],
  ExpoNotificationPresenter: ['dismissAllNotificationsAsync'],
  ExpoNotificationScheduler: [
    'scheduleNotificationAsync',
    'getAllScheduledNotificationsAsync',
    'cancelScheduledNotificationAsync',
  ],
  ExpoNotificationsEmitter: ['getLastNotificationResponse', 'clearLastNotificationResponse'],
  ExpoNotificationsHandlerModule: ['handleNotificationAsync'],
};

/** Mocks of expo-notifications' native modules, under the names that its Kotlin and Swift sources register. */
export const notificationModules = Object.fromEntries(
  Object.entries(METHODS_BY_MODULE).map(([name, methodNames]) => [name, createNativeModule(name, methodNames)]),
);
