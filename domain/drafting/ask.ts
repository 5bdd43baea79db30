import type { Answers, AnswerValue } from './answers';
import { settled, type Input, type Varying } from './inputs';
import type { Problem, Question, Step } from './question';

export interface Wording {
  label: Varying<string>;
  hint?: Varying<string>;
  required?: Varying<boolean>;
  /** Left out, it is always asked. */
  when?: (answers: Answers) => boolean;
}

interface Asking<Value> extends Wording {
  initial?: Varying<AnswerValue>;
  /** What is wrong with a well-formed value, given the other answers. */
  check?: (value: Value, answers: Answers) => string | false;
  /** It belongs to one lease or one asset, so a template drops it. True by default in the first three steps. */
  particular?: boolean;
}

/** A question. Calling it gives its answer, which is empty while it isn't asked, whatever was typed before. */
export interface Asked<Value = unknown> {
  (answers: Answers): Value;
  key: string;
  step: Step;
  particular: boolean;
  applies(answers: Answers): boolean;
  /** The value as the form holds it, or else its default. */
  raw(answers: Answers): AnswerValue;
  question(answers: Answers): Question;
  problems(answers: Answers): Problem[];
}

export const promptOf = (key: string, { label, hint = '', required = false }: Wording, answers: Answers) => ({
  key,
  label: settled(label, answers),
  hint: settled(hint, answers),
  required: settled(required, answers),
});

export function ask<Value>(
  step: Step,
  key: string,
  input: Input<Value>,
  asking: Asking<Value>,
): Asked<Value> {
  const { when: applies = () => true, initial = input.blank, required = false, check } = asking;
  const raw = (answers: Answers) => {
    const given = answers.values[key];
    return given === undefined ? settled(initial, answers) : given;
  };
  const read = (answers: Answers) => input.read(applies(answers) ? raw(answers) : input.blank, answers);

  function problems(answers: Answers) {
    const found = input.problems(
      { path: key, raw: raw(answers), required: settled(required, answers) },
      answers,
    );
    const message = found.length === 0 && check?.(read(answers), answers);
    return message ? [{ path: key, message }] : found;
  }

  return Object.assign(read, {
    key,
    step,
    particular: asking.particular ?? ['asset', 'jurisdiction', 'parties'].includes(step),
    applies,
    raw,
    problems,
    question: (answers: Answers) => ({ ...promptOf(key, asking, answers), ...input.control(answers) }),
  });
}
