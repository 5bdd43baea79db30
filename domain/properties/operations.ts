import * as v from 'valibot';
import { defineOperation } from '../data/operation';
import { idSchema, requestIdSchema } from '../values/text';
import { propertyDetailsSchema, unitDetailsSchema } from './records';

export const createProperty = defineOperation({
  name: 'createProperty',
  access: 'manager',
  input: v.object({
    requestId: requestIdSchema,
    ...propertyDetailsSchema.entries,
    units: v.pipe(
      v.array(unitDetailsSchema),
      v.nonEmpty(),
      v.maxLength(500, 'Add at most 500 units at once.'),
    ),
  }),
  output: v.object({ propertyId: idSchema }),
});
