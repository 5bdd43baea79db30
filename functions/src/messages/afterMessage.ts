import { messages, type Message } from '@/domain/messages/records';
import { previewOf, unreadFor } from '@/domain/messages/thread';
import { addMs, HOUR_MS } from '@/domain/values/dates';
import type { Trigger } from '../core/job';
import { mayNotify, notify } from '../notifications/notify';
import { refreshThread } from './refreshThread';

const NOTICES_PER_HOUR = 300;

export const afterMessage: Trigger<Message> = {
  collection: messages,
  on: 'create',
  async follow({ id, leaseId, senderId }, context) {
    const withinLimit = await mayNotify(context, 'messages', senderId, NOTICES_PER_HOUR);
    await context.store.transact(async (tx) => {
      const message = await tx.get(messages, id);
      if (!message || message.announced) return;
      tx.update(messages, id, { announced: true });

      const { thread, latest } = await refreshThread(tx, leaseId);
      const sender = thread?.participants.find((person) => person.id === senderId);
      if (!thread || !sender || !withinLimit) return;

      for (const person of thread.participants) {
        const unread = unreadFor(person, latest);
        const place = unread.findIndex((waiting) => waiting.id === id);
        if (place < 0) continue;
        const before = unread[place + 1];
        notify(tx, {
          topic: 'messages',
          to: { userId: person.id },
          title: `Message from ${sender.name}`,
          body: `${thread.title}: ${previewOf(message)}`,
          path: `/leases/${leaseId}/messages`,
          pushOnly: before && before.sentAt > addMs(message.sentAt, -HOUR_MS),
        });
      }
    });
  },
};
