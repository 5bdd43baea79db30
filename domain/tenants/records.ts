import * as v from 'valibot';
import { defineCollection } from '../data/collection';
import { instantSchema } from '../values/dates';
import { searchTermsSchema } from '../values/search';
import { emailSchema, idSchema, nameSchema, phoneSchema } from '../values/text';

const tenantSchema = v.object({
  id: idSchema,
  managerId: idSchema,
  /** The tenant's account, once they have accepted an invitation. */
  userId: v.nullable(idSchema),
  name: nameSchema,
  /** Empty for a tenant brought in without an address. */
  email: v.union([v.literal(''), emailSchema]),
  phone: phoneSchema,
  sortName: v.string(),
  searchTerms: searchTermsSchema,
  createdAt: instantSchema,
});
export type Tenant = v.InferOutput<typeof tenantSchema>;
export const tenants = defineCollection('tenants', tenantSchema);
