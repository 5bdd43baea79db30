import * as v from 'valibot';
import { dateSchema } from '../values/dates';
import { amountProblem, minorSchema } from '../values/money';
import { emailSchema, lineUpTo, textUpTo } from '../values/text';
import type { Answers, AnswerValue } from './answers';
import type { Control, FieldControl, Problem } from './question';

export type Varying<Value> = Value | ((answers: Answers) => Value);

export const settled = <Value extends AnswerValue>(value: Varying<Value>, answers: Answers): Value =>
  typeof value === 'function' ? value(answers) : value;

export interface Entry {
  path: string;
  raw: unknown;
  required: boolean;
}

/** A kind of answer: how it is asked for, checked and read. */
export interface Input<Value, Shown extends Control = Control, Blank extends AnswerValue = AnswerValue> {
  blank: Blank;
  control(answers: Answers): Shown;
  problems(entry: Entry, answers: Answers): Problem[];
  /** The tidied value. One that is missing or unusable reads as empty: `''`, 0, false or no items. */
  read(raw: unknown, answers: Answers): Value;
}

export type FieldInput<Value> = Input<Value, FieldControl, string | boolean | null>;

interface Scalar<Value> {
  control: (answers: Answers) => FieldControl;
  schema: v.GenericSchema<unknown, Value>;
  empty: Value;
  blank: string | boolean | null;
  whenMissing: string;
  problem?: (value: Value, entry: Entry, answers: Answers) => string | null;
}

function scalar<Value>({ control, schema, empty, blank, whenMissing, problem }: Scalar<Value>) {
  const messageFor = (entry: Entry, answers: Answers) => {
    const { raw, required } = entry;
    const result = v.safeParse(schema, raw);
    const missing = typeof raw === 'string' ? !raw.trim() || result.output === '' : (raw ?? null) === null;
    if (missing) return required ? whenMissing : null;
    if (result.success) return problem?.(result.output, entry, answers);
    return result.typed ? result.issues[0].message : whenMissing;
  };
  const input: FieldInput<Value> = {
    blank,
    control,
    problems(entry, answers) {
      const message = messageFor(entry, answers);
      return message ? [{ path: entry.path, message }] : [];
    },
    read(raw) {
      const result = v.safeParse(schema, raw);
      return result.success ? result.output : empty;
    },
  };
  return input;
}

const written = (
  control: FieldControl,
  schema: v.GenericSchema<unknown, string>,
  whenMissing = 'Fill this in.',
) => scalar({ control: () => control, schema, empty: '', blank: '', whenMissing });

export const line = (maxLength = 200) =>
  written({ kind: 'text', format: 'words', maxLength }, lineUpTo(maxLength));
export const longText = (maxLength = 1000) => written({ kind: 'longText', maxLength }, textUpTo(maxLength));
export const code = written({ kind: 'text', format: 'code', maxLength: 60 }, lineUpTo(60));
export const name = written({ kind: 'text', format: 'name', maxLength: 120 }, lineUpTo(120), 'Enter a name.');
export const phone = written(
  { kind: 'text', format: 'phone', maxLength: 40 },
  lineUpTo(40),
  'Enter a phone number.',
);
export const email = written(
  { kind: 'text', format: 'email', maxLength: 254 },
  emailSchema,
  'Enter an e-mail address.',
);

export const date = scalar({
  control: () => ({ kind: 'date' }),
  schema: dateSchema,
  empty: '',
  blank: null,
  whenMissing: 'Choose a date.',
});

export const yesNo = scalar({
  control: () => ({ kind: 'yesNo' }),
  schema: v.boolean('Choose yes or no.'),
  empty: false,
  blank: false,
  whenMissing: 'Choose yes or no.',
});

const SUM: Scalar<number> = {
  control: () => ({ kind: 'money' }),
  schema: v.pipe(
    minorSchema,
    v.minValue(0, 'Enter 0 or more.'),
    v.maxValue(1e13, 'That amount is too large.'),
  ),
  empty: 0,
  blank: null,
  whenMissing: 'Enter an amount.',
};

/** A sum that the ledger bills. */
export const amount = scalar({
  ...SUM,
  problem: (value, { required }, { currency }) => (value || required ? amountProblem(value, currency) : null),
});

/** A value or an insurance limit. It is never billed, so it may pass the limit on amounts. */
export const worth = scalar({
  ...SUM,
  problem: (value, { required }, { currency }) =>
    required && !value ? amountProblem(value, currency) : null,
});

export function number(min: number, max: number, unit: Varying<string> = '', decimals = 0) {
  const [least, most] = [min, max].map((bound) => bound.toLocaleString('en-US', { useGrouping: max > 9999 }));
  const problem = `Enter a ${decimals ? '' : 'whole '}number from ${least} to ${most}.`;
  return scalar({
    control: (answers) => ({ kind: 'number', unit: settled(unit, answers), decimals }),
    schema: v.pipe(
      v.number(problem),
      v.check((value) => value >= min && value <= max && Number(value.toFixed(decimals)) === value, problem),
    ),
    empty: 0,
    blank: null,
    whenMissing: problem,
  });
}

export const percent = number(0.01, 100, '%', 2);
export const year = number(1500, 2100);

const optionsOf = (labels: Record<string, string>) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

/** One of the labels' keys. The first is the default, and what an unasked question reads as. */
export function choice<Value extends string>(labels: Record<Value, string>) {
  const values = Object.keys(labels) as [Value, ...Value[]];
  return scalar<Value>({
    control: () => ({ kind: 'choice', options: optionsOf(labels) }),
    schema: v.picklist(values, 'Choose one.'),
    empty: values[0],
    blank: values[0],
    whenMissing: 'Choose one.',
  });
}

/** Any number of the labels' keys, out of those that `offered` leaves. */
export function choices<Value extends string>(
  labels: Record<Value, string>,
  offered: (value: Value, answers: Answers) => boolean = () => true,
): Input<Value[]> {
  const valuesFor = (answers: Answers) =>
    (Object.keys(labels) as Value[]).filter((value) => offered(value, answers));
  return {
    blank: [],
    control: (answers) => ({
      kind: 'choices',
      options: valuesFor(answers).map((value) => ({ value, label: labels[value] })),
    }),
    problems: () => [],
    read: (raw, answers) => valuesFor(answers).filter((value) => Array.isArray(raw) && raw.includes(value)),
  };
}
