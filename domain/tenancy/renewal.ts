import type { Lease } from '../leases/records';
import { append, entryId, rearrange, type Book } from '../rent/book';
import { catchUp } from '../rent/catchUp';
import { newAdjustment, newCharge, type Entry } from '../rent/entries';
import { titleOf } from '../rent/entryWords';
import { formatsOf } from '../rent/leaseFormats';
import { standingOf } from '../rent/standing';
import { addDays, earlier, later } from '../values/dates';
import { sumOf, type Minor } from '../values/money';
import { moveOut } from './moveOut';

/** A signed renewal ends its predecessor the day before it starts, unless that has ended by then anyway. */
export function endForRenewal(predecessor: Book, renewal: Pick<Lease, 'id' | 'startDate'>): Book {
  const dayBefore = addDays(renewal.startDate, -1);
  const lastDay = earlier(predecessor.arrangement.lastDay ?? dayBefore, dayBefore);
  const lease = { ...predecessor.lease, renewedByLeaseId: renewal.id };
  return catchUp(rearrange({ ...predecessor, lease }, { lastDay, movingOut: false }));
}

/** When a renewal is called off, its predecessor runs to its own end again. */
export const resumeUnrenewed = (predecessor: Book): Book => {
  const released = { ...predecessor, lease: { ...predecessor.lease, renewedByLeaseId: null } };
  return released.settlement ? released : moveOut(released, null);
};

/** The deposit a renewal will take over: what is held, on its way, or still owed. */
export function depositToCarry(predecessor: Book): Minor {
  const { depositHeld, debts } = standingOf(predecessor.entries);
  const deposits = debts.filter((debt) => debt.type === 'deposit');
  const onItsWay = deposits
    .flatMap((debt) => debt.shares)
    .filter(({ funds: { entry } }) => entry.kind === 'payment' && entry.status === 'pending');
  return depositHeld + sumOf(deposits, (debt) => debt.unpaid) + sumOf(onItsWay, (share) => share.amount);
}

/** Moves the balance and the deposit to a renewal that has begun. Each debt keeps its kind and its age. */
export function takeOver(predecessor: Book, renewal: Book): { predecessor: Book; renewal: Book } {
  const { debts, funds, depositHeld, processing } = standingOf(predecessor.entries);
  const isDue = renewal.arrangement.takesOverFrom && renewal.today >= renewal.lease.startDate;
  // A debit that is still on its way decides what there is to move.
  if (!isDue || processing > 0) return { predecessor, renewal };

  const date = later(renewal.lease.startDate, renewal.arrangement.openedOn);
  const formats = formatsOf(predecessor.lease);
  const unpaid = debts.filter((debt) => debt.unpaid > 0);
  const credit = sumOf(funds, (each) => each.unspent);
  const out = (what: string) => ({
    id: entryId(predecessor.lease, `moved_${what}`),
    date,
    reason: 'The lease was renewed',
  });
  const into = (what: string) => ({
    id: entryId(renewal.lease, `brought_${what}`),
    date,
    reason: 'From the previous lease',
  });

  const leaving: Entry[] = [
    ...unpaid.map((debt, index) =>
      newAdjustment({ ...out(`${index}`), type: 'debt_moved', targetId: debt.entry.id, amount: debt.unpaid }),
    ),
    newAdjustment({ ...out('credit'), type: 'credit_moved', amount: credit }),
    newAdjustment({ ...out('deposit'), type: 'deposit_moved', amount: depositHeld }),
  ];
  const arriving: Entry[] = [
    ...unpaid.map(({ entry, type, dueDate, unpaid: amount }, index) => {
      const { id, reason: working } = into(`${index}`);
      const label = titleOf(entry, formats);
      return newCharge({ id, type, label, amount, dueDate, date, working });
    }),
    newAdjustment({ ...into('credit'), type: 'credit', amount: credit }),
    newAdjustment({ ...into('deposit'), type: 'deposit_brought', amount: depositHeld }),
  ];
  return {
    predecessor: append(predecessor, leaving),
    renewal: rearrange(append(renewal, arriving), { takesOverFrom: null }),
  };
}
