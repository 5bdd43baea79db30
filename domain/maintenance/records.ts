import * as v from 'valibot';
import { defineCollection } from '../data/collection';
import { mediaKeySchema } from '../media/mediaStore';
import { instantSchema } from '../values/dates';
import { idSchema, lineUpTo, phoneSchema, requiredLine, textUpTo } from '../values/text';
import { CATEGORIES } from './categories';

export const MOST_PHOTOS = 6;

export const URGENCIES = ['low', 'normal', 'emergency'] as const;
export type Urgency = (typeof URGENCIES)[number];

export const maintenanceStatusSchema = v.picklist(['open', 'in_progress', 'resolved', 'closed']);
export type MaintenanceStatus = v.InferOutput<typeof maintenanceStatusSchema>;

export const problemSchema = v.object({
  title: requiredLine(120, 'Say in a few words what is wrong.'),
  description: textUpTo(4000),
  category: v.picklist(CATEGORIES, 'Choose a category.'),
  urgency: v.picklist(URGENCIES),
  photoKeys: v.pipe(v.array(mediaKeySchema), v.maxLength(MOST_PHOTOS)),
});
export type Problem = v.InferOutput<typeof problemSchema>;

/** Both fields are empty until someone is assigned. */
export const contractorSchema = v.object({ name: lineUpTo(120), phone: phoneSchema });

const updateSchema = v.object({
  id: idSchema,
  by: v.picklist(['manager', 'tenant']),
  /** The status it moved to, if it moved. */
  status: v.nullable(maintenanceStatusSchema),
  /** The contractor it was given to, if that changed. */
  assignedTo: v.nullable(v.string()),
  note: v.string(),
  at: instantSchema,
});
export type MaintenanceUpdate = v.InferOutput<typeof updateSchema>;

const requestSchema = v.object({
  id: idSchema,
  managerId: idSchema,
  leaseId: idSchema,
  requesterId: idSchema,
  leaseTitle: v.string(),
  ...problemSchema.entries,
  status: maintenanceStatusSchema,
  contractor: contractorSchema,
  updates: v.array(updateSchema),
  /** Urgency, then time, as one value to order lists by. */
  rank: v.string(),
  createdAt: instantSchema,
  /** Set by the server once it has told the others. */
  announced: v.optional(v.boolean()),
});
export type MaintenanceRequest = v.InferOutput<typeof requestSchema>;
export const maintenanceRequests = defineCollection('maintenanceRequests', requestSchema, {
  serverTime: 'createdAt',
  unindexed: ['description', 'updates', 'contractor'],
});
