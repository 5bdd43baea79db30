import * as Notifications from 'expo-notifications';

type PushPermission = `${Notifications.PermissionStatus}` | 'unsupported';

export const pushPermission = async (): Promise<PushPermission> =>
  (await Notifications.getPermissionsAsync()).status;

export async function askForPush() {
  // Android shows its prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync('default', {
    name: 'Leases, rent and messages',
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.requestPermissionsAsync();
}

/** Null unless the user has allowed notifications. */
export const pushToken = async () =>
  (await pushPermission()) === 'granted' ? (await Notifications.getExpoPushTokenAsync()).data : null;

interface PushListener {
  /** A push came while the app was in front. */
  onArrival: (path: unknown) => { show: boolean };
  onTap: (path: unknown) => void;
}

/** Also reports the tap that started the app. Returns a function that stops listening. */
export function listenForPush({ onArrival, onTap }: PushListener) {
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

  function open(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    onTap(response.notification.request.content.data?.path);
  }

  open(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}

/** Takes one account's pushes off this device, even when the server cannot be told. */
export async function stopPush() {
  await Notifications.dismissAllNotificationsAsync();
  await Notifications.unregisterForNotificationsAsync();
}
