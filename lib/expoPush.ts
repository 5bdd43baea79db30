import * as Notifications from 'expo-notifications';
import type { DevicePush } from './push';

export const expoPush: DevicePush = {
  getPermission: async () => (await Notifications.getPermissionsAsync()).status,

  async requestPermission() {
    // Android shows the permission prompt only after a channel exists.
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Leases, rent and messages',
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.requestPermissionsAsync();
  },

  getToken: async () => (await Notifications.getExpoPushTokenAsync()).data,

  subscribe({ onArrival, onTap }) {
    Notifications.setNotificationHandler({
      handleNotification({ request }) {
        const { show } = onArrival(request.content.data?.path);
        return Promise.resolve({
          shouldShowBanner: show,
          shouldShowList: show,
          shouldPlaySound: false,
          shouldSetBadge: false,
        });
      },
    });

    function handleResponse(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data?.path);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  async unregisterDevice() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
};
