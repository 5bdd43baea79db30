import type { ExpoClientOptions, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import type { PushSender } from './push';

const isDeviceGone = (answer: ExpoPushTicket | ExpoPushReceipt | undefined) =>
  answer?.status === 'error' && answer.details?.error === 'DeviceNotRegistered';

/** Expo's push service, which serves the tokens that `expo-notifications` gives on iOS and Android. */
export function expoPush(options: Partial<ExpoClientOptions> = {}): PushSender {
  // Most calls send no push, so the SDK stays out of the cold start.
  const connect = async () => new (await import('expo-server-sdk')).Expo(options);

  return {
    async send({ token, title, body, path }) {
      const expo = await connect();
      const [ticket] = await expo.sendPushNotificationsAsync([
        { to: token, title, body, data: { path }, sound: 'default', priority: 'high', channelId: 'default' },
      ]);
      if (ticket?.status === 'ok') return { status: 'accepted', ticketId: ticket.id };
      if (isDeviceGone(ticket)) return { status: 'device_gone' };
      throw new Error(`The push service refused a push: ${ticket?.details?.error ?? 'no reason given'}`);
    },

    async ticketsForGoneDevices(ticketIds) {
      const expo = await connect();
      const gone: string[] = [];
      for (const chunk of expo.chunkPushNotificationReceiptIds(ticketIds)) {
        const receipts = await expo.getPushNotificationReceiptsAsync(chunk);
        gone.push(...chunk.filter((id) => isDeviceGone(receipts[id])));
      }
      return gone;
    },
  };
}
