import { formatDate } from '../values/dates';
import { amountProblem, formatMoney } from '../values/money';
import { unreadable } from '../values/reading';
import { affordability } from './affordability';
import type { Calculator, CalculatorField, Notation } from './calculator';
import { lateFee } from './lateFee';
import { proration } from './proration';
import type { CalculatorInputs, CalculatorKind } from './records';
import { renewal } from './renewal';
import { roi } from './roi';

export const CALCULATORS: Record<CalculatorKind, Calculator> = {
  affordability,
  roi,
  proration,
  'late-fee': lateFee,
  renewal,
};

const MOST_GRACE_DAYS = 60;

export const notationFor = (currency: string, locale: string): Notation => ({
  money: (amount) => formatMoney(amount, currency, locale),
  number: (value) => value.toLocaleString(locale),
  date: (date) => formatDate(date, locale, 'dayAndMonth'),
});

function problemWith({ type }: CalculatorField, value: number, currency: string) {
  if (Number.isNaN(value)) return 'Enter a number.';
  if (type === 'percent') return Math.abs(value) > 100 ? 'Enter at most 100%.' : null;
  if (value < 0) return 'Enter 0 or more.';
  if (type === 'days') return value > MOST_GRACE_DAYS ? `Enter at most ${MOST_GRACE_DAYS} days.` : null;
  return type === 'money' && value > 0 ? amountProblem(value, currency) : null;
}

export function calculate(kind: CalculatorKind, inputs: CalculatorInputs, currency: string, locale: string) {
  for (const field of CALCULATORS[kind].fields(inputs)) {
    const value = inputs[field.name];
    const problem = typeof value === 'number' && problemWith(field, value, currency);
    if (problem) return unreadable(`${field.label}: ${problem}`);
  }
  return CALCULATORS[kind].calculate(inputs, notationFor(currency, locale));
}

/** The inputs that a result rests on: those of the fields in view that were filled. */
export const inputsUsed = (kind: CalculatorKind, inputs: CalculatorInputs): CalculatorInputs =>
  Object.fromEntries(
    CALCULATORS[kind]
      .fields(inputs)
      .map(({ name }) => [name, inputs[name] ?? null] as const)
      .filter(([, value]) => value !== null),
  );
