import type { Book } from '@/domain/rent/book';
import { formatPartyNames } from '@/domain/leases/partyNames';
import { formatsOf } from '@/domain/rent/leaseFormats';
import type { Reminder } from '@/domain/rent/reminders';
import type { Transaction } from '../core/transaction';
import { notify } from '../notifications/notify';
import { notifyTenants } from './tellTenants';

function wordsFor({ lease, today }: Book, reminder: Reminder) {
  const { money, date } = formatsOf(lease);
  const amount = money(reminder.amount);
  const day = date(reminder.date, 'long');
  const when = reminder.date === today ? 'today' : `on ${day}`;
  const ifPaid = 'If you have already paid, it may not have been recorded yet.';
  return {
    due: { title: `Rent due ${when}`, body: `${amount} is due ${when} for ${lease.title}.` },
    overdue: {
      title: `Rent overdue for ${lease.title}`,
      body: `${amount} is unpaid. It was due by ${day}. ${ifPaid}`,
    },
    late_fee: {
      title: `Rent overdue for ${lease.title}: late fee added`,
      body: `A late fee was added on ${day}, as your lease provides. ${amount} is now due. ${ifPaid}`,
    },
    ending: {
      title: `The lease for ${lease.title} ends ${when}`,
      body: `Now is the time to offer ${formatPartyNames(lease, 'tenant')} a renewal or plan the move-out.`,
    },
  }[reminder.kind];
}

/** Reminders about money go to the tenants; the warning that a lease is ending goes to its manager. */
export async function remind(tx: Transaction, book: Book, reminder: Reminder) {
  const { lease, arrangement } = book;
  const notice = { topic: 'reminders' as const, ...wordsFor(book, reminder) };
  if (reminder.kind !== 'ending') return notifyTenants(tx, lease, notice);
  const body = arrangement.continues ? `${notice.body} Otherwise it continues month to month.` : notice.body;
  notify(tx, { ...notice, body, to: { userId: lease.managerId }, path: `/leases/${lease.id}` });
}
