import * as v from 'valibot';
import { defineOperation } from '../data/operation';
import { termsSchema } from '../leases/terms';
import { dateSchema } from '../values/dates';
import { idSchema } from '../values/text';
import { rollEntrySchema } from './rollEntry';

export const ROWS_PER_CALL = 100;

/** What holds for every row of one import. */
export const importChoicesSchema = v.object({
  lessorId: idSchema,
  billFrom: dateSchema,
  afterEnd: termsSchema.entries.afterEnd,
});
export type ImportChoices = v.InferOutput<typeof importChoicesSchema>;

const outcomeSchema = v.object({
  status: v.picklist(['added', 'present', 'over_limit', 'refused']),
  problem: v.optional(v.string()),
});
export type ImportOutcome = v.InferOutput<typeof outcomeSchema>;

/** Safe to repeat without a request id: a row is known by its property, unit, tenants and start. */
export const importRows = defineOperation({
  name: 'importRows',
  access: 'manager',
  input: v.object({
    ...importChoicesSchema.entries,
    entries: v.pipe(v.array(rollEntrySchema), v.maxLength(ROWS_PER_CALL)),
  }),
  output: v.object({ outcomes: v.array(outcomeSchema) }),
});
