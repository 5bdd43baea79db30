import { present, row, type Clause, type Draft, type Optional } from '../../clauses/clause';
import { whenDue } from '../../clauses/phrases';
import type { Row } from '../../document/document';
import type { LeaseTerms } from '../../leases/terms';
import { priceOf, rentSchedule } from '../../rent/schedule';
import { sumOf } from '../../values/money';
import { listOf, plural } from '../../values/text';
import { buyoutInWords, describeEarlyTermination } from './endingClauses';
import { isConsumerLease, officialFees, rentalTax, returnFee } from './questions';

export const REGULATION_M = '15 U.S.C. § 1667a; 12 CFR 1013.4';

/** Every payment of a fixed term, as the ledger will bill it. */
function scheduleOf(terms: LeaseTerms) {
  return rentSchedule(terms, terms.endDate ?? terms.startDate).map((period) => {
    const prorated = (rentAmount: number) => priceOf({ rentAmount, rentSteps: [] }, period).amount;
    return { prorated, total: period.amount + sumOf(terms.extras, ({ amount }) => prorated(amount)) };
  });
}

/** "1 payment of $300.00, then 35 payments of $450.00" */
export function runsInWords(amounts: number[], { money }: Draft) {
  const starts = amounts.flatMap((amount, index) =>
    amount === amounts[index - 1] ? [] : [{ amount, index }],
  );
  return starts
    .map(
      ({ amount, index }, run) =>
        `${plural((starts[run + 1]?.index ?? amounts.length) - index, 'payment')} of ${money(amount)}`,
    )
    .join(', then ');
}

function paymentRows(draft: Draft) {
  const { terms, money, date } = draft;
  const totals = scheduleOf(terms).map(({ total }) => total);
  const periodic = sumOf(totals, (total) => total);
  const once = sumOf(terms.signingCharges, ({ amount }) => amount);
  const atSigning = present([
    { label: 'First payment', amount: totals[0] ?? 0 },
    terms.deposit && { label: 'Refundable security deposit', amount: terms.deposit },
    ...terms.signingCharges,
  ]);
  const itemized = listOf(atSigning.map(({ label, amount }) => `${label.toLowerCase()} ${money(amount)}`));
  const rest = totals.length > 1 ? ` and the rest ${whenDue(draft)}` : '';
  return [
    row(
      'Amount due at lease signing or delivery',
      `${money(sumOf(atSigning, ({ amount }) => amount))}, to be paid in money: ${itemized}`,
    ),
    row(
      'Periodic payments',
      `${runsInWords(totals, draft)}, ${money(periodic)} in all. The first is due on ${date(terms.startDate)}${rest}.`,
    ),
    row(
      'Other charges',
      returnFee(draft)
        ? `Disposition fee of ${money(returnFee(draft))}, unless ${draft.Lessee} buys the ${draft.Asset}`
        : 'None',
    ),
    row(
      'Total of payments',
      `${money(once + periodic + returnFee(draft))}: the amount ${draft.Lessee} will have paid by the end of the Term`,
    ),
  ];
}

function otherRows(draft: Draft) {
  const { terms, money, section } = draft;
  const taxes = sumOf(scheduleOf(terms), ({ prorated }) => prorated(rentalTax(draft)));
  return [
    row(
      'Early termination',
      `${describeEarlyTermination(draft)} For termination after a default, see ${section('default')}.`,
    ),
    row('Purchase option', buyoutInWords(draft)),
    row('Official fees and taxes', `${money(taxes + officialFees(draft))} over the Term (an estimate)`),
    row('Maintenance, wear and use', `See ${section('maintenance')} and ${section('return')}.`),
    row('Insurance', `${draft.Lessee} must obtain it. See ${section('insurance')}.`),
    row('Warranties', `See ${section('warranties')}.`),
    row('Late payments', `See ${section('late-fees')}.`),
    row('Security interest', terms.deposit ? 'None, other than in the security deposit' : 'None'),
  ];
}

/** The federal figures, kept together and apart from the rest. A vehicle adds how its payment is worked out. */
export const consumerDisclosures = (particular: (draft: Draft) => Optional<Row>[] = () => []): Clause => ({
  id: 'consumer-disclosures',
  title: 'Federal Consumer Leasing Act disclosures',
  when: isConsumerLease,
  requiredBy: () => REGULATION_M,
  paragraphs: ({ Lessor, Lessee, Lease }) => [
    `${Lessor} gives ${Lessee} these disclosures before ${Lessee} signs. The rest of this ${Lease} has more on each of them.`,
  ],
  rows: (draft) => [
    row('Leased property', draft.subject),
    ...paymentRows(draft),
    ...particular(draft),
    ...otherRows(draft),
  ],
});
