import * as v from 'valibot';
import { instantSchema } from '../values/dates';
import { idSchema } from '../values/text';
import { defineCollection } from './collection';

/** Mail or a push that has yet to be delivered. It is deleted once it is, or once it never can be. */
const outgoingSchema = v.object({
  id: idSchema,
  kind: v.string(),
  payload: v.custom<object>((payload) => typeof payload === 'object' && payload !== null),
  attempts: v.number(),
  nextAttemptAt: instantSchema,
});
export type Outgoing = v.InferOutput<typeof outgoingSchema>;
export const outgoing = defineCollection('outgoing', outgoingSchema, { unindexed: ['payload'] });

/** How often something was tried in one hour. Its id is a hash, so it names nobody. */
export const attemptCounts = defineCollection(
  'attemptCounts',
  v.object({ id: idSchema, count: v.number(), expiresAt: instantSchema }),
);
