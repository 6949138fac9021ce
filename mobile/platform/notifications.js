import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { definePushService } from '../src/services/interfaces.js';

const CHANNEL = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Android 13 asks for the permission only once a channel exists. On iOS this does nothing.
const ensureChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Ботам',
    importance: Notifications.AndroidImportance.DEFAULT,
  });

const toPermission = ({ granted, canAskAgain }) => (granted && 'granted') || (canAskAgain ? 'undetermined' : 'denied');

export const push = definePushService({
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async register() {
    await ensureChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async scheduleLocal({ id, title, body, link, at }) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { link } },
      trigger: { channelId: CHANNEL, ...(at && { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at }) },
    });
  },

  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  cancelLocal: Notifications.cancelScheduledNotificationAsync,
  dismissAll: Notifications.dismissAllNotificationsAsync,

  onMessage(listener) {
    function follow(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener({ link: response.notification.request.content.data.link });
    }
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),
});
