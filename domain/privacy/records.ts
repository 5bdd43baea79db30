import * as v from 'valibot';
import { defineCollection } from '../data/collection';
import { instantSchema } from '../values/dates';
import { idSchema } from '../values/text';

const personSchema = v.object({ name: v.string(), email: v.string(), phone: v.string() });
export type Person = v.InferOutput<typeof personSchema>;

/** A closed account whose records are still to be erased, under the account's id. It is itself erased last. */
const deletionSchema = v.object({
  id: idSchema,
  /** Null once their records are gone, while a last look for late writes is pending. */
  person: v.nullable(personSchema),
  /** The steps that need not be repeated after a failure. */
  done: v.array(v.string()),
  requestedAt: instantSchema,
  dueAt: instantSchema,
});
export type Deletion = v.InferOutput<typeof deletionSchema>;
export const deletions = defineCollection('deletions', deletionSchema, { unindexed: ['person', 'done'] });
