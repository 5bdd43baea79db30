import * as v from 'valibot';
import { dateSchema } from '../values/dates';
import { amountOrZeroSchema } from '../values/money';
import { lineUpTo, phoneSchema, requiredLine, textUpTo } from '../values/text';

export const MAX_ADDRESSES = 5;
export const MAX_REFERENCES = 3;

export const STAYS = ['Under a year', '1 to 2 years', '3 to 5 years', 'Over 5 years'] as const;
export const TERM_MONTHS = [6, 12, 18, 24, 36] as const;

type Line = (limit: number, whenEmpty: string) => v.GenericSchema<string, string>;

/** Nothing here asks for a protected characteristic, a proxy for one, a birth date or a national id number. */
const questions = (line: Line) => ({
  name: line(120, 'Enter your full legal name.'),
  phone: phoneSchema,
  termMonths: v.picklist(TERM_MONTHS),
  incomeSource: lineUpTo(200),
  incomeContact: lineUpTo(200),
  addresses: v.pipe(
    v.array(
      v.object({
        address: line(300, 'Enter the address.'),
        stay: line(20, 'Choose how long.'),
        landlord: lineUpTo(200),
      }),
    ),
    v.minLength(1),
    v.maxLength(MAX_ADDRESSES),
  ),
  references: v.pipe(
    v.array(
      v.object({
        name: line(120, 'Enter their name.'),
        contact: line(200, 'Enter their phone number or e-mail address.'),
      }),
    ),
    v.maxLength(MAX_REFERENCES),
  ),
  note: textUpTo(1000),
});

/** An application part of the way through: anything may still be empty. */
export const unfinishedFormSchema = v.object({
  ...questions(lineUpTo),
  startDate: v.nullable(dateSchema),
  income: v.nullable(amountOrZeroSchema),
});
export type ApplicationForm = v.InferOutput<typeof unfinishedFormSchema>;

export const finishedFormSchema = v.object({
  ...questions(requiredLine),
  startDate: v.nonNullable(unfinishedFormSchema.entries.startDate, 'Choose when you would like to start.'),
  income: v.nonNullable(unfinishedFormSchema.entries.income, 'Enter your monthly income.'),
});
export type FinishedForm = v.InferOutput<typeof finishedFormSchema>;

export const NO_ADDRESS = { address: '', stay: '', landlord: '' };

export const blankForm = (name: string): ApplicationForm => ({
  name,
  phone: '',
  startDate: null,
  termMonths: 12,
  income: null,
  incomeSource: '',
  incomeContact: '',
  addresses: [NO_ADDRESS],
  references: [],
  note: '',
});
