import { row } from '../../clauses/clause';
import { task, warning } from '../../drafting/advice';
import { localMoney } from '../../drafting/localRules';
import { capitalized } from '../../values/text';
import { commercialClauses, office } from '../commercial/profile';
import type { AssetProfile } from '../profile';
import { percentageRent, STORE_CLAUSES } from './clauses';
import * as asked from './questions';

export const retail: AssetProfile = {
  ...office,
  title: 'Retail Lease',
  questions: [...office.questions, ...asked.RETAIL_QUESTIONS],
  clauses: commercialClauses([percentageRent], STORE_CLAUSES),
  keyTerms: (draft) => [
    asked.hasPercentageRent(draft) &&
      row(
        'Percentage rent',
        `${draft.count(asked.salesPercent(draft))}% of yearly Gross Sales above ${asked.breakpoint(draft) ? draft.money(asked.breakpoint(draft)) : `the natural breakpoint, at first ${draft.money(asked.naturalBreakpoint(draft))}`}`,
      ),
    ...office.keyTerms(draft),
    row('Trade name', asked.tradeName(draft)),
    row('Exclusive', capitalized(asked.exclusive(draft))),
  ],
  metered: (answers) => [
    asked.hasPercentageRent(answers) && {
      kind: 'sales',
      percent: asked.salesPercent(answers),
      breakpoint: asked.breakpoint(answers) || null,
    },
  ],
  findings: (answers) => [
    asked.breakpoint(answers) > 0 &&
      asked.breakpoint(answers) < asked.naturalBreakpoint(answers) &&
      warning(
        'low-breakpoint',
        asked.breakpoint,
        `This is below the natural breakpoint of ${localMoney(answers, asked.naturalBreakpoint(answers))}. Check that it is a yearly figure.`,
      ),
  ],
  checklist: (answers) => [
    ...office.checklist(answers),
    task(
      'exclusives',
      'Other tenants’ leases',
      'Check that none forbids this use or clashes with this tenant’s exclusive. The lease promises so.',
    ),
  ],
};
