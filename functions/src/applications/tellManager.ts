import type { Application } from '@/domain/applications/records';
import type { Transaction } from '../core/transaction';
import { notify } from '../notifications/notify';

/** Mail and push are no place for a report, so the notice only points to the application. */
export const tellManager = (tx: Transaction, { id, managerId, offer }: Application, title: string) =>
  notify(tx, {
    topic: 'signing',
    to: { userId: managerId },
    title,
    body: `Open their application for ${offer.title} to see it.`,
    path: `/applications/${id}`,
  });
