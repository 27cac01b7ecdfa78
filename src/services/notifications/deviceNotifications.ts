import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationAdapter, NotificationPermission } from './notificationAdapters';

const CHANNEL_ID = 'messages';

/** Android reports the status `denied` before the first prompt, so `canAskAgain` decides. */
function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android 13 shows the permission prompt only after a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Messages',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** Each notification's identifier is the id of its thread's child. */
export function createNotificationAdapter(): NotificationAdapter {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    async show({ childId, title, body }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: childId,
        content: { title, body, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    dismiss: Notifications.dismissNotificationAsync,
    dismissAll: Notifications.dismissAllNotificationsAsync,

    subscribeToTaps(listener) {
      function deliverTap({ notification: { request, date } }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener({ id: `${request.identifier}/${date}`, childId: request.identifier });
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        deliverTap(launchResponse);
      }
      return () => subscription.remove();
    },
  };
}
