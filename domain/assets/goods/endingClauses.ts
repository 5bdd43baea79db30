import { lettered, sentence, type Clause, type Draft, type Optional } from '../../clauses/clause';
import * as asked from './questions';

/** `value` names the sum that is owed for a total loss. */
export const riskOfLoss = (value: string, partial?: string): Clause => ({
  id: 'casualty',
  title: 'Loss and damage',
  paragraphs: ({ Lessor, Lessee, Asset, Lease, Rent }) => [
    `${Lessee} bears the risk of loss of or damage to the ${Asset} while ${Lessee} has it, except for normal wear and tear and for harm caused by ${Lessor} or by a defect that existed at delivery. ${Lessee} will report any accident, theft or serious damage to ${Lessor} within 24 hours, and to the insurer and the authorities as they require. Where ${Lessee} bears the risk, ${Lessee} will pay whatever part of the repair insurance does not, including the deductible.`,
    `If the ${Asset} is destroyed, damaged beyond economic repair, or stolen and not recovered within 30 days, this ${Lease} ends as of the day of the loss, and ${Rent} paid for later days is refunded. If ${Lessee} bore the risk, ${Lessee} will within 60 days pay ${Lessor} the ${value}, less the insurance proceeds that ${Lessor} receives. Proceeds that arrive after that payment belong to ${Lessee}.`,
    partial,
  ],
});

export function describeEarlyTermination(draft: Draft) {
  const { Lessee, Asset, Lease, Rent } = draft;
  if (!asked.cancellable(draft))
    return `${Lessee} may not terminate before the end date, except as this ${Lease} or the law provides.`;
  const fee = asked.cancellationFee(draft);
  const charge = fee
    ? `an early termination charge of ${draft.money(fee)} or the ${Rent} for the rest of the Term, whichever is less`
    : 'no early termination charge';
  return `${Lessee} may terminate this ${Lease} early by giving 30 days’ written notice and returning the ${Asset}. ${Lessee} then owes the amounts that have accrued, any that are due on return, and ${charge}.`;
}

export const buyoutInWords = (draft: Draft) =>
  asked.buyout(draft)
    ? `${draft.Lessee} may buy the ${draft.Asset} on the end date for ${draft.money(asked.buyout(draft))}, plus taxes and official fees.`
    : `${draft.Lessee} has no option to buy the ${draft.Asset}.`;

const earlyTermination: Clause = {
  id: 'leaving-early',
  title: 'Early termination',
  when: ({ terms }) => terms.endDate !== null,
  paragraphs: (draft) => [describeEarlyTermination(draft)],
};

const purchaseOption: Clause = {
  id: 'purchase-option',
  title: 'Purchase option',
  when: (draft) => asked.buyout(draft) > 0,
  paragraphs: (draft) => [
    `${buyoutInWords(draft)} To do so, ${draft.Lessee} must give written notice at least 30 days before the end date and pay the price and all else that is due by that date. ${draft.Lessor} will then transfer title, free of liens and otherwise as is. ${draft.Rent} does not count toward the price.`,
  ],
};

const defaults: Clause = {
  id: 'default',
  title: 'Default and remedies',
  paragraphs: ({ Lessor, Lessee, Asset, Lease, Rent }) => [
    `${Lessee} is in default if ${Lessee}:`,
    ...lettered(
      [
        'fails to pay an amount within 10 days after written notice that it is overdue',
        `lets the required insurance lapse, or sells, abandons or makes seriously unlawful use of the ${Asset}`,
        'fails to cure any other material breach within 20 days after written notice',
      ],
      'or',
    ),
    `After any further notice and chance to cure that the law requires, ${Lessor} may then terminate this ${Lease} and take back the ${Asset}, by legal process or, where lawful, without a breach of the peace. ${Lessor} may recover unpaid amounts, its reasonable costs of recovery, and the present value of the ${Rent} for the rest of the Term less what the ${Asset} could reasonably earn in that time.`,
    `If ${Lessor} fails to cure a material breach within 20 days after written notice, ${Lessee} may terminate this ${Lease}, have back ${Rent} paid for later periods, and use any other legal remedy.`,
  ],
};

export const ENDING_CLAUSES = [earlyTermination, purchaseOption, defaults];

/** `standard` is the trade's own test of the condition in which the thing must come back. */
export const returnClause = (
  title: string,
  standard: (draft: Draft) => Optional<string>[] = () => [],
): Clause => ({
  id: 'return',
  title,
  paragraphs(draft) {
    const { Lessor, Lessee, Asset, Lease, Rent } = draft;
    return [
      `When this ${Lease} ends, ${Lessee} will at its own cost return the ${Asset} to ${sentence(asked.handoverPlace(draft))} It must be clean, complete and in the condition shown in the delivery record, except for normal wear and tear. The parties will inspect it together, and ${Lessor} will itemize any charge for damage within 10 days.`,
      ...standard(draft),
      `If ${Lessee} holds over without consent, ${Lessee} owes ${Rent} at the daily rate until the return, with any other loss that the delay causes ${Lessor}, and all of ${Lessee}’s obligations continue.`,
    ];
  },
});
