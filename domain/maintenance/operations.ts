import * as v from 'valibot';
import { defineOperation, noOutput } from '../data/operation';
import { idSchema, requestIdSchema, textUpTo } from '../values/text';
import { contractorSchema, maintenanceStatusSchema } from './records';

/** Whatever is left out stays as it is. */
export const changeSchema = v.object({
  status: v.optional(maintenanceStatusSchema),
  contractor: v.optional(contractorSchema),
  note: textUpTo(1000),
});
export type MaintenanceChange = v.InferOutput<typeof changeSchema>;

export const updateMaintenance = defineOperation({
  name: 'updateMaintenance',
  access: 'member',
  perHour: 120,
  input: v.object({ requestId: requestIdSchema, maintenanceId: idSchema, ...changeSchema.entries }),
  output: noOutput,
});
