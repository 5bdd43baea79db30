import * as v from 'valibot';
import { assetTypeSchema } from '../assets/assetType';
import { defineCollection } from '../data/collection';
import { answersSchema } from '../drafting/answers';
import { editsSchema } from '../leases/drafting';
import { instantSchema } from '../values/dates';
import { idSchema, nameSchema } from '../values/text';

const templateSchema = v.object({
  id: idSchema,
  ownerId: idSchema,
  name: nameSchema,
  assetType: assetTypeSchema,
  /** The sections that the manager wrote or edited, with variables in place of one lease's particulars. */
  body: v.string(),
  edits: editsSchema,
  answers: answersSchema,
  /** The length of the term, since its dates are not kept. */
  termMonths: v.nullable(v.number()),
  createdAt: instantSchema,
});
export type Template = v.InferOutput<typeof templateSchema>;
export const templates = defineCollection('templates', templateSchema, {
  unindexed: ['body', 'edits', 'answers'],
});
