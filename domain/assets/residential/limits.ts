import { present } from '../../clauses/clause';
import { limit, warning } from '../../drafting/advice';
import type { Answers } from '../../drafting/answers';
import { inUnitedStates, localMoney, localRules } from '../../drafting/localRules';
import { deposit, depositLimit } from '../../drafting/questions/deposit';
import * as fees from '../../drafting/questions/fees';
import { frequency, increases, rentAmount, rentStepsOf } from '../../drafting/questions/rent';
import { afterEnd } from '../../drafting/questions/term';
import { monthlyRentOf, tenancyOf } from '../../drafting/tenancyOf';
import { rentIncreaseCap, returnedPaymentFeeCap, type MoneyLimit } from '../../places/moneyLimits';
import type { PlaceRules } from '../../places/rules';
import { minimumEntryNotice, minimumGrace } from '../../places/timeLimits';
import { lateFeeOn } from '../../rent/lateFee';
import { rentOn } from '../../rent/schedule';
import { addMonths } from '../../values/dates';
import { plural } from '../../values/text';
import { entryHours } from './questions';

/** "New York limits a deposit to one month’s rent: $2,000.00 here." */
export function limitInWords(
  what: string,
  { max, rule }: MoneyLimit,
  answers: Answers,
  { name }: PlaceRules,
) {
  if (max === 0) return `${name} does not allow ${what}.`;
  const sum = localMoney(answers, max);
  return `${name} limits ${what} to ${rule}${/[a-z]{3}/.test(rule) ? `: ${sum} here` : ''}.`;
}

export const lateFeeLimitInWords = (cap: MoneyLimit, answers: Answers, rules: PlaceRules) =>
  rules.lateFee.type === 'safe_harbor'
    ? `${rules.name} presumes a late fee reasonable up to ${cap.rule}: ${localMoney(answers, cap.max)} here.`
    : limitInWords('a late fee', cap, answers, rules);

const setTo = (key: string, max: number, answers: Answers) => ({
  label: max ? `Set to ${localMoney(answers, max)}` : 'Remove it',
  values: { [key]: max || null },
});

function depositFinding(answers: Answers, rules: PlaceRules) {
  const cap = depositLimit(answers);
  if (!cap || deposit(answers) <= cap.max) return null;
  const exceptions =
    cap.exceptions.length > 0 && `The limit differs in these cases: ${cap.exceptions.join(' ')}`;
  const message = present([limitInWords('a deposit', cap, answers, rules), exceptions]).join(' ');
  return limit(
    `deposit-${deposit(answers)}`,
    deposit,
    message,
    cap.cite,
    setTo(deposit.key, cap.max, answers),
  );
}

/** A fee that is lawful on the first rent may not be on a later one, so every rent of the term is tried. */
function lateFeeFinding(answers: Answers, rules: PlaceRules) {
  const rents = [rentAmount(answers), ...rentStepsOf(answers).map(({ amount }) => amount)].filter(Boolean);
  const [breach] = rents
    .flatMap((rent) => {
      const [fee, cap] = [lateFeeOn(rent, fees.lateFeeTermsOf(answers)), fees.lateFeeLimit(answers, rent)];
      return cap && fee > cap.max ? [{ fee, cap }] : [];
    })
    .sort((a, b) => a.cap.max - b.cap.max);
  if (!breach) return null;

  const { fee, cap } = breach;
  const isFlat = fees.lateFeeKind(answers) === 'flat';
  const fix = cap.max
    ? setTo(isFlat ? 'lateFeeAmount' : 'lateFeeCap', cap.max, answers)
    : { label: 'Remove the late fee', values: { lateFeeKind: 'none' } };
  const about = isFlat ? fees.lateFeeAmount : fees.lateFeePercent;
  return limit(`late-fee-${fee}`, about, lateFeeLimitInWords(cap, answers, rules), cap.cite, fix);
}

function graceFinding(answers: Answers, rules: PlaceRules) {
  const [least, given] = [minimumGrace(rules), fees.graceDays(answers)];
  if (!least || !fees.graceDays.applies(answers) || given >= least.days) return null;
  const days = plural(least.days, 'day');
  return limit(
    `grace-${given}`,
    fees.graceDays,
    `${rules.name} requires a grace period of at least ${days}.`,
    least.cite,
    {
      label: `Set to ${days}`,
      values: { graceDays: least.days },
    },
  );
}

function returnedPaymentFinding(answers: Answers, rules: PlaceRules) {
  const asked = fees.returnedPaymentFee;
  const cap = returnedPaymentFeeCap(rules, tenancyOf(answers));
  if (!cap || asked(answers) <= cap.max) return null;
  const message = limitInWords(
    `a fee for a returned ${cap.binding ? 'payment' : 'check'}`,
    cap,
    answers,
    rules,
  );
  const finding = limit(
    `returned-payment-${asked(answers)}`,
    asked,
    message,
    cap.cite,
    setTo(asked.key, cap.max, answers),
  );
  return cap.binding ? finding : { ...finding, level: 'warning' as const };
}

function entryFinding(answers: Answers, rules: PlaceRules) {
  const [least, given] = [minimumEntryNotice(rules), entryHours(answers)];
  if (!least || !given || given >= least.hours) return null;
  return limit(
    `entry-${given}`,
    entryHours,
    `${rules.name} expects at least ${least.hours} hours’ notice of entry.`,
    least.cite,
    {
      label: `Set to ${least.hours} hours`,
      values: { entryHours: least.hours },
    },
  );
}

function increaseFinding(answers: Answers, rules: PlaceRules) {
  const rates = {
    rentAmount: rentAmount(answers),
    rentSteps: rentStepsOf(answers).filter(({ from, amount }) => from && amount),
  };
  for (const { from, amount } of rates.rentSteps) {
    const cap = rentIncreaseCap(rules, {
      ...tenancyOf(answers),
      rentAmount: rentOn(rates, addMonths(from, -12)),
    });
    if (!cap || amount <= cap.max) continue;
    const message = `${rules.name} limits rent increases for most homes to ${cap.rule}.`;
    return limit(`increase-${amount}`, increases, message, cap.cite, {
      label: 'Remove the increases',
      values: { increases: 'none' },
    });
  }
  return null;
}

function advanceRentFinding(answers: Answers, { name, advanceRentLimited }: PlaceRules) {
  if (!advanceRentLimited || ['monthly', 'weekly'].includes(frequency(answers))) return null;
  const monthly = monthlyRentOf(answers);
  return limit(
    `advance-${frequency(answers)}`,
    frequency,
    `${name} allows no more than one month’s rent in advance.`,
    advanceRentLimited.cite,
    {
      label: `Charge ${localMoney(answers, monthly)} monthly`,
      values: { frequency: 'monthly', rentAmount: monthly, increases: 'none' },
    },
  );
}

const justCauseWarning = (answers: Answers, { name, endNotice }: PlaceRules) =>
  endNotice?.justCause === 'yes' &&
  afterEnd.applies(answers) &&
  afterEnd(answers) === 'ends' &&
  warning(
    'just-cause',
    afterEnd,
    `In ${name} most tenants may stay after the end date unless you have a legal ground.`,
    endNotice.cite,
  );

const signingChargeWarning = (answers: Answers, { name }: PlaceRules) =>
  fees.signingCharges(answers).length > 0 &&
  warning(
    'signing-charges',
    fees.signingCharges,
    `${inUnitedStates(answers) ? 'Several states and cities' : 'Most places abroad'} ban move-in fees or count them toward the deposit. This is not checked for ${name}.`,
  );

const ON_AMOUNTS = [
  depositFinding,
  lateFeeFinding,
  returnedPaymentFinding,
  increaseFinding,
  advanceRentFinding,
];
const OTHERS = [graceFinding, entryFinding, justCauseWarning, signingChargeWarning];

export function limitFindings(answers: Answers) {
  const rules = localRules(answers);
  if (!rules) return [];
  return [...(rentAmount(answers) ? ON_AMOUNTS : []), ...OTHERS].map((find) => find(answers, rules));
}
