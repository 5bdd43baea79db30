import * as v from 'valibot';
import { assetTypeSchema } from '../assets/assetType';
import { defineCollection } from '../data/collection';
import { placeCodeSchema } from '../places/placeCode';
import { consentSchema } from '../signing/consent';
import { instantSchema, timeZoneSchema } from '../values/dates';
import { amountOrZeroSchema, amountSchema, currencySchema } from '../values/money';
import { emailSchema, idSchema, nameSchema, textUpTo } from '../values/text';
import { finishedFormSchema, unfinishedFormSchema } from './form';
import { reportSchema } from './report';

/** What is on offer, as applicants see it. */
export const offerSchema = v.object({
  title: v.string(),
  address: v.string(),
  assetType: assetTypeSchema,
  jurisdiction: placeCodeSchema,
  timeZone: timeZoneSchema,
  /** Monthly. */
  rent: amountSchema,
  currency: currencySchema,
  lessorName: v.string(),
  manager: v.object({ name: nameSchema, email: emailSchema }),
});
export type Offer = v.InferOutput<typeof offerSchema>;

const ofUnit = {
  id: idSchema,
  managerId: idSchema,
  propertyId: idSchema,
  unitId: idSchema,
  offer: offerSchema,
  createdAt: instantSchema,
};

const applicationLinkSchema = v.object({ ...ofUnit, open: v.boolean(), received: v.number() });
export type ApplicationLink = v.InferOutput<typeof applicationLinkSchema>;
export const applicationLinks = defineCollection('applicationLinks', applicationLinkSchema, {
  unindexed: ['offer'],
});

const screeningSchema = v.object({
  state: v.picklist(['waiting', 'delayed', 'failed', 'complete']),
  /** The agency's words on a delay or a failure. */
  note: v.string(),
  askedAt: instantSchema,
  /** The callbacks already acted on. */
  eventIds: v.array(v.string()),
});

export const decisionSchema = v.object({
  outcome: v.picklist(['approved', 'conditional', 'declined']),
  /** The conditions, or anything else that the manager wants the applicant to read. */
  message: textUpTo(1000),
  reportPlayedPart: v.boolean(),
});
export type Decision = v.InferOutput<typeof decisionSchema>;

const applicationSchema = v.object({
  ...ofUnit,
  linkId: idSchema,
  applicantName: nameSchema,
  email: emailSchema,
  /** The mail server has not accepted the latest e-mail to the applicant. */
  undelivered: v.boolean(),
  /** Monthly; 0 until it is submitted. */
  income: amountOrZeroSchema,
  form: v.nullable(finishedFormSchema),
  /** What the applicant is asked to agree to, fixed here so that what is stored is what was shown. */
  authorization: consentSchema,
  consent: v.boolean(),
  status: v.picklist(['invited', 'submitted', 'screening', 'complete', 'approved', 'declined']),
  submittedAt: v.nullable(instantSchema),
  screening: v.nullable(screeningSchema),
  screeningRef: v.nullable(v.string()),
  result: v.nullable(reportSchema),
  decision: v.nullable(decisionSchema),
  leaseId: v.nullable(idSchema),
});
export type Application = v.InferOutput<typeof applicationSchema>;
export const applications = defineCollection('applications', applicationSchema, {
  unindexed: ['offer', 'form', 'authorization', 'screening', 'result', 'decision'],
});

/** Answers not yet submitted, under their application's id, where the manager cannot read them. */
export const applicationDrafts = defineCollection(
  'applicationDrafts',
  v.object({ id: idSchema, managerId: idSchema, email: emailSchema, form: unfinishedFormSchema }),
  { unindexed: ['form'] },
);

/** Proof of what was agreed or told, word for word. It outlasts the application, as the FCRA requires. */
const screeningRecordSchema = v.object({
  id: idSchema,
  managerId: idSchema,
  applicationId: idSchema,
  kind: v.picklist(['consent', 'withdrawal', 'certification', 'notice']),
  /** Who agreed, or was told. */
  name: nameSchema,
  email: emailSchema,
  wording: v.string(),
  at: instantSchema,
  ip: v.string(),
  device: v.string(),
});
export type ScreeningRecord = v.InferOutput<typeof screeningRecordSchema>;
export const screeningRecords = defineCollection('screeningRecords', screeningRecordSchema, {
  unindexed: ['wording', 'device'],
});

/** A link, stored under its token's hash. It names an application if it is one applicant's own. */
export const applicationTokens = defineCollection(
  'applicationTokens',
  v.object({ id: idSchema, linkId: idSchema, applicationId: v.nullable(idSchema), expiresAt: instantSchema }),
);
