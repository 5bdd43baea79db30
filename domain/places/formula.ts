import { formatMoney, sumOf, toMinor, type Minor } from '../values/money';
import { listOf, plural } from '../values/text';

/** A limit as a statute states it. A bare number is an amount in major units; `cost` is what it really cost. */
export type Formula =
  | number
  | 'cost'
  | { percent: number; of: 'rent' | 'weeklyRent' | 'overdue' }
  | { perDay: number }
  | { min: Formula[] }
  | { max: Formula[] }
  | { sum: Formula[] }
  | Banded;

interface Banded {
  by: 'rent' | 'yearlyRent' | 'overdue' | 'units';
  bands: [upTo: number | null, then: Formula][];
}

/** Amounts are in minor units and may be fractions, so that a limit is rounded only once. */
export interface FormulaInputs {
  currency: string;
  rent: number;
  weeklyRent: number;
  yearlyRent: number;
  overdue: number;
  daysLate: number;
  units: number;
}

function bandFor({ by, bands }: Banded, inputs: FormulaInputs): Formula {
  const inUnitsOfInput = (upTo: number) => (by === 'units' ? upTo : toMinor(upTo, inputs.currency));
  return bands.find(([upTo]) => upTo === null || inputs[by] <= inUnitsOfInput(upTo))?.[1] ?? 0;
}

function exactly(formula: Formula, inputs: FormulaInputs): number {
  // A cost is unknown until it is incurred, so a lease can count on none.
  if (formula === 'cost') return 0;
  if (typeof formula === 'number') return toMinor(formula, inputs.currency);
  const valueOf = (part: Formula) => exactly(part, inputs);
  if ('percent' in formula) return (inputs[formula.of] * formula.percent) / 100;
  if ('perDay' in formula) return valueOf(formula.perDay) * inputs.daysLate;
  if ('min' in formula) return Math.min(...formula.min.map(valueOf));
  if ('max' in formula) return Math.max(...formula.max.map(valueOf));
  return 'sum' in formula ? sumOf(formula.sum, valueOf) : valueOf(bandFor(formula, inputs));
}

const FLOAT_SLACK = 1e-4;

/** Rounded down, since a cent over a limit is over it. */
export const evaluate = (formula: Formula, inputs: FormulaInputs): Minor =>
  Math.floor(exactly(formula, inputs) + FLOAT_SLACK);

function describeShare(percent: number, of: 'rent' | 'weeklyRent' | 'overdue') {
  if (of === 'overdue') return percent === 100 ? 'one rent payment' : `${percent}% of the amount due`;
  if (percent < 50) return `${percent}% of the rent`;
  const period = of === 'rent' ? 'month' : 'week';
  if (percent === 50) return `half a ${period}’s rent`;
  return percent === 100 ? `one ${period}’s rent` : `${plural(percent / 100, period)}’ rent`;
}

/** "the lesser of $50.00 and 5% of the rent" */
export function describe(formula: Formula, inputs: FormulaInputs, locale: string): string {
  if (formula === 'cost') return 'the actual cost';
  if (typeof formula === 'number') return formatMoney(evaluate(formula, inputs), inputs.currency, locale);
  const wordsFor = (part: Formula) => describe(part, inputs, locale);
  if ('percent' in formula) return describeShare(formula.percent, formula.of);
  if ('perDay' in formula) return `${wordsFor(formula.perDay)} a day`;
  if ('min' in formula) return `the lesser of ${listOf(formula.min.map(wordsFor))}`;
  if ('max' in formula) return `the greater of ${listOf(formula.max.map(wordsFor))}`;
  return 'sum' in formula ? formula.sum.map(wordsFor).join(' plus ') : wordsFor(bandFor(formula, inputs));
}
