import fc from 'fast-check';
import { AppError } from '@/domain/errors/AppError';
import { RENT_FREQUENCIES } from '@/domain/leases/terms';
import { CORRECTIONS, correctionsFor } from '@/domain/rent/corrections';
import { BALANCE_ADJUSTMENTS, postAdjustment, postCharge } from '@/domain/rent/manualEntries';
import { syncOnlinePayment } from '@/domain/rent/payments';
import { moveOut } from '@/domain/tenancy/moveOut';
import { scheduleRentChange } from '@/domain/tenancy/rentChange';
import { settle } from '@/domain/tenancy/settlement';
import { addDays } from '@/domain/values/dates';
import { broughtIn, signed, type Tenancy } from './tenancy';

const between = (min: number, max: number) => fc.integer({ min, max });
const amount = fc.oneof(fc.constantFrom(50_00, 500_00, 1000_00, 2000_00), between(1, 2500_00));
const does = <const Name extends string, Shape>(
  name: Name,
  shape: { [Key in keyof Shape]: fc.Arbitrary<Shape[Key]> },
) => fc.record(shape).map((values) => ({ name, ...(values as Shape) }));

export const anyLease = fc.record({
  start: between(0, 400),
  signedAfter: between(-20, 50),
  length: between(20, 200),
  existing: fc.boolean(),
  step: between(10, 100),
  terms: fc.record({
    rentAmount: fc.constantFrom(1000_00, 1000_29, 333_33),
    frequency: fc.constantFrom('monthly', 'monthly', ...RENT_FREQUENCIES),
    afterEnd: fc.constantFrom('ends', 'month_to_month'),
    dueDay: between(1, 28),
    graceDays: fc.constantFrom(0, 5, 40),
    lateFeeValue: fc.constantFrom(0, 50_00, 50_00),
    lateFeeUnpaidLimit: fc.constantFrom(null, { percent: 5, floor: 0 }),
    deposit: fc.constantFrom(0, 1000_00),
    returnedPaymentFee: fc.constantFrom(0, 25_00),
    extras: fc.subarray([{ label: 'Parking', amount: 75_00 }]),
  }),
});
type Made<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export function begin({ start, signedAfter, length, existing, step, terms }: Made<typeof anyLease>) {
  const startDate = addDays('2027-01-01', start);
  const rentSteps = [{ from: addDays(startDate, step), amount: 1100_00 }];
  const lease = { ...terms, startDate, rentSteps, endDate: addDays(startDate, length) };
  const today = addDays(startDate, signedAfter);
  const opening = {
    billFrom: addDays(today, 10),
    openingBalance: (step - 50) * 10_00,
    depositHeld: terms.deposit,
  };
  return existing ? broughtIn(lease, today, opening) : signed(lease, today);
}

const anyStep = fc.oneof(
  { weight: 6, arbitrary: does('wait', { days: between(1, 35) }) },
  {
    weight: 5,
    arbitrary: does('pay', { amount, daysAgo: between(0, 20), names: fc.option(fc.nat(), { freq: 2 }) }),
  },
  { weight: 3, arbitrary: does('correct', { correction: fc.constantFrom(...CORRECTIONS), pick: fc.nat() }) },
  {
    weight: 3,
    arbitrary: does('online', {
      number: between(1, 2),
      state: fc.constantFrom('declined', 'pending', 'succeeded', 'succeeded', 'failed'),
      takenBack: fc.subarray<'refund' | 'return'>(['refund', 'return']),
      stands: fc.boolean(),
    }),
  },
  does('charge', { type: fc.constantFrom('other', 'rent', 'deposit'), amount, dueIn: between(-5, 20) }),
  does('adjust', { type: fc.constantFrom(...BALANCE_ADJUSTMENTS), amount }),
  does('changeRent', { amount, after: between(0, 40) }),
  does('moveOut', { after: fc.option(between(-30, 30)) }),
  does('settle', { amount, interest: fc.constantFrom(0, 12_34) }),
);
export const anyHistory = fc.array(anyStep, { minLength: 10, maxLength: 40, size: 'max' });
type Action = Exclude<Made<typeof anyStep>, { name: 'wait' }>;

const pickId = (entries: { id: string }[], pick: number) =>
  entries.map(({ id }) => id).sort()[pick % entries.length];

function take(tenancy: Tenancy, step: Action, requestId: string) {
  const { book, today } = tenancy;
  switch (step.name) {
    case 'pay': {
      const charges = book.entries.filter((entry) => entry.kind === 'charge');
      const chargeId = step.names === null ? null : (pickId(charges, step.names) ?? null);
      return tenancy.pay(step.amount, { date: addDays(today, -step.daysAgo), chargeId });
    }
    case 'correct': {
      const open = book.entries.filter((entry) =>
        correctionsFor(entry, book.entries).includes(step.correction),
      );
      return tenancy.correct(pickId(open, step.pick) ?? 'none', step.correction);
    }
    case 'online': {
      const id = `online${step.number}`;
      const takeBacks = (step.state === 'succeeded' ? step.takenBack : []).map((type) => ({
        id: id + type,
        type,
        amount: 400_00,
        reason: type,
        stands: step.stands,
      }));
      const details = { id, providerRef: id, amount: 1200_00, payerName: 'Ada', memo: '', takeBacks };
      const receivedAt = `${today}T18:00:00.000Z`;
      return tenancy.save(
        syncOnlinePayment(book, { ...details, method: 'bank', state: step.state, receivedAt }),
      );
    }
    case 'charge':
      return tenancy.save(
        postCharge(book, { ...step, requestId, label: 'Extra', dueDate: addDays(today, step.dueIn) }),
      );
    case 'adjust':
      return tenancy.save(postAdjustment(book, { ...step, requestId, reason: 'Agreed' }));
    case 'changeRent':
      return tenancy.save(
        scheduleRentChange(book, { from: addDays(today, step.after), amount: step.amount }, ''),
      );
    case 'moveOut':
      return tenancy.save(moveOut(book, step.after === null ? null : addDays(today, step.after)));
    case 'settle':
      return tenancy.save(
        settle(book, { ...step, deductions: [{ label: 'Cleaning', amount: step.amount }] }),
      );
  }
}

/** Does what a landlord or the payment service might. A refusal is a fair answer; any other failure is not. */
export function act(tenancy: Tenancy, step: Action, requestId: string) {
  try {
    take(tenancy, step, requestId);
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
  }
}
