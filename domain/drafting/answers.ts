import * as v from 'valibot';
import { assetTypeSchema } from '../assets/assetType';
import { placeCodeSchema } from '../places/placeCode';
import { currencySchema } from '../values/money';
import { lineUpTo } from '../values/text';

const MAX_CHARACTERS = 80_000;

const keySchema = v.pipe(v.string(), v.regex(/^[a-zA-Z][\w.-]{0,79}$/));
const cellSchema = v.nullish(v.union([v.string(), v.pipe(v.number(), v.finite()), v.boolean()]), null);
const valueSchema = v.union([cellSchema, v.array(v.string()), v.array(v.record(keySchema, cellSchema))]);

export type Cell = v.InferOutput<typeof cellSchema>;
export type AnswerValue = v.InferOutput<typeof valueSchema>;
export type AnswerValues = Record<string, AnswerValue>;

/** The shape of the wizard's state, finished or not. Each question holds the rules for its own value. */
export const answersSchema = v.object({
  assetType: assetTypeSchema,
  jurisdiction: placeCodeSchema,
  currency: currencySchema,
  /** By question key. A question with no entry has its default. */
  values: v.pipe(
    v.record(keySchema, valueSchema),
    v.check((values) => JSON.stringify(values).length <= MAX_CHARACTERS, 'These answers are too long.'),
  ),
  /** By finding id: why the manager kept an answer that is past a local limit. */
  reasons: v.pipe(v.record(keySchema, lineUpTo(300)), v.maxEntries(100)),
});
export type Answers = v.InferOutput<typeof answersSchema>;

export const withValues = (answers: Answers, values: AnswerValues): Answers => ({
  ...answers,
  values: { ...answers.values, ...values },
});
