import * as v from 'valibot';
import { defineCollection } from '../data/collection';
import { instantSchema } from '../values/dates';
import { searchTermsSchema } from '../values/search';
import { emailSchema, idSchema, nameSchema, phoneSchema } from '../values/text';

export const contactSchema = v.object({
  name: nameSchema,
  /** Empty for a tenant brought in without an address. */
  email: v.union([v.literal(''), emailSchema]),
  phone: phoneSchema,
});
export type Contact = v.InferOutput<typeof contactSchema>;

const tenantSchema = v.object({
  id: idSchema,
  managerId: idSchema,
  /** The tenant's account, once they have accepted an invitation. */
  userId: v.nullable(idSchema),
  ...contactSchema.entries,
  /** What the manager may know of the latest invitation. `by_hand` is a code that they pass on themselves. */
  invitation: v.nullable(
    v.object({
      state: v.picklist(['sending', 'delivered', 'undeliverable', 'by_hand']),
      email: v.string(),
      at: instantSchema,
    }),
  ),
  sortName: v.string(),
  searchTerms: searchTermsSchema,
  createdAt: instantSchema,
});
export type Tenant = v.InferOutput<typeof tenantSchema>;
export const tenants = defineCollection('tenants', tenantSchema);

/** A tenant's one live invite code, stored under the tenant's id. Only the server reads it. */
export const invites = defineCollection(
  'invites',
  v.object({
    id: idSchema,
    managerId: idSchema,
    email: v.string(),
    codeHash: v.string(),
    expiresAt: instantSchema,
  }),
);
