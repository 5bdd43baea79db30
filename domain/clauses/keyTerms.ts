import { placeAsksAbout } from '../drafting/localRules';
import { guarantors, lessorName, tenants } from '../drafting/questions/parties';
import { sumOf } from '../values/money';
import { capitalized, plural } from '../values/text';
import { row, type Draft } from './clause';
import {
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

function lateFeeSummary(draft: Draft) {
  const { lateFeeValue, graceDays } = draft.terms;
  const when = graceDays ? `more than ${plural(graceDays, 'day')} late` : 'not paid on its due date';
  return lateFeeValue ? `${lateFeeInWords(draft)}, if ${draft.Rent} is ${when}` : 'None';
}

/** The table that opens every lease. Its figures come from the terms that the ledger bills. */
export function commonKeyTerms(draft: Draft) {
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
    row('Late fee', lateFeeSummary(draft)),
    row('Returned payment fee', terms.returnedPaymentFee > 0 && money(terms.returnedPaymentFee)),
  ];
}
