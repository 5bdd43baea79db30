import type { Answers, AnswerValues } from '../drafting/answers';
import { placeOf } from '../places/place';
import { addDays, formatDate } from '../values/dates';
import { formatMoney } from '../values/money';
import { particularsOf, type Particular } from './particulars';

const VARIABLE = /\{\{([a-z\d ]{1,60}?)(?: ([+-]\d{1,5}) days)?\}\}/g;

/** `{{tenant 1 name}}`, or for a date near another, `{{start date +14 days}}`. */
export const variable = (name: string, days = 0) =>
  days ? `{{${name} ${days > 0 ? '+' : ''}${days} days}}` : `{{${name}}}`;

function shown({ question, value }: Particular, days: number, { currency, jurisdiction }: Answers) {
  const { locale } = placeOf(jurisdiction);
  if (question.kind === 'money') return formatMoney(Number(value), currency, locale);
  return question.kind === 'date' ? formatDate(addDays(String(value), days), locale) : String(value);
}

/** Writes a lease's answers in place of variables. One that has no answer is named instead: "the deposit". */
export function variableFiller(answers: Answers) {
  const particulars = particularsOf(answers).filter(({ value }) => value);
  const named = (wanted?: string) => particulars.find(({ name }) => name === wanted);
  return {
    fill: (text: string) =>
      text.replace(VARIABLE, (_, name: string, days: string | undefined) => {
        const particular = named(name);
        return particular
          ? shown(particular, Number(days ?? 0), answers)
          : `the ${name.replace(/ \d+( name)?/, '')}`;
      }),
    canFill: (text: string) => [...text.matchAll(VARIABLE)].every(([, name]) => named(name)),
  };
}

/** The answers with every text among them passed through `change`, those in lists too. */
export function withTextsChanged(answers: Answers, change: (text: string) => string): Answers {
  const json = JSON.stringify(answers.values, (_, value: unknown) =>
    typeof value === 'string' ? change(value) : value,
  );
  return { ...answers, values: JSON.parse(json) as AnswerValues };
}
