import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { leases, type Lease } from '@/domain/leases/records';
import type { Book } from '@/domain/rent/book';
import { bookOn } from '@/domain/rent/catchUp';
import { leasesToAttend } from '@/domain/rent/queries';
import { ledgers } from '@/domain/rent/records';
import { takeReminders } from '@/domain/rent/reminders';
import { takeOver } from '@/domain/tenancy/renewal';
import { todayIn, type Instant } from '@/domain/values/dates';
import type { Context, Task } from '../core/job';
import type { Transaction } from '../core/transaction';
import { openBook, saveBook } from './books';
import { remind } from './remind';

const LEASES_PER_TRANSACTION = 50;
const TRANSACTIONS_AT_ONCE = 4;
const LEASES_PER_PAGE = 1000;

async function withTakeover(tx: Transaction, book: Book, now: Instant): Promise<Book> {
  const { takesOverFrom } = book.arrangement;
  if (!takesOverFrom) return book;
  const { predecessor, renewal } = takeOver(
    await openBook(tx, await tx.require(leases, takesOverFrom), now),
    book,
  );
  saveBook(tx, predecessor);
  return renewal;
}

async function attendTogether(tx: Transaction, ids: string[], now: Instant) {
  const [current, theirLedgers] = await Promise.all([tx.getMany(leases, ids), tx.getMany(ledgers, ids)]);
  for (const [index, lease] of current.entries()) {
    // Another run may have got here first.
    if (!lease?.billing?.attendAt || lease.billing.attendAt > now) continue;
    const ledger = theirLedgers[index];
    if (!ledger) throw new Error('Its ledger is missing.');
    const caughtUp = bookOn(lease, ledger, todayIn(lease.timeZone, now));
    const { book, reminders } = takeReminders(await withTakeover(tx, caughtUp, now), now);
    saveBook(tx, book);
    for (const reminder of reminders) await remind(tx, book, reminder);
  }
}

/** A group that fails is tried lease by lease. A bad lease stays due, so every run tries and reports it. */
async function attend(context: Context, ids: string[]) {
  try {
    await context.store.transact((tx) => attendTogether(tx, ids, context.now));
  } catch (error) {
    if (ids.length === 1) return logger.error(`Could not bring lease ${ids.join()} up to date`, error);
    for (const id of ids) await attend(context, [id]);
  }
}

const takesOver = (lease: Lease) => Boolean(lease.billing?.takesOverFrom);

/** Activates and ends leases, posts rent and fees, and sends reminders. It reads only leases with work due. */
export const attendLeases: Task = async (context) => {
  for await (const page of context.store.pages(leasesToAttend({}, { to: context.now }), LEASES_PER_PAGE)) {
    const ids = page.filter((lease) => !takesOver(lease)).map(({ id }) => id);
    const groups = [];
    while (ids.length > 0) groups.push(ids.splice(0, LEASES_PER_TRANSACTION));
    await pMap(groups, (group) => attend(context, group), { concurrency: TRANSACTIONS_AT_ONCE });
    // A renewal writes to its predecessor too, so it cannot share a transaction with it.
    for (const { id } of page.filter(takesOver)) await attend(context, [id]);
  }
};
