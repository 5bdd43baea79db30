import * as v from 'valibot';
import { defineOperation, fileSchema, noOutput } from '../data/operation';

/** A large account comes in several archives. Each names the file with which the next one starts. */
const nextPartSchema = v.object({
  number: v.pipe(v.number(), v.integer(), v.minValue(2), v.maxValue(10_000)),
  startsWith: v.pipe(v.string(), v.maxLength(500)),
});
export type NextPart = v.InferOutput<typeof nextPartSchema>;

export const downloadMyData = defineOperation({
  name: 'downloadMyData',
  access: 'member',
  heavy: true,
  perHour: 60,
  input: v.object({ part: v.nullish(nextPartSchema) }),
  output: v.object({ file: fileSchema, next: v.nullable(nextPartSchema) }),
});

export const deleteMyData = defineOperation({
  name: 'deleteMyData',
  access: 'signedIn',
  perHour: 5,
  input: v.object({ confirmed: v.pipe(v.boolean(), v.value(true, 'Check the box to go on.')) }),
  output: noOutput,
});
