import { ticketsByCheckTime } from '@/domain/notifications/queries';
import { pushTickets, pushTokens } from '@/domain/notifications/records';
import { addMs } from '@/domain/values/dates';
import type { Task } from '../core/job';
import type { Delivery } from '../outgoing/delivery';
import type { Push } from '../services/push';

const RECEIPT_READY_MS = 15 * 60_000;

export const devicePush: Delivery<Omit<Push, 'token'> & { userId: string; tokenId: string }> = {
  kind: 'push',
  async send({ userId, tokenId, ...push }, { store, services, now }) {
    const device = await store.get(pushTokens, tokenId);
    // By the time of a retry, someone else may be signed in there.
    if (!services.push || device?.userId !== userId) return;
    const outcome = await services.push.send({ ...push, token: device.token });
    await store.transact((tx) => {
      if (outcome.status === 'device_gone') tx.delete(pushTokens, tokenId);
      else tx.set(pushTickets, { id: outcome.ticketId, tokenId, checkAt: addMs(now, RECEIPT_READY_MS) });
    });
  },
};

export const dropGoneDevices: Task = async ({ store, services, now }) => {
  for await (const tickets of store.pages(ticketsByCheckTime({}, { to: now }))) {
    const gone = await services.push?.ticketsForGoneDevices(tickets.map(({ id }) => id));
    await store.transact((tx) => {
      for (const { id, tokenId } of tickets) {
        tx.delete(pushTickets, id);
        if (gone?.includes(id)) tx.delete(pushTokens, tokenId);
      }
    });
  }
};
