import { row, type Clause, type Draft } from '../../clauses/clause';
import { moneyClauses, securityDeposit } from '../../clauses/money';
import { parties } from '../../clauses/parties';
import { term } from '../../clauses/term';
import { officialForm, task, warning } from '../../drafting/advice';
import type { Answers } from '../../drafting/answers';
import { inUnitedStates } from '../../drafting/localRules';
import { startDate } from '../../drafting/questions/term';
import { monthlyRentOf } from '../../drafting/tenancyOf';
import { toMinor } from '../../values/money';
import { wordsOf } from '../family';
import { consumerDisclosures, REGULATION_M } from './consumerLease';
import { ENDING_CLAUSES } from './endingClauses';
import { delivery, OWNERSHIP_CLAUSES } from './ownershipClauses';
import * as asked from './questions';

interface OwnClauses {
  /** What is leased, and on what footing. */
  subject: Clause[];
  disclosures?: Clause;
  charges?: Clause[];
  /** Use, maintenance, insurance and loss. */
  operation: Clause[];
  /** Return, and anything after it. */
  ending: Clause[];
}

/** One trade's clauses, set among those that every lease of goods has. */
export const goodsClauses = ({
  subject,
  disclosures = consumerDisclosures(),
  charges = [],
  operation,
  ending,
}: OwnClauses) => [
  parties,
  ...subject,
  disclosures,
  term,
  delivery,
  ...moneyClauses(...charges),
  securityDeposit,
  ...operation,
  ...OWNERSHIP_CLAUSES,
  ...ENDING_CLAUSES,
  ...ending,
];

export const buyoutRow = (draft: Draft) =>
  row('Purchase option', asked.buyout(draft) && `${draft.money(asked.buyout(draft))}, on the end date`);

export const saleInDisguise = (answers: Answers, reason: string) =>
  !asked.cancellable(answers) &&
  warning(
    'disguised-sale',
    asked.buyout,
    `This may be a sale in disguise: the ${wordsOf(answers).lessee} can’t cancel, and ${reason}. A court could treat it as a secured loan, with different tax, filing and repossession rules.`,
    inUnitedStates(answers) ? 'UCC § 1-203' : '',
  );

/** A price so low that no lessee would turn it down. */
export const nominalBuyout = (answers: Answers) =>
  asked.buyout(answers) > 0 &&
  asked.buyout(answers) <= Math.max(monthlyRentOf(answers), toMinor(100, answers.currency)) &&
  saleInDisguise(answers, 'can buy it for a nominal price');

/** What every profile for goods starts from. */
export const goods = {
  extras: (answers: Answers) => [{ label: 'Sales or rental tax', amount: asked.rentalTax(answers) }],
  findings: (answers: Answers) => [nominalBuyout(answers)],
  checklist: (answers: Answers) => [
    asked.isConsumerLease(answers) &&
      officialForm(
        'consumer-lease-form',
        'Consumer lease disclosure form',
        'Copy the figures from the lease onto the federal model form, and give it before signing.',
        `${REGULATION_M} and Appendix A`,
      ),
    asked.lienholder(answers) &&
      task(
        'lienholder-consent',
        'Lender’s consent',
        'Get it in writing. Most loans forbid leasing without it, and the lease says that you have it.',
      ),
  ],
  reminders: (answers: Answers) => [
    {
      id: 'delivery-record',
      dueDate: startDate(answers),
      title: 'See proof of insurance and sign the delivery record',
      detail: `Do both, with photographs, before you hand over the ${wordsOf(answers).asset}.`,
      cite: '',
    },
  ],
};
