import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { AppError } from '@/domain/errors/AppError';
import { termsSchema } from '@/domain/leases/terms';
import { rentSchedule } from '@/domain/rent/schedule';
import { isCalendarDate } from '@/domain/values/dates';
import { amountProblem } from '@/domain/values/money';
import { readAmount } from '@/domain/values/typedNumbers';

const OPTIONS = {
  rent: { type: 'string', default: '' },
  currency: { type: 'string', default: 'USD' },
  start: { type: 'string', default: '' },
  end: { type: 'string', default: '' },
  'due-day': { type: 'string', default: '1' },
  frequency: { type: 'string', default: 'monthly' },
  'months-from-due-day': { type: 'boolean', default: false },
} as const;

const refusal = (option: string, problem: string) =>
  new AppError('invalid', { problem: `--${option}: ${problem}` });

function checked<Value>(option: string, schema: v.GenericSchema<unknown, Value>, given: unknown): Value {
  const result = v.safeParse(schema, given);
  if (!result.success) throw refusal(option, result.issues[0].message);
  return result.output;
}

function day(option: string, given: string) {
  if (!isCalendarDate(given)) throw refusal(option, 'Give a day on the calendar as YYYY-MM-DD.');
  return given;
}

function rentIn(currency: string, typed: string) {
  const rent = readAmount(typed, currency, 'en-US');
  if (!rent.ok) throw refusal('rent', rent.problem);
  const problem = amountProblem(rent.value, currency);
  if (problem) throw refusal('rent', problem);
  return rent.value;
}

/** The rent charges of a term, as the ledger would post them. */
export default function inspectSchedule(args: string[]): string {
  const { values } = parseArgs({ args, options: OPTIONS });
  const fields = termsSchema.entries;
  const terms = {
    rentAmount: rentIn(checked('currency', fields.currency, values.currency.toUpperCase()), values.rent),
    startDate: day('start', values.start),
    endDate: day('end', values.end),
    dueDay: checked('due-day', fields.dueDay, Number(values['due-day'])),
    frequency: checked('frequency', fields.frequency, values.frequency),
    monthsRunFromDueDay: values['months-from-due-day'],
    rentSteps: [],
  };
  if (terms.endDate < terms.startDate) throw refusal('end', 'The lease cannot end before it starts.');
  const charges = rentSchedule(terms, terms.endDate);
  return JSON.stringify(charges, ['dueDate', 'amount', 'prorated'], 2);
}
