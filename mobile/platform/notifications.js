import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { definePushService } from '../src/services/interfaces.js';

const { AndroidImportance, IosAuthorizationStatus, SchedulableTriggerInputTypes } = Notifications;

const CHANNEL_ID = 'reminders';

// Without a handler, a notification that arrives while the app is open is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name: 'Ботам', importance: AndroidImportance.DEFAULT });
}

async function isChannelBlocked() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

/**
 * Neither `status` nor `granted` is enough alone. Android 13+ reports `status: 'denied'` before the first prompt, and
 * its `granted` ignores whether notifications are enabled. iOS reports provisional delivery as 'undetermined'.
 */
async function resolvePermission({ status, granted, canAskAgain, ios }) {
  if (ios?.status === IosAuthorizationStatus.PROVISIONAL) return 'granted';
  if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** A trigger with only `channelId` fires immediately. The library converts it to null on iOS. */
function createTrigger(date) {
  if (!date) return { channelId: CHANNEL_ID };
  return { channelId: CHANNEL_ID, type: SchedulableTriggerInputTypes.DATE, date };
}

export const push = definePushService({
  permission: async () => resolvePermission(await Notifications.getPermissionsAsync()),

  async register() {
    // Android 13 shows the prompt only once a channel exists.
    await createChannel();
    return resolvePermission(await Notifications.requestPermissionsAsync());
  },

  async scheduleLocal({ id, title, body, link, at }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { link } },
      trigger: createTrigger(at),
    });
  },

  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  cancelLocal: Notifications.cancelScheduledNotificationAsync,
  dismissAll: Notifications.dismissAllNotificationsAsync,

  onMessage(listener) {
    function handleResponse(response) {
      // The native module keeps the last response, which the next subscriber would otherwise receive again.
      Notifications.clearLastNotificationResponse();
      listener({ link: response.notification.request.content.data.link });
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    // A tap that launched the app was emitted before JavaScript could subscribe.
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),
});
