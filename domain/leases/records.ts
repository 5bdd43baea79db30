import * as v from 'valibot';
import { assetTypeSchema } from '../assets/assetType';
import { defineCollection } from '../data/collection';
import { placeCodeSchema } from '../places/placeCode';
import { billingSchema } from '../rent/billing';
import { dateSchema, instantSchema, timeZoneSchema } from '../values/dates';
import { searchTermsSchema } from '../values/search';
import { emailSchema, idSchema, lineUpTo, nameSchema, phoneSchema } from '../values/text';
import { draftingSchema } from './drafting';
import { termsSchema } from './terms';

export const LEASE_STATUSES = ['draft', 'out_for_signature', 'signed', 'active', 'ended', 'voided'] as const;
export type LeaseStatus = (typeof LEASE_STATUSES)[number];

export const MAX_BODY_CHARACTERS = 60_000;

export const partySchema = v.object({
  role: v.picklist(['tenant', 'guarantor', 'lessor']),
  name: nameSchema,
  /** Empty only on a lease that was signed elsewhere. */
  email: v.union([v.literal(''), emailSchema]),
  phone: phoneSchema,
  /** The person who signs for a company or an owner. */
  representative: v.optional(lineUpTo(200)),
});
export type Party = v.InferOutput<typeof partySchema>;

/** Its terms and parties are those of the version signed or out for signature, else of the latest. */
const leaseSchema = v.object({
  id: idSchema,
  managerId: idSchema,
  lessorId: idSchema,
  propertyId: idSchema,
  unitId: idSchema,
  title: v.string(),
  assetType: assetTypeSchema,
  jurisdiction: placeCodeSchema,
  timeZone: timeZoneSchema,
  status: v.picklist(LEASE_STATUSES),
  ...termsSchema.entries,
  parties: v.array(partySchema),
  tenantIds: v.array(idSchema),
  /** The tenants' accounts, which may read the lease. Empty until it is signed, so drafts stay private. */
  memberIds: v.array(idSchema),
  latestVersionId: v.nullable(idSchema),
  latestVersionNumber: v.number(),
  signatureRequestId: v.nullable(idSchema),
  signedVersionId: v.nullable(idSchema),
  signedAt: v.nullable(instantSchema),
  signedElsewhere: v.boolean(),
  renewsLeaseId: v.nullable(idSchema),
  renewedByLeaseId: v.nullable(idSchema),
  /** Null until the lease is signed. */
  billing: v.nullable(billingSchema),
  searchTerms: searchTermsSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Lease = v.InferOutput<typeof leaseSchema>;
export const leases = defineCollection('leases', leaseSchema, {
  unindexed: ['parties', 'rentSteps', 'extras', 'signingCharges', 'metered'],
});

const leaseVersionSchema = v.object({
  id: idSchema,
  managerId: idSchema,
  leaseId: idSchema,
  number: v.number(),
  body: v.string(),
  sha256: v.string(),
  source: v.picklist(['generated', 'uploaded', 'edited']),
  frozen: v.boolean(),
  terms: termsSchema,
  parties: v.array(partySchema),
  jurisdiction: v.optional(placeCodeSchema),
  /** What made this version: "Edited “Pets”". */
  summary: v.optional(v.string()),
  createdAt: instantSchema,
});
export type LeaseVersion = v.InferOutput<typeof leaseVersionSchema>;
export const leaseVersions = defineCollection('leaseVersions', leaseVersionSchema, {
  unindexed: ['body', 'terms', 'parties'],
});

/** A version's answers and edits, under its id. Tenants can read a signed version, so these are kept apart. */
export const draftings = defineCollection(
  'draftings',
  v.object({ id: idSchema, managerId: idSchema, leaseId: idSchema, ...draftingSchema.entries }),
  { unindexed: Object.keys(draftingSchema.entries) },
);

/** Prescribed wording that a manager pasted once, for each later lease that needs it. */
export const officialTexts = defineCollection(
  'officialTexts',
  v.object({ id: idSchema, managerId: idSchema, itemId: v.string(), text: v.string() }),
  { unindexed: ['text'] },
);

const reminderSchema = v.object({
  id: idSchema,
  managerId: idSchema,
  leaseId: idSchema,
  leaseTitle: v.string(),
  dueDate: dateSchema,
  title: v.string(),
  detail: v.string(),
  cite: v.string(),
  done: v.boolean(),
  /** Null once the manager has been told. */
  notifyAt: v.nullable(instantSchema),
});
export type LeaseReminder = v.InferOutput<typeof reminderSchema>;
export const reminders = defineCollection('reminders', reminderSchema, { unindexed: ['detail'] });
