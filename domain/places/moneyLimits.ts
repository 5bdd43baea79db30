import { toMinor, type Minor } from '../values/money';
import { describe, evaluate, type Formula, type FormulaInputs } from './formula';
import { placeOf } from './place';
import type { DepositException, Fact, PlaceRules } from './rules';
import { inputsOf, termMonths, type Tenancy } from './tenancy';

export interface MoneyLimit extends Fact {
  max: Minor;
  /** The limit in words: "one month’s rent". */
  rule: string;
}

function limitFrom(rules: PlaceRules, fact: Fact, formula: Formula, inputs: FormulaInputs): MoneyLimit {
  const { cite, basis, note } = fact;
  const rule = describe(formula, inputs, placeOf(rules.code).locale);
  return { max: evaluate(formula, inputs), rule, cite, basis, note };
}

/** Whether the tenancy is known to fall under an exception. Most turn on facts that only the manager has. */
function fallsUnder({ when, rentAbove = 0 }: DepositException, tenancy: Tenancy) {
  const months = termMonths(tenancy);
  const periodic = tenancy.endDate === null;
  const known: Record<string, boolean | undefined> = {
    pet: tenancy.pets,
    furnished: tenancy.furnished,
    high_rent: inputsOf(tenancy).rent > toMinor(rentAbove, tenancy.currency),
    short_term: periodic || (months !== null && months < 12),
    annual_lease: months !== null && months >= 12,
    month_to_month: periodic && tenancy.frequency !== 'weekly',
    week_to_week: periodic && tenancy.frequency === 'weekly',
    after_first_year: (tenancy.priorMonths ?? 0) >= 12,
  };
  return known[when] ?? false;
}

/** The most that may be held, pet deposit included, and the exceptions that might still change it. */
export function depositCap(
  rules: PlaceRules,
  tenancy: Tenancy,
): (MoneyLimit & { exceptions: string[] }) | null {
  const { max, exceptions = [] } = rules.depositCap;
  const applied = exceptions.filter((exception) => fallsUnder(exception, tenancy));
  if (max === undefined || applied.some(({ effect }) => effect === 'no_cap')) return null;

  const amounts = (wanted: DepositException['effect']) =>
    applied.flatMap(({ effect, amount }) => (effect === wanted && amount ? [amount] : []));
  const formula = { sum: [amounts('replace')[0] ?? max, ...amounts('add')] };
  const open = exceptions.filter((exception) => !(applied.includes(exception) && exception.amount));
  return {
    ...limitFrom(rules, rules.depositCap, formula, inputsOf(tenancy)),
    exceptions: open.map(({ condition }) => condition),
  };
}

/** The most that one late fee may be on a wholly unpaid rent charge; 0 where fees are banned. */
export function lateFeeCap(rules: PlaceRules, tenancy: Tenancy): MoneyLimit | null {
  const { max, weeklyMax } = rules.lateFee;
  const formula = tenancy.frequency === 'weekly' ? (weeklyMax ?? max) : max;
  if (formula === undefined) return null;
  const inputs = inputsOf(tenancy);
  // A share of the monthly rent, charged every week, would pass the limit four times over.
  return limitFrom(rules, rules.lateFee, formula, { ...inputs, rent: Math.min(inputs.rent, inputs.overdue) });
}

/**
 * The part of a late-fee `formula` that depends on the unpaid amount, in the shape of the lease term
 * `lateFeeUnpaidLimit`. Returns null if no part does.
 */
export function findUnpaidLimit(
  formula: Formula | undefined,
  currency: string,
): { percent: number; floor: Minor } | null {
  if (typeof formula !== 'object') return null;
  if ('percent' in formula) return formula.of === 'overdue' ? { percent: formula.percent, floor: 0 } : null;
  const operands = 'min' in formula ? formula.min : 'max' in formula ? formula.max : [];
  const limit = operands.map((operand) => findUnpaidLimit(operand, currency)).find(Boolean);
  if (!limit) return null;
  const floor = 'max' in formula ? formula.max.find((operand) => typeof operand === 'number') : undefined;
  return floor ? { ...limit, floor: toMinor(floor, currency) } : limit;
}

/** Unless `binding`, the limit comes from the general law of checks and is a guide. */
export function returnedPaymentFeeCap(
  rules: PlaceRules,
  tenancy: Tenancy,
): (MoneyLimit & { binding: boolean }) | null {
  const fact = rules.returnedPaymentFee;
  if (fact?.max === undefined) return null;
  return { ...limitFrom(rules, fact, fact.max, inputsOf(tenancy)), binding: fact.rentalSpecific ?? false };
}

/** The highest rent after one yearly increase. Where this year's figure is unknown, the statute's ceiling. */
export function rentIncreaseCap(
  rules: PlaceRules,
  tenancy: Tenancy,
): (MoneyLimit & { percent: number }) | null {
  if (!rules.rentCap) return null;
  const { cpiPlusPercent, maxPercent, currentPercent: percent = maxPercent } = rules.rentCap;
  return {
    ...limitFrom(rules, rules.rentCap, { percent: 100 + percent, of: 'overdue' }, inputsOf(tenancy)),
    rule: `inflation plus ${cpiPlusPercent}% a year, and never more than ${maxPercent}%`,
    percent,
  };
}
