import { users, type NotificationTopic } from '@/domain/account/records';
import type { Transaction } from '../core/transaction';
import { defineMail } from '../outgoing/defineMail';

export interface Notice {
  topic: NotificationTopic;
  /** An account, or someone known only by their address. */
  to: { userId: string } | { name: string; email: string };
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

export const noticeMail = defineMail<Notice>({
  kind: 'notice',
  async write({ to, title, body, path }, { store, services }) {
    const person = 'userId' in to ? await store.get(users, to.userId) : to;
    if (!person?.email) return null;
    const action = { label: 'Open Leasemoor', url: services.appUrl + path };
    return { to: person, subject: title, heading: title, paragraphs: [body], action };
  },
});

export const notify = (tx: Transaction, notice: Notice) => tx.send(noticeMail, notice);
