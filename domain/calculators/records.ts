import * as v from 'valibot';
import { defineCollection } from '../data/collection';
import { instantSchema } from '../values/dates';
import { currencySchema } from '../values/money';
import { idSchema } from '../values/text';

export const CALCULATOR_KINDS = ['affordability', 'roi', 'proration', 'late-fee', 'renewal'] as const;
export type CalculatorKind = (typeof CALCULATOR_KINDS)[number];

const number = v.nullish(v.number());
const date = v.nullish(v.string());

/** Amounts are in minor units. Each calculator uses a few of these. */
const inputsSchema = v.object({
  rent: number,
  income: number,
  annualRent: number,
  annualExpenses: number,
  purchasePrice: number,
  from: date,
  to: date,
  dueDate: date,
  graceDays: number,
  lateFeeType: v.nullish(v.picklist(['flat', 'percent'])),
  flatFee: number,
  feePercent: number,
  lateFeeCap: number,
  increasePercent: number,
});
export type CalculatorInputs = v.InferOutput<typeof inputsSchema>;

const calcResultSchema = v.object({
  id: idSchema,
  ownerId: idSchema,
  propertyId: v.nullable(idSchema),
  kind: v.picklist(CALCULATOR_KINDS),
  currency: currencySchema,
  inputs: inputsSchema,
  /** A ratio, a percentage or minor units, by kind. */
  output: v.object({ value: v.number() }),
  createdAt: instantSchema,
});
export type CalcResult = v.InferOutput<typeof calcResultSchema>;
export const calcResults = defineCollection('calcResults', calcResultSchema, {
  unindexed: ['inputs', 'output'],
  serverTime: 'createdAt',
});
