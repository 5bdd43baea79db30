import { row, type Clause } from '../../clauses/clause';
import { moneyClauses, securityDeposit } from '../../clauses/money';
import { parties } from '../../clauses/parties';
import { term } from '../../clauses/term';
import { task } from '../../drafting/advice';
import { address, premisesAddress, unitLabel } from '../../drafting/questions/asset';
import { liabilityLimit, permittedUse } from '../../drafting/questions/rules';
import { lastsOver, startDate } from '../../drafting/questions/term';
import { yearlyRentOf } from '../../drafting/tenancyOf';
import { addDays } from '../../values/dates';
import { share } from '../../values/money';
import { capitalized } from '../../values/text';
import type { AssetProfile } from '../profile';
import {
  CALIFORNIA_CLAUSES,
  CALIFORNIA_QUESTIONS,
  californiaChecklist,
  certificateReminder,
} from './california';
import { ENDING_CLAUSES } from './endingClauses';
import { operatingExpenses, services, tenantsShare } from './expenseClauses';
import { OPERATING_CLAUSES, use } from './operatingClauses';
import * as asked from './questions';
import { areaInWords, delivery, premises, renewalOption } from './spaceClauses';

const MAX_MONTHS_WITHOUT_DEED = 36;

/** A commercial lease's clauses, with room for one trade's own charges and rules. */
export const commercialClauses = (charges: Clause[] = [], rules: Clause[] = []) => [
  parties,
  premises,
  term,
  renewalOption,
  delivery,
  ...moneyClauses(...charges, operatingExpenses),
  securityDeposit,
  use,
  ...rules,
  services,
  ...OPERATING_CLAUSES,
  ...ENDING_CLAUSES,
  ...CALIFORNIA_CLAUSES,
];

export const office = {
  title: 'Office Lease',
  assetTerm: 'Premises',
  describe: premisesAddress,
  questions: [
    address,
    unitLabel,
    permittedUse,
    ...asked.COMMERCIAL_QUESTIONS,
    liabilityLimit,
    ...CALIFORNIA_QUESTIONS,
  ],
  clauses: commercialClauses(),
  keyTerms(draft) {
    const area = asked.rentableArea(draft);
    const structure = asked.EXPENSE_STRUCTURES[asked.expenses(draft)];
    return [
      area &&
        row(
          'Rentable area',
          `${areaInWords(draft, area)}, at about ${draft.money(share(yearlyRentOf(draft), 1, area))} per ${asked.areaUnit(draft)} a year at the start`,
        ),
      row(
        'Expense structure',
        asked.sharesExpenses(draft) ? `${structure}; Tenant’s Share is ${tenantsShare(draft)}` : structure,
      ),
      row('Improvement allowance', asked.allowance(draft) && draft.money(asked.allowance(draft))),
      row('Permitted use', capitalized(permittedUse(draft))),
    ];
  },
  extras: (answers) => [{ label: 'Estimated operating expenses', amount: asked.expenseEstimate(answers) }],
  checklist: (answers) => [
    ...californiaChecklist(answers),
    answers.jurisdiction === 'GB-ENG' &&
      lastsOver(MAX_MONTHS_WITHOUT_DEED, answers) &&
      task(
        'gb-eng-deed',
        'Sign as a deed too',
        'In England a lease of more than three years must be made by deed, signed before a witness who is physically present. Signing here does not make it one.',
        'Law of Property Act 1925, ss. 52 and 54',
      ),
    task(
      'signing-authority',
      'Legal names and authority',
      'Check each company’s registered name, and that the person who signs may bind it.',
    ),
  ],
  reminders: (answers, signedOn) => [
    certificateReminder(answers, signedOn),
    {
      id: 'insurance-certificates',
      dueDate: asked.accessDate(answers) || startDate(answers),
      title: 'Collect the tenant’s insurance certificates',
      detail: 'They are due before the tenant takes possession.',
      cite: '',
    },
    asked.sharesExpenses(answers) && {
      id: 'expense-statement',
      dueDate: addDays(`${startDate(answers).slice(0, 4)}-12-31`, 120),
      title: 'Send the first operating expense statement',
      detail: 'One is due within 120 days after each calendar year.',
      cite: '',
    },
  ],
} satisfies AssetProfile;
