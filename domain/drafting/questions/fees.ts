import { isDwelling, isGoods } from '../../assets/family';
import { findUnpaidLimit, lateFeeCap } from '../../places/moneyLimits';
import { lateFeeOn } from '../../rent/lateFee';
import { percentOf } from '../../values/money';
import type { Answers } from '../answers';
import { ask } from '../ask';
import { amount, choice, line, number, percent } from '../inputs';
import { list } from '../listInput';
import { localRules } from '../localRules';
import { tenancyOf } from '../tenancyOf';
import { wholeUnits } from './deposit';
import { rentAmount } from './rent';

const USUAL_GRACE_DAYS = 5;
const USUAL_LATE_PERCENT = 5;

function lateFeesAreUsual(answers: Answers) {
  const type = localRules(answers)?.lateFee.type ?? 'unusual';
  return !isDwelling(answers) || (type !== 'banned' && type !== 'unusual');
}

export const lateFeeKind = ask(
  'fees',
  'lateFeeKind',
  choice({ none: 'None', flat: 'Flat amount', percent: 'Percentage' }),
  { label: 'Late fee', initial: (answers) => (lateFeesAreUsual(answers) ? 'flat' : 'none') },
);

export const graceDays = ask('fees', 'graceDays', number(0, 60, 'days'), {
  label: 'Grace period',
  hint: 'Due on the 1st with 5 days’ grace, the 6th is on time and the fee comes on the 7th.',
  required: true,
  when: (answers) => lateFeeKind(answers) !== 'none',
  initial: (answers) => Math.max(USUAL_GRACE_DAYS, localRules(answers)?.grace?.days ?? 0),
});

export function lateFeeLimit(answers: Answers, rent = rentAmount(answers)) {
  const rules = localRules(answers);
  return (
    rules && lateFeeCap(rules, { ...tenancyOf(answers), rentAmount: rent, graceDays: graceDays(answers) })
  );
}

export const lateFeeAmount = ask('fees', 'lateFeeAmount', amount, {
  label: 'Late fee amount',
  required: true,
  when: (answers) => lateFeeKind(answers) === 'flat',
  initial(answers) {
    const fee = Math.min(
      percentOf(rentAmount(answers), USUAL_LATE_PERCENT),
      lateFeeLimit(answers)?.max ?? Infinity,
    );
    return wholeUnits(fee, answers) || fee || null;
  },
});

export const lateFeePercent = ask('fees', 'lateFeePercent', percent, {
  label: 'Late fee percentage',
  hint: 'Of the payment that is late.',
  required: true,
  initial: USUAL_LATE_PERCENT,
  when: (answers) => lateFeeKind(answers) === 'percent',
});

const lateFeeMost = ask('fees', 'lateFeeCap', amount, {
  label: 'Most that one late fee can be',
  when: lateFeePercent.applies,
  initial: (answers) => lateFeeLimit(answers)?.max || null,
});

export const lateFeeTermsOf = (answers: Answers) => ({
  graceDays: graceDays(answers),
  lateFeeType: lateFeeKind(answers) === 'percent' ? ('percent' as const) : ('flat' as const),
  lateFeeValue: lateFeePercent(answers) || lateFeeAmount(answers),
  lateFeeCap: lateFeeMost(answers) || null,
});

/** Null if the fee is above the local limit, since the manager has then recorded that the limit does not apply. */
export function getLateFeeUnpaidLimit(answers: Answers) {
  const fee = lateFeeOn(rentAmount(answers), lateFeeTermsOf(answers));
  const isWithinLimit = fee > 0 && fee <= (lateFeeLimit(answers)?.max ?? 0);
  return isWithinLimit ? findUnpaidLimit(localRules(answers)?.lateFee.max, answers.currency) : null;
}

export const returnedPaymentFee = ask('fees', 'returnedPaymentFee', amount, {
  label: 'Returned payment fee',
  hint: 'For a bounced check or a failed bank debit.',
});

const charges = list('charge', 12, {
  label: { input: line(60), label: 'What it is for', required: true },
  amount: { input: amount, label: 'Amount', required: true },
});

export const extras = ask('fees', 'extras', charges, {
  label: 'Charges with each payment',
  hint: (answers) => (isGoods(answers) ? 'Such as a service plan.' : 'Such as parking or storage.'),
});

export const signingCharges = ask('fees', 'signingCharges', charges, {
  label: 'One-time charges',
  hint: (answers) =>
    `Nonrefundable, and due with the first payment: a ${isGoods(answers) ? 'delivery' : 'move-in'} fee, say.`,
});

export const FEE_QUESTIONS = [
  lateFeeKind,
  lateFeeAmount,
  lateFeePercent,
  lateFeeMost,
  graceDays,
  returnedPaymentFee,
  extras,
  signingCharges,
];
