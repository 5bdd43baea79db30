import type { Row } from '../document/document';
import type { Answers } from '../drafting/answers';
import type { Question, Step } from '../drafting/question';
import { askedNow } from '../drafting/questionsFor';
import { placeOf } from '../places/place';
import { formatDate } from '../values/dates';
import { formatMoney } from '../values/money';
import type { PrivateFacts } from './masking';

/** One answer, or one cell of a list. */
export interface Particular {
  /** Its key in words: "start date", "tenant 1 name". */
  name: string;
  question: Question;
  step: Step;
  value: unknown;
}

const inWords = (key: string) => key.replace(/[A-Z]/g, ' $&').toLowerCase();

export const particularsOf = (answers: Answers): Particular[] =>
  askedNow(answers).flatMap((asked): Particular[] => {
    const [{ step }, question, value] = [asked, asked.question(answers), asked(answers)];
    const name = inWords(asked.key);
    if (question.kind !== 'list') return [{ name, question, step, value }];
    return (value as Record<string, unknown>[]).flatMap((item, index) =>
      question.fields.map((field) => ({
        name: `${name.replace(/s$/, '')} ${index + 1} ${inWords(field.key)}`,
        question: field,
        step,
        value: item[field.key],
      })),
    );
  });

/** Whether an answer names people, or tells how to reach or identify someone or something. */
export function privacyOf({ name, question, step }: Particular): 'name' | 'contact' | null {
  if (question.kind !== 'text') return null;
  if (['email', 'phone', 'code'].includes(question.format) || name.endsWith('address')) return 'contact';
  return question.format === 'name' || step === 'parties' ? 'name' : null;
}

/** The ways in which a private answer may be written: an address is often just its street. */
export function spellingsOf({ value }: Particular) {
  const whole = typeof value === 'string' ? value : '';
  const parts = whole.split(/, | and /).filter((part, index) => index === 0 || /^\d+ \D/.test(part));
  return [...new Set([whole, ...parts])].filter((spelling) => spelling.length > 1);
}

export function privateFactsOf(answers: Answers): PrivateFacts {
  const all = particularsOf(answers);
  const those = (privacy: string) => all.filter((particular) => privacyOf(particular) === privacy);
  return {
    names: those('name').map(({ name, value }) => ({ name: String(value), role: name.replace(/ .*/, '') })),
    phrases: those('contact').flatMap(spellingsOf),
  };
}

/** An answer as the lease would print it. */
export function written({ question, value }: Particular, { currency, jurisdiction }: Answers) {
  const { locale } = placeOf(jurisdiction);
  switch (question.kind) {
    case 'money':
      return formatMoney(Number(value), currency, locale);
    case 'date':
      return formatDate(String(value), locale);
    case 'number':
      return `${String(value)} ${question.unit}`.replace(/ (%?)$/, '$1');
    case 'yesNo':
      return value ? 'Yes' : 'No';
    case 'choice':
    case 'choices': {
      const picked = question.options.filter((option) => [value].flat().includes(option.value));
      return picked.map(({ label }) => label).join(', ') || 'None';
    }
    default:
      return String(value);
  }
}

/** Answers about the asset and its rules that were picked, not typed, and so can hold nothing private. */
export const impersonalFactsOf = (answers: Answers): Row[] =>
  particularsOf(answers)
    .filter(
      ({ step, question }) =>
        ['asset', 'rules'].includes(step) && (question.kind === 'yesNo' || 'options' in question),
    )
    .map((particular) => ({ label: particular.question.label, value: written(particular, answers) }));
