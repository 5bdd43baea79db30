import { isDwelling, isGoods } from '../assets/family';
import { inUnitedStates } from '../drafting/localRules';
import { agentAddress, lessorAddress } from '../drafting/questions/parties';
import { daysFromTo, periodsOf } from '../rent/periods';
import { plural } from '../values/text';
import { ordinal, row, type Clause, type Draft } from './clause';
import {
  describeUnpaidLimit,
  firstPeriod,
  lateFeeInWords,
  paymentFor,
  PERIOD,
  perPeriod,
  whenDue,
} from './phrases';

function periodSentence({ terms }: Draft) {
  if (terms.frequency === 'once') return '';
  if (terms.frequency !== 'monthly')
    return `Each payment is for the ${PERIOD[terms.frequency]} that begins on its due date.`;
  return terms.monthsRunFromDueDay
    ? 'Each payment is for the month that begins on its due date.'
    : 'Each payment is for the calendar month in which it is due.';
}

function shortLastPayment(draft: Draft) {
  const { terms } = draft;
  if (!terms.endDate || terms.afterEnd !== 'ends') return '';
  const last = [...periodsOf(terms, terms.endDate)].slice(1).at(-1);
  return last && daysFromTo(last.from, last.to) < last.wholeDays
    ? `The last is ${paymentFor(draft, last)}.`
    : '';
}

const rent: Clause = {
  id: 'rent',
  title: ({ Rent }) => Rent,
  paragraphs(draft) {
    const { terms, Lessor, Lessee, Rent } = draft;
    const [first, period] = [firstPeriod(draft), PERIOD[terms.frequency]];
    const recurs = terms.frequency !== 'once';
    return [
      `${Lessee} will pay ${Lessor} ${perPeriod(draft, terms.rentAmount)} (the “${Rent}”), due ${whenDue(draft)}. ${periodSentence(draft)}`,
      recurs && first && `The first payment is ${paymentFor(draft, first)}. ${shortLastPayment(draft)}`,
      recurs &&
        `${Rent} for part of a ${period} is prorated: the ${Rent} is multiplied by the number of days of that ${period} that fall within the Term, counting both the first and the last, and divided by the number of days in that ${period}.`,
      terms.rentSteps.length > 0 &&
        `The ${Rent} changes on the dates and to the amounts shown in the Key terms, without further notice. If a change falls partway through a ${period}, each day is charged at the rate in force on that day.`,
    ];
  },
};

const otherCharges: Clause = {
  id: 'other-charges',
  title: 'Other charges',
  when: ({ terms }) => terms.extras.length + terms.signingCharges.length > 0,
  paragraphs: ({ terms, Lessee, Lease, Rent }) => [
    `${Lessee} will also pay the charges listed below. One that another section also describes is the same charge, not a second one.`,
    terms.extras.length > 0 &&
      `A recurring charge is due with each payment of ${Rent} and is prorated in the same way.`,
    terms.signingCharges.length > 0 &&
      `A one-time charge is due with the first payment of ${Rent}. It pays for what its name describes and is not a deposit. It is nonrefundable, except where this ${Lease} says that everything paid comes back.`,
  ],
  rows: (draft) => [
    ...draft.terms.extras.map(({ label, amount }) => row(label, perPeriod(draft, amount))),
    ...draft.terms.signingCharges.map(({ label, amount }) => row(label, `${draft.money(amount)}, once`)),
  ],
};

/** Outside the United States, checks are uncommon and "$" is ambiguous, so the currency is named. */
function describePaymentMethods(draft: Draft) {
  const { terms, Lessor, Lessee } = draft;
  const otherMethods = `online if ${Lessor} offers it, or in any other way the parties agree`;
  return inUnitedStates(draft)
    ? `${Lessee} may pay by check delivered to ${agentAddress(draft) || lessorAddress(draft)}, ${otherMethods}.`
    : `All amounts are in ${terms.currency}. ${Lessee} may pay by transfer to the bank account that ${Lessor} names in writing, ${otherMethods}.`;
}

const payments: Clause = {
  id: 'payments',
  title: 'How payments are made and applied',
  paragraphs(draft) {
    const { terms, Lessor, Lease, Rent } = draft;
    return [
      `${describePaymentMethods(draft)} ${isDwelling(draft) ? `${Lessor} will not insist on electronic payment or add a fee for it, and will give a receipt for cash and for any other payment on request.` : `Payments are due without demand or setoff, except as this ${Lease} or the law allows.`}`,
      `A payment goes to the charge for which it is made. If none is named, it goes to the charges owed on the day it is received, in this order: ${Rent}, oldest first; ${terms.deposit ? 'then the deposit; ' : ''}then other charges${terms.lateFeeValue ? '; then late fees' : ''}. Any excess is a credit toward the next charge. Accepting part of what is owed does not waive the rest.`,
    ];
  },
};

function buildLateFeeParagraphs(draft: Draft) {
  const { terms, Lessor, Lessee, Lease, Rent } = draft;
  const { graceDays, dueDay } = terms;
  const deadline = graceDays
    ? `within ${plural(graceDays, 'day')} after its due date`
    : 'by the end of its due date';
  const lastDay = dueDay + graceDays;
  const example =
    terms.frequency === 'monthly' && lastDay < 28
      ? ` So for ${Rent} due on the ${ordinal(dueDay)}, payment on the ${ordinal(lastDay)} avoids the fee, and the fee is charged on the ${ordinal(lastDay + 1)}.`
      : '';
  return [
    `If ${Lessor} has not received a payment of ${Rent} in full ${deadline}, ${Lessee} will pay a late fee of ${lateFeeInWords(draft)}.${example} For ${Rent} that falls due before this ${Lease} is fully signed, that time runs from the day of the last signature.`,
    terms.lateFeeUnpaidLimit && `The fee is never more than ${describeUnpaidLimit(draft)} for that period.`,
    `Only one late fee is charged for each payment of ${Rent}, and none on a fee, a deposit or any other charge. The parties agree that the fee is a reasonable estimate of ${Lessor}’s costs of late payment, which are hard to measure.`,
  ];
}

const latePayments: Clause = {
  id: 'late-fees',
  title: 'Late and returned payments',
  paragraphs(draft) {
    const { terms, money, Lessor, Lessee, Lease, Rent } = draft;
    const fee = terms.returnedPaymentFee
      ? `, and ${Lessee} will pay a returned payment fee of ${money(terms.returnedPaymentFee)}`
      : '';
    return [
      ...(terms.lateFeeValue
        ? buildLateFeeParagraphs(draft)
        : [`There is no late fee under this ${Lease}. ${Rent} must still be paid when it is due.`]),
      `A payment counts on the day ${Lessor} receives it, and a bank debit on the day it is submitted. If a payment fails or is returned, the amount is treated as unpaid from its original due date${fee}.`,
    ];
  },
};

/** The rent, then whatever an asset charges besides, then how it is all paid. */
export const moneyClauses = (...particular: Clause[]) => [
  rent,
  ...particular,
  otherCharges,
  payments,
  latePayments,
];

/** The ledger transfers a renewed lease's deposit to its renewal. */
export const DEPOSIT_CARRYOVER = 'On a renewal, the deposit already held counts toward it.';

/** The deposit for anything but a dwelling. */
export const securityDeposit: Clause = {
  id: 'deposit',
  title: 'Security deposit',
  paragraphs(draft) {
    const { terms, money, Lessor, Lessee, Asset, Lease, Rent } = draft;
    if (!terms.deposit) return [`No security deposit is required under this ${Lease}.`];
    const refundEvent = isGoods(draft)
      ? `the ${Asset} has been returned, bought by ${Lessee} or settled as a total loss`
      : `${Lessee} has returned the ${Asset}`;
    return [
      `${Lessee} will pay a security deposit of ${money(terms.deposit)} by the Start Date. ${Lessor} holds it as security for ${Lessee}’s obligations, without interest unless the law requires it. It is not an advance payment of ${Rent}, and it does not limit what ${Lessee} may owe. ${DEPOSIT_CARRYOVER}`,
      `Within 30 days after this ${Lease} has ended and ${refundEvent}, ${Lessor} will refund the deposit, less unpaid amounts and the reasonable cost of repairing damage for which ${Lessee} is responsible, beyond normal wear and tear, with a written statement of each deduction.`,
    ];
  },
};
