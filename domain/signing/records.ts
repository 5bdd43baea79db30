import * as v from 'valibot';
import { defineCollection } from '../data/collection';
import { SIGNING_ROLES } from '../document/document';
import { instantSchema, timeZoneSchema } from '../values/dates';
import { emailSchema, idSchema, lineUpTo, nameSchema } from '../values/text';
import { consentSchema } from './consent';
import { markSchema } from './mark';

export const MAX_SIGNERS = 20;

const ofLease = { id: idSchema, managerId: idSchema, leaseId: idSchema };

export const signatureRequestSchema = v.object({
  ...ofLease,
  leaseVersionId: idSchema,
  versionNumber: v.number(),
  sha256: v.string(),
  title: v.string(),
  /** The asset type's lower-case word for the agreement: "lease" or "charter". */
  agreementNoun: v.string(),
  sender: v.object({ name: nameSchema, email: emailSchema }),
  timeZone: timeZoneSchema,
  locale: v.string(),
  consent: consentSchema,
  /** Printed on the certificate, and taken by the Verify page. */
  code: v.string(),
  status: v.picklist(['pending', 'completed', 'voided', 'expired']),
  sentAt: instantSchema,
  expiresAt: instantSchema,
  closedAt: v.nullable(instantSchema),
  /** Why the manager voided it, or a signer declined. */
  reason: v.string(),
  /** Where the audit trail ends, so that losing its last events shows too. */
  trail: v.object({ length: v.number(), hash: v.string() }),
  pdf: v.nullable(v.object({ sha256: v.string(), chunks: v.number(), sealed: v.boolean() })),
});
export type SignatureRequest = v.InferOutput<typeof signatureRequestSchema>;
export const signatureRequests = defineCollection('signatureRequests', signatureRequestSchema, {
  unindexed: ['consent', 'reason'],
});

export const inviteeSchema = v.object({
  name: nameSchema,
  email: emailSchema,
  role: v.picklist(SIGNING_ROLES),
  /** The party whose line they sign, as the lease names it. Empty for someone the lease does not name. */
  party: lineUpTo(120),
});
export type Invitee = v.InferOutput<typeof inviteeSchema>;

const signatureSchema = v.object({
  sha256: v.string(),
  mark: markSchema,
  consent: v.string(),
  device: v.string(),
});

export const signerSchema = v.object({
  ...ofLease,
  requestId: idSchema,
  ...inviteeSchema.entries,
  order: v.number(),
  status: v.picklist(['waiting', 'sent', 'viewed', 'signed', 'declined']),
  /** The manager, who signs with their account and gets no link. */
  inApp: v.boolean(),
  /** Goes up when the address is corrected, which ends every link made before. */
  linkSeries: v.number(),
  /** What the mail server made of the latest e-mail to them. */
  delivery: v.nullable(v.picklist(['queued', 'accepted', 'refused'])),
  remindedAt: v.nullable(instantSchema),
  signedAt: v.nullable(instantSchema),
  ip: v.nullable(v.string()),
  signature: v.nullable(signatureSchema),
  signatureImageKey: v.nullable(v.string()),
});
export type Signer = v.InferOutput<typeof signerSchema>;
export const signers = defineCollection('signers', signerSchema, { unindexed: ['signature'] });

const auditEventSchema = v.object({
  ...ofLease,
  requestId: idSchema,
  sequence: v.number(),
  type: v.picklist([
    'sent',
    'link_mailed',
    'not_delivered',
    'reminded',
    'address_corrected',
    'viewed',
    'consented',
    'signed',
    'declined',
    'voided',
    'expired',
    'completed',
    'pdf_made',
    'copy_mailed',
  ]),
  at: instantSchema,
  /** Whom it is about; empty when it is about the request itself. */
  name: v.string(),
  email: v.string(),
  ip: v.string(),
  device: v.string(),
  /** A reason, an earlier address, or the hash of what the event vouches for. */
  detail: v.string(),
  previousHash: v.string(),
  hash: v.string(),
});
export type AuditEvent = v.InferOutput<typeof auditEventSchema>;
export const auditEvents = defineCollection('auditEvents', auditEventSchema, {
  unindexed: ['detail', 'device'],
});

/** A signer's link, stored under its token's hash. */
export const signingLinks = defineCollection(
  'signingLinks',
  v.object({
    id: idSchema,
    requestId: idSchema,
    signerId: idSchema,
    series: v.number(),
    expiresAt: instantSchema,
  }),
);

/** A piece of a finished PDF, since a Firestore document holds at most 1 MiB. */
export const pdfChunks = defineCollection(
  'pdfChunks',
  v.object({ id: idSchema, requestId: idSchema, base64: v.string() }),
  { unindexed: ['base64'] },
);
