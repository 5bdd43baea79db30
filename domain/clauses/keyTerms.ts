import { placeAsksAbout } from '../drafting/localRules';
import { guarantors, lessorName, tenants } from '../drafting/questions/parties';
import { priceOf } from '../rent/schedule';
import { sumOf } from '../values/money';
import { capitalized, listOf, plural } from '../values/text';
import { present, row, type Draft } from './clause';
import {
  describeUnpaidLimit,
  firstPeriod,
  lateFeeInWords,
  namesOf,
  paymentFor,
  periodToPeriod,
  perPeriod,
  whenDue,
} from './phrases';

function termInWords(draft: Draft) {
  const { terms, date } = draft;
  if (!terms.endDate) return `From ${date(terms.startDate)}, ${periodToPeriod(draft)}`;
  const after = terms.afterEnd === 'ends' ? '' : `, then ${periodToPeriod(draft)}`;
  return `${date(terms.startDate)} through ${date(terms.endDate)}${after}`;
}

function summarizeLateFee(draft: Draft) {
  const { lateFeeValue, lateFeeUnpaidLimit, graceDays } = draft.terms;
  const when = graceDays ? `more than ${plural(graceDays, 'day')} late` : 'not paid on its due date';
  const limit = lateFeeUnpaidLimit ? `, but never more than ${describeUnpaidLimit(draft)}` : '';
  return lateFeeValue ? `${lateFeeInWords(draft)}, if ${draft.Rent} is ${when}${limit}` : 'None';
}

/** The sum of the charges due on `startDate`. Returns null when the first rent is the only one. */
function formatTotalDueAtStart(draft: Draft) {
  const { terms, money, Rent } = draft;
  const period = firstPeriod(draft);
  if (!period) return null;
  const otherCharges =
    sumOf(terms.extras, ({ amount }) => priceOf({ rentAmount: amount, rentSteps: [] }, period).amount) +
    sumOf(terms.signingCharges, ({ amount }) => amount);
  if (otherCharges + terms.deposit === 0) return null;
  const total = priceOf(terms, period).amount + otherCharges + terms.deposit;
  const components = present([
    terms.frequency === 'once' ? Rent : `first ${Rent} payment`,
    otherCharges && 'other charges',
    terms.deposit && 'deposit',
  ]);
  return `${money(total)} (${listOf(components)}), less anything already paid or held`;
}

/** The Key terms rows that every lease has. All figures come from `draft.terms`, which the ledger bills. */
export function getCommonKeyTerms(draft: Draft) {
  const { terms, money, date, Lessor, Lessee, Asset, Rent } = draft;
  const first = firstPeriod(draft);
  const total = terms.rentAmount + sumOf(terms.extras, ({ amount }) => amount);
  // Minnesota prescribes the label "Total Monthly Payment".
  const totalLabel =
    terms.frequency === 'once' ? 'Total Payment' : `Total ${capitalized(terms.frequency)} Payment`;
  return [
    row(Lessor, lessorName(draft)),
    row(Lessee, namesOf(tenants(draft))),
    row('Guarantor', namesOf(guarantors(draft))),
    row(Asset, draft.subject),
    row('Term', termInWords(draft)),
    row(Rent, `${perPeriod(draft, terms.rentAmount)}, due ${whenDue(draft)}`),
    ...terms.extras.map(({ label, amount }) => row(label, perPeriod(draft, amount))),
    (terms.extras.length > 0 || placeAsksAbout(draft, 'fee_summary')) && row(totalLabel, money(total)),
    first && terms.frequency !== 'once' && row(`First ${Rent} payment`, paymentFor(draft, first)),
    ...terms.rentSteps.map(({ from, amount }) => row(`${Rent} from ${date(from)}`, perPeriod(draft, amount))),
    row(
      draft.rules?.depositCap.lastRentOnly ? 'Rent deposit' : 'Security deposit',
      terms.deposit ? money(terms.deposit) : 'None',
    ),
    ...terms.signingCharges.map(({ label, amount }) => row(label, `${money(amount)}, once, nonrefundable`)),
    row('Total due at the start', formatTotalDueAtStart(draft)),
    row('Late fee', summarizeLateFee(draft)),
    row('Returned payment fee', terms.returnedPaymentFee > 0 && money(terms.returnedPaymentFee)),
  ];
}
