import { row } from '../../clauses/clause';
import type { Answers } from '../../drafting/answers';
import { inUnitedStates } from '../../drafting/localRules';
import { permittedUse } from '../../drafting/questions/rules';
import { monthsInTerm, startDate } from '../../drafting/questions/term';
import { addDays } from '../../values/dates';
import { sumOf } from '../../values/money';
import { plural } from '../../values/text';
import { buyoutRow, goods, goodsClauses, nominalBuyout, saleInDisguise } from '../goods/profile';
import { GOODS_QUESTIONS, isPersonal } from '../goods/questions';
import type { AssetProfile } from '../profile';
import { equipmentReturn, excessHours, financeLease, schedule, WORKING_CLAUSES } from './clauses';
import * as asked from './questions';

const lastsItsWholeLife = (answers: Answers) =>
  asked.usefulYears(answers) > 0 &&
  (monthsInTerm(answers) ?? 0) >= asked.usefulYears(answers) * 12 &&
  saleInDisguise(answers, 'the term uses up the equipment’s whole life');

export const equipment: AssetProfile = {
  ...goods,
  title: 'Equipment Lease Agreement',
  assetTerm: 'Equipment',
  describe(answers) {
    const [first, ...others] = asked.items(answers);
    return `${first?.description ?? ''}${others.length ? ` and ${plural(others.length, 'other scheduled item')}` : ''}`;
  },
  questions: [permittedUse, ...asked.EQUIPMENT_QUESTIONS, ...GOODS_QUESTIONS],
  clauses: goodsClauses({
    subject: [schedule, financeLease],
    charges: [excessHours],
    operation: WORKING_CLAUSES,
    ending: [equipmentReturn],
  }),
  keyTerms: (draft) => [
    asked.isMetered(draft) &&
      row(
        'Included use',
        `${draft.count(asked.includedHours(draft))} hours a month, then ${draft.money(asked.overageRate(draft))} an hour`,
      ),
    row(
      'Total Loss Value',
      draft.money(sumOf(asked.items(draft), ({ quantity, lossValue }) => quantity * lossValue)),
    ),
    buyoutRow(draft),
  ],
  metered: (answers) => [
    asked.isMetered(answers) && {
      kind: 'hours',
      label: 'Excess hours',
      startReading: asked.startHours(answers),
      includedPerMonth: asked.includedHours(answers),
      minimumPerMonth: 0,
      rate: asked.overageRate(answers),
    },
  ],
  findings: (answers) => [nominalBuyout(answers) || lastsItsWholeLife(answers)],
  reminders: (answers) => [
    ...goods.reminders(answers),
    inUnitedStates(answers) &&
      !isPersonal(answers) && {
        id: 'ucc-filing',
        dueDate: addDays(startDate(answers), 20),
        title: 'File a UCC-1 financing statement',
        detail:
          'Filing within 20 days after delivery protects you from the lessee’s creditors if the lease is held to be a sale.',
        cite: 'UCC §§ 9-324, 9-505',
      },
  ],
};
