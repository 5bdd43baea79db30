import type { CalendarDate } from '../values/dates';
import type { Minor } from '../values/money';
import type { Reading } from '../values/reading';
import type { CalculatorInputs } from './records';

export interface CalculatorField {
  name: keyof CalculatorInputs;
  /** `money` is bound by the limit on amounts; a `sum`, such as a price or a year's total, is not. */
  type: 'money' | 'sum' | 'percent' | 'days' | 'date' | 'feeType';
  label: string;
  hint?: string;
  optional?: boolean;
}

/** How the reader's device writes figures. */
export interface Notation {
  money(amount: Minor): string;
  number(value: number): string;
  date(date: CalendarDate): string;
}

export interface Outcome {
  value: number;
  verdict?: { good: boolean; words: string };
  working: string[];
}

export interface Calculator {
  title: string;
  about: string;
  resultLabel: string;
  fields(inputs: CalculatorInputs): CalculatorField[];
  defaults?(today: CalendarDate): CalculatorInputs;
  /** Where there is no result yet, the problem says what to enter. */
  calculate(inputs: CalculatorInputs, write: Notation): Reading<Outcome>;
  valueText(value: number, write: Notation): string;
}
