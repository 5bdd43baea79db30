import type { Lease } from '../leases/records';
import { addDays, earlier, later, type CalendarDate } from '../values/dates';
import type { Minor } from '../values/money';
import { append, entryId, type Book } from './book';
import { catchUp } from './catchUp';
import { newAdjustment, newCharge } from './entries';
import { lastDayOf } from './lastDay';
import type { Opening } from './operations';

function createEmptyBook(
  lease: Lease,
  today: CalendarDate,
  billFrom: CalendarDate,
  continues: boolean,
): Book {
  return {
    lease,
    today,
    entries: [],
    stored: [],
    readings: [],
    settlement: null,
    arrangement: {
      openedOn: today,
      billFrom,
      continues,
      lastDay: continues ? null : lease.endDate,
      movingOut: false,
      takesOverFrom: lease.renewsLeaseId,
      depositSettledOn: null,
      rentChanges: [],
      onlinePayments: 'any',
      stoppedOn: null,
      postedThrough: today,
      remindedThrough: today,
    },
  };
}

interface Signing {
  continuesByLaw: boolean;
  /** The deposit that a renewal will take over, which is not asked for again. */
  depositCarried: Minor;
}

/** The ledger of a lease signed today: first rent, deposit, one-time charges, and any rent since it began. */
export function openSignedLedger(lease: Lease, today: CalendarDate, signing: Signing): Book {
  const continues = signing.continuesByLaw || lastDayOf(lease) === null;
  const dates = { date: today, dueDate: later(lease.startDate, today) };
  return append(catchUp(createEmptyBook(lease, today, lease.startDate, continues)), [
    newCharge({
      id: entryId(lease, 'deposit'),
      type: 'deposit',
      label: signing.depositCarried > 0 ? 'Security deposit increase' : 'Security deposit',
      amount: lease.deposit - signing.depositCarried,
      ...dates,
    }),
    ...lease.signingCharges.map((charge, index) =>
      newCharge({ id: entryId(lease, `signing${index + 1}`), type: 'other', ...charge, ...dates }),
    ),
  ]);
}

/** The ledger of a tenancy already under way. Nothing that fell due before `billFrom` is charged. */
export function openExistingLedger(lease: Lease, today: CalendarDate, opening: Opening): Book {
  const { billFrom, openingBalance, depositHeld } = opening;
  const id = entryId(lease, 'opening');
  const date = addDays(earlier(billFrom, today), -1);
  return catchUp(
    append(createEmptyBook(lease, today, billFrom, lastDayOf(lease) === null), [
      openingBalance > 0
        ? newCharge({ id, type: 'rent', label: 'Opening balance', amount: openingBalance, date })
        : newAdjustment({ id, type: 'credit', reason: 'Opening balance', amount: -openingBalance, date }),
      newAdjustment({
        id: entryId(lease, 'deposit'),
        type: 'deposit_brought',
        reason: 'Held when the lease was added',
        amount: depositHeld,
        date,
      }),
    ]),
  );
}
