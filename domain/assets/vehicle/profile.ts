import { row, type Draft } from '../../clauses/clause';
import { officialWording, stop, task } from '../../drafting/advice';
import type { Answers } from '../../drafting/answers';
import { inUnitedStates, localMoney } from '../../drafting/localRules';
import { identifier, tidyIdentifier } from '../../drafting/questions/asset';
import { rentAmount, rentTermsOf } from '../../drafting/questions/rent';
import { endDate } from '../../drafting/questions/term';
import { rentSchedule } from '../../rent/schedule';
import { sumOf } from '../../values/money';
import { consumerDisclosures, runsInWords } from '../goods/consumerLease';
import { buyoutRow, goods, goodsClauses } from '../goods/profile';
import {
  describedWith,
  GOODS_QUESTIONS,
  isConsumerLease,
  isPersonal,
  makeAndModel,
  modelYear,
} from '../goods/questions';
import type { AssetProfile } from '../profile';
import { distance, DRIVING_CLAUSES, mileage, theVehicle } from './clauses';
import { needsOdometerNotice, ODOMETER_CITE, RETURN_CLAUSES } from './endingClauses';
import * as asked from './questions';

const STATE_ACTS: Record<string, string> = {
  'US-CA': 'Cal. Civ. Code § 2985.7 and following',
  'US-NY': 'N.Y. Pers. Prop. Law art. 9-A',
};

/** The rent charge is what remains of the agreed payments after depreciation, so the figures always add up. */
function paymentWorking(answers: Answers) {
  const payments = rentSchedule(rentTermsOf(answers), endDate(answers)).map(({ amount }) => amount);
  const total = sumOf(payments, (payment) => payment);
  const depreciation = asked.adjustedCost(answers) - asked.residual(answers);
  return { payments, total, depreciation, rentCharge: total - depreciation };
}

function workingRows(draft: Draft) {
  const { money, section } = draft;
  const { payments, total, depreciation, rentCharge } = paymentWorking(draft);
  return [
    row(
      'Gross capitalized cost',
      `${money(asked.capitalizedCost(draft))}: the Vehicle’s agreed value and any items paid for over the Term. Lessee may ask for an itemization before signing.`,
    ),
    row(
      'Capitalized cost reduction',
      `${money(asked.costReduction(draft))}: down payment ${money(asked.downPayment(draft))}, trade-in and rebates ${money(asked.tradeIn(draft))}`,
    ),
    row(
      'Adjusted capitalized cost',
      `${money(asked.adjustedCost(draft))}: the gross cost less the reduction`,
    ),
    row(
      'Residual value',
      `${money(asked.residual(draft))}: the Vehicle’s expected value at the end of the Term`,
    ),
    row(
      'Depreciation and amortized amounts',
      `${money(depreciation)}: the adjusted cost less the residual value`,
    ),
    row('Rent charge', `${money(rentCharge)}: what is charged on top of depreciation`),
    row(
      'Total of base payments',
      `${money(total)}: ${runsInWords(payments, draft)}, before tax and other recurring charges`,
    ),
    row('Excess mileage', `See ${section('mileage')}.`),
    row('Liability at the end of the Term', `See ${section('end-value')}.`),
  ];
}

function shortfallStop(answers: Answers) {
  if (!isConsumerLease(answers) || !asked.residual(answers) || !rentAmount(answers)) return null;
  const { total, depreciation, rentCharge } = paymentWorking(answers);
  const message = `The payments come to ${localMoney(answers, total)}, less than the ${localMoney(answers, depreciation)} of depreciation, so the federal figures wouldn’t add up. Check the cost, the residual value and the rent.`;
  return rentCharge < 0 && stop('negative-rent-charge', asked.residual, message, '12 CFR 1013.4(f)');
}

function consumerItems({ jurisdiction }: Answers) {
  const act = STATE_ACTS[jurisdiction];
  return [
    officialWording(
      'vehicle-lease-notices',
      'Early termination and wear notices',
      'The two federal notices for a consumer’s vehicle lease.',
      '12 CFR 1013.4(g)(2), (h)(3)',
      'bold',
    ),
    jurisdiction === 'US-FL' &&
      officialWording(
        'us-fl-vehicle-notice',
        'Florida lease notice',
        'The notice that this is a lease and not a purchase, in capitals.',
        'Fla. Stat. § 521.004',
        'large',
      ),
    act &&
      task(
        'state-vehicle-act',
        'State vehicle leasing act',
        'This state prescribes further wording and layout, which this lease does not include.',
        act,
      ),
  ];
}

export const vehicle: AssetProfile = {
  ...goods,
  title: 'Motor Vehicle Lease Agreement',
  assetTerm: 'Vehicle',
  describe: (answers) =>
    describedWith(
      answers,
      asked.bodyStyle(answers),
      `VIN ${tidyIdentifier(answers)}`,
      asked.plate(answers) && `plate ${asked.plate(answers)}`,
    ),
  questions: [identifier, modelYear, makeAndModel, ...asked.VEHICLE_QUESTIONS, ...GOODS_QUESTIONS],
  clauses: goodsClauses({
    subject: [theVehicle],
    disclosures: consumerDisclosures(workingRows),
    charges: [mileage],
    operation: DRIVING_CLAUSES,
    ending: RETURN_CLAUSES,
  }),
  keyTerms: (draft) => [
    row('Odometer at the start', distance(draft, asked.odometer(draft))),
    row(
      'Mileage allowance',
      asked.allowance(draft)
        ? `${distance(draft, asked.allowance(draft))} a year, then ${draft.money(asked.excessRate(draft))} a ${asked.distanceWord(draft)}`
        : 'No limit',
    ),
    buyoutRow(draft),
  ],
  signingCharges: (answers) => [{ label: 'Down payment', amount: asked.downPayment(answers) }],
  metered: (answers) => [
    asked.allowance(answers) && {
      kind: 'mileage',
      unit: asked.distanceUnit(answers),
      startReading: asked.odometer(answers),
      allowancePerYear: asked.allowance(answers),
      rate: asked.excessRate(answers),
    },
  ],
  findings: (answers) => [...goods.findings(answers), shortfallStop(answers)],
  checklist: (answers) => [
    ...goods.checklist(answers),
    ...(isConsumerLease(answers) ? consumerItems(answers) : []),
    answers.jurisdiction === 'US-CA' &&
      isPersonal(answers) &&
      task(
        'us-ca-paper-signing',
        'Sign on paper too',
        'California’s electronic signature law leaves out consumer vehicle leases.',
        'Cal. Civ. Code § 1633.3',
      ),
    task(
      'owner-insurance',
      'Your own insurance',
      'Tell your insurer about the lease. An owner who isn’t in the leasing business can be liable for the driver’s accidents.',
      inUnitedStates(answers) ? '49 U.S.C. § 30106' : '',
    ),
  ],
  reminders: (answers) => [
    ...goods.reminders(answers),
    needsOdometerNotice(answers) &&
      endDate(answers) && {
        id: 'odometer-statement',
        dueDate: endDate(answers),
        title: 'Get the lessee’s odometer statement',
        detail: 'You need it, signed on paper, before you transfer the vehicle. Keep it for five years.',
        cite: ODOMETER_CITE,
      },
  ],
};
