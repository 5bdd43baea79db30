import { randomUUID } from 'node:crypto';
import { users, type NotificationTopic } from '@/domain/account/records';
import { hasCode } from '@/domain/errors/AppError';
import { excerptOf } from '@/domain/messages/thread';
import { devicesOf } from '@/domain/notifications/queries';
import { notifications } from '@/domain/notifications/records';
import type { Context } from '../core/job';
import { limitRate } from '../core/limitRate';
import type { Transaction } from '../core/transaction';
import { defineMail } from '../outgoing/defineMail';
import type { Delivery } from '../outgoing/delivery';
import { devicePush } from './devicePush';

const MOST_DEVICES = 10;

export interface Notice {
  topic: NotificationTopic;
  /** An account, or someone known only by their address. */
  to: { userId: string } | { name: string; email: string };
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
  /** For what follows a notice that is still unread, and needs no mail or list entry of its own. */
  pushOnly?: boolean;
  /** Mailed even to someone who has muted the topic, as notice of a debit must be. */
  essential?: boolean;
}

export const noticeMail = defineMail<Notice>({
  kind: 'notice',
  async write({ topic, to, title, body, path, essential }, { store, services }) {
    const person = 'userId' in to ? await store.get(users, to.userId) : { ...to, mutedEmail: [] };
    if (!person?.email || (!essential && person.mutedEmail.some((muted) => muted === topic))) return null;
    const action = { label: 'Open Leasemoor', url: services.appUrl + path };
    const footnote =
      'userId' in to && !essential
        ? 'You can choose which e-mails you get in Settings, under Notifications.'
        : undefined;
    return { to: person, subject: title, heading: title, paragraphs: [body], action, footnote };
  },
});

export const noticeInApp: Delivery<Omit<Notice, 'to' | 'essential'> & { id: string; userId: string }> = {
  kind: 'noticeInApp',
  async send({ pushOnly, ...notice }, { store, services, now }) {
    const { id, userId, topic, title, body, path } = notice;
    const user = await store.get(users, userId);
    if (!user) return;
    const wantsPush = services.push && !user.mutedPush.includes(topic);
    const devices = wantsPush ? await store.list(devicesOf({ userId }), { limit: MOST_DEVICES }) : [];

    await store.transact(async (tx) => {
      if (await tx.get(notifications, id)) return;
      if (!pushOnly) tx.create(notifications, { ...notice, read: false, createdAt: now });
      const push = { userId, title: excerptOf(title), body: excerptOf(body), path };
      for (const device of devices) tx.send(devicePush, { ...push, tokenId: device.id });
    });
  },
};

/** Tells someone by mail, push and the in-app list, as far as their choices allow. It only writes. */
export function notify(tx: Transaction, { to, essential, ...notice }: Notice) {
  if (!notice.pushOnly) tx.send(noticeMail, { ...notice, to, essential });
  if ('userId' in to) tx.send(noticeInApp, { ...notice, id: randomUUID(), userId: to.userId });
}

/** Rules cannot count a device's direct writes, so past this many an hour they are saved without notice. */
export const mayNotify = (context: Context, topic: NotificationTopic, authorId: string, perHour: number) =>
  limitRate(context, ['notify', topic, authorId], perHour).then(
    () => true,
    (error: unknown) => {
      if (hasCode(error, 'rate_limited')) return false;
      throw error;
    },
  );
