import type { Book } from '@/domain/rent/book';
import { formatsOf } from '@/domain/rent/leaseFormats';
import type { Transaction } from '../core/transaction';
import { notifyTenants } from './tellTenants';

/** Tells the tenants of each charge that a change added, since no schedule told them to expect it. */
export async function announceCharges(tx: Transaction, before: Book, after: Book): Promise<Book> {
  const { lease } = after;
  const { money, date } = formatsOf(lease);
  for (const entry of after.entries.slice(before.entries.length)) {
    if (entry.kind !== 'charge') continue;
    await notifyTenants(tx, lease, {
      topic: 'payments',
      title: `New charge for ${lease.title}`,
      body: `${entry.label}: ${money(entry.amount)}, due ${date(entry.dueDate, 'long')}.\n${entry.working}`.trim(),
    });
  }
  return after;
}
