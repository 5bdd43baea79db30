import { lettered, type Clause } from '../../clauses/clause';
import type { Answers } from '../../drafting/answers';
import { inUnitedStates } from '../../drafting/localRules';
import { monthsInTerm } from '../../drafting/questions/term';
import { returnClause } from '../goods/endingClauses';
import { isPersonal, modelYear, returnFee } from '../goods/questions';
import { isHeavy, isOpenEnd, residual } from './questions';

export const ODOMETER_CITE = '49 U.S.C. § 32705; 49 CFR 580.7';
const LAST_EXEMPT_MODEL_YEAR = 2010;

export const needsOdometerNotice = (answers: Answers) =>
  inUnitedStates(answers) &&
  !isHeavy(answers) &&
  modelYear(answers) > LAST_EXEMPT_MODEL_YEAR &&
  (monthsInTerm(answers) ?? 4) >= 4;

const wear = returnClause('Return and excess wear', (draft) => {
  const [mark, tread] = inUnitedStates(draft) ? ['2 inches', '4/32 inch'] : ['5 cm', '3 mm'];
  return [
    'Lessee will pay the reasonable cost of repairing excess wear, which means any of these that the delivery record does not show:',
    ...lettered(
      [
        `a dent, or a scratch through the paint, longer than ${mark}`,
        'cracked glass or lights',
        `a tire with less than ${tread} of tread, or one that does not match the others`,
        'tears, burns, lasting stains or smoke odor inside',
        'missing keys or equipment, poor repairs, or damage from missed servicing',
      ],
      'or',
    ),
    returnFee(draft) &&
      `Unless Lessee buys the Vehicle, a disposition fee of ${draft.money(returnFee(draft))} is due on its return.`,
  ];
});

const endValue: Clause = {
  id: 'end-value',
  title: 'Value at the end of the Term',
  when: ({ terms }) => terms.endDate !== null,
  paragraphs: (draft) =>
    isOpenEnd(draft)
      ? [
          `This is an open-end lease. The Vehicle’s residual value is ${draft.money(residual(draft))}. After its return, Lessor will sell it in a commercially reasonable way. Lessee will pay any amount by which the price falls short of the residual value, and will receive any amount by which it is higher. Lessee may instead, at its own cost, have the value fixed by an independent appraiser on whom both agree, and that appraisal is final.`,
          isPersonal(draft) &&
            'The residual value is presumed unreasonable to the extent that the shortfall is more than three average monthly payments. Lessor cannot collect that excess unless it results from excess wear or use, Lessee agrees to it after the Term, or Lessor wins a lawsuit and pays Lessee’s reasonable attorney fees.',
        ]
      : [
          'This is a closed-end lease. Apart from excess mileage and wear, Lessee owes nothing for a fall in the Vehicle’s value.',
        ],
};

const military: Clause = {
  id: 'military',
  title: 'Military service',
  when: inUnitedStates,
  paragraphs: () => [
    'A Lessee who is called to military service or deployed for 180 days or more, or who receives qualifying orders to move, may terminate this Lease with no early termination charge, as the Servicemembers Civil Relief Act (50 U.S.C. § 3955) provides. Lessor will refund whatever was paid in advance for any later time within 30 days after the termination takes effect.',
  ],
};

const odometerNotice: Clause = {
  id: 'odometer',
  title: 'Odometer statement',
  when: needsOdometerNotice,
  requiredBy: () => ODOMETER_CITE,
  paragraphs: () => [
    `Federal law (${ODOMETER_CITE}) requires Lessee to disclose the Vehicle’s mileage to Lessor when its ownership is to be transferred. Failing to do so, or making a false statement, may result in fines, imprisonment or both. On request, Lessee will sign and date a statement of the reading that certifies whether it is the actual mileage, is past the odometer’s mechanical limit, or is not the actual mileage.`,
  ],
};

export const RETURN_CLAUSES = [military, wear, endValue, odometerNotice];
