import { RENEWAL_REMINDER_ID } from '@/domain/drafting/advice';
import { remindersOf } from '@/domain/drafting/reminders';
import { markReminder } from '@/domain/leases/operations';
import { remindersByDate, remindersToSend } from '@/domain/leases/queries';
import { draftings, reminders, type Lease } from '@/domain/leases/records';
import { addDays, formatDate, startOfDayIn, todayIn, type Instant } from '@/domain/values/dates';
import { forEachMatching } from '../core/forEachMatching';
import { derivedId } from '../core/hashes';
import { handle, type Task } from '../core/job';
import type { Transaction } from '../core/transaction';
import { notify } from '../notifications/notify';

const DAYS_OF_WARNING = 3;

/** Creates the reminders of the signed version `versionId`. A renewal removes its predecessor's prompt to renew. */
export async function scheduleReminders(tx: Transaction, lease: Lease, versionId: string, now: Instant) {
  if (lease.renewsLeaseId) tx.delete(reminders, derivedId(lease.renewsLeaseId, RENEWAL_REMINDER_ID));
  const drafting = await tx.get(draftings, versionId);
  if (!drafting) return;
  for (const reminder of remindersOf(drafting.answers, todayIn(lease.timeZone, now))) {
    tx.set(reminders, {
      ...reminder,
      id: derivedId(lease.id, reminder.id),
      managerId: lease.managerId,
      leaseId: lease.id,
      leaseTitle: lease.title,
      done: false,
      notifyAt: startOfDayIn(lease.timeZone, addDays(reminder.dueDate, -DAYS_OF_WARNING)),
    });
  }
}

/** Deletes the reminders of a lease that will not begin. */
export async function cancelReminders(tx: Transaction, { id: leaseId, managerId }: Lease) {
  for (const { id } of await tx.list(remindersByDate({ managerId, leaseId }))) tx.delete(reminders, id);
}

async function sendReminder(tx: Transaction, id: string) {
  const reminder = await tx.get(reminders, id);
  if (!reminder?.notifyAt) return;
  tx.update(reminders, id, { notifyAt: null });
  if (reminder.done) return;
  notify(tx, {
    topic: 'reminders',
    to: { userId: reminder.managerId },
    title: `${reminder.title}: due ${formatDate(reminder.dueDate)}`,
    body: `${reminder.leaseTitle}. ${reminder.detail}`,
    path: `/leases/${reminder.leaseId}`,
  });
}

export const sendDueReminders: Task = ({ store, now }) =>
  forEachMatching(store, remindersToSend({}, { to: now }), ({ id }) =>
    store.transact((tx) => sendReminder(tx, id)),
  );

export const markReminderHandler = handle(markReminder, ({ reminderId, done }, { store, uid }) =>
  store.transact(async (tx) => {
    await tx.owned(reminders, reminderId, uid);
    tx.update(reminders, reminderId, { done });
  }),
);
