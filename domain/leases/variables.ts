import type { Answers, AnswerValues } from '../drafting/answers';
import { addDays } from '../values/dates';
import { particularsOf, written } from './particulars';

const VARIABLE = /\{\{([a-z\d ]{1,60}?)(?: ([+-]\d{1,5}) days)?\}\}/g;

/** `{{tenant 1 name}}`, or for a date near another, `{{start date +14 days}}`. */
export const variable = (name: string, days = 0) =>
  days ? `{{${name} ${days > 0 ? '+' : ''}${days} days}}` : `{{${name}}}`;

/** Writes a lease's answers in place of variables. One that has no answer is named instead: "the deposit". */
export function variableFiller(answers: Answers) {
  const particulars = particularsOf(answers).filter(({ value }) => value);
  const named = (wanted?: string) => particulars.find(({ name }) => name === wanted);
  return {
    fill: (text: string) =>
      text.replace(VARIABLE, (_, name: string, days: string | undefined) => {
        const particular = named(name);
        return particular
          ? written(
              days && particular.question.kind === 'date'
                ? { ...particular, value: addDays(String(particular.value), Number(days)) }
                : particular,
              answers,
            )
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
