import fc from 'fast-check';
import { expect, test } from 'vitest';
import { signed } from '@/test/support/tenancy';
import { postCharges } from './postCharges';

const attempt = { kind: 'checkout', rail: 'ach', amount: 1600_00, payerName: 'Ada' };
const charge = {
  ref: 'py_1',
  at: '2027-03-01T18:00:00.000Z',
  source: 'Bank account',
  failure: null,
  clawbacks: [],
};
const pending = { ...charge, status: 'pending' };
const succeeded = (...clawbacks) => ({ ...charge, status: 'succeeded', clawbacks });
const taken = (kind, amount, ref = kind) => ({ ref, kind, amount, undone: false });
const undone = (clawback) => ({ ...clawback, undone: true });

const part = taken('refund', 300_00, 'part');
const rest = taken('refund', 1300_00, 'rest');
const dispute = taken('dispute', 1600_00);

const PAID = { balance: 0, depositHeld: 800_00, income: 800_00 };
const UNPAID = { balance: 1650_00, depositHeld: 0, income: 0 };
const PART_REFUNDED = { balance: 300_00, depositHeld: 500_00, income: 800_00 };

const newTenancy = () =>
  signed({ startDate: '2027-03-01', rentAmount: 800_00, deposit: 800_00, lateFeeValue: 50_00 }).on(
    '2027-03-09',
  );

test.each([
  ['clears', [succeeded()], PAID],
  ['fails', [{ ...charge, status: 'failed' }], UNPAID],
  ['is returned', [succeeded(), succeeded(taken('returned', 1600_00))], UNPAID],
  ['is part refunded', [succeeded(), succeeded(part)], PART_REFUNDED],
  [
    'has a second refund fail',
    [succeeded(), succeeded(part), succeeded(rest, part), succeeded(undone(rest), part)],
    PART_REFUNDED,
  ],
  ['is disputed', [succeeded(), succeeded(dispute)], UNPAID],
  ['is disputed and upheld', [succeeded(), succeeded(dispute), succeeded(undone(dispute))], PAID],
])('a payment that %s ends the same in any order and repetition of its news', (_, later, figures) => {
  const history = [pending, ...later];
  const deliveries = fc
    .array(fc.constantFrom(...history), { maxLength: 6 })
    .chain((repeats) =>
      fc.shuffledSubarray([...history, ...repeats], { minLength: history.length + repeats.length }),
    );
  fc.assert(
    fc.property(deliveries, (news) => {
      const tenancy = newTenancy();
      for (const facts of news) tenancy.change((book) => postCharges(book, attempt, [facts]));
      expect({ ...tenancy.billing, income: tenancy.income() }).toMatchObject(figures);
    }),
    { numRuns: 40 },
  );
});

test('endless declines cannot fill a ledger, or keep a success out of it', () => {
  const tenancy = newTenancy();
  const post = (facts) => tenancy.change((book) => postCharges(book, { ...attempt, rail: 'card' }, [facts]));
  for (let tries = 0; tries < 120; tries++) post({ ...charge, ref: `ch_${tries}`, status: 'failed' });
  post(succeeded());
  expect(tenancy.ledger.entries.filter(({ kind }) => kind === 'payment')).toHaveLength(101);
  expect(tenancy.billing.balance).toBe(0);
});
