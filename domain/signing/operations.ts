import * as v from 'valibot';
import { defineOperation, fileSchema, noOutput } from '../data/operation';
import { instantSchema } from '../values/dates';
import { emailSchema, idSchema, lineUpTo, requestIdSchema, requiredLine, tokenSchema } from '../values/text';
import { codeSchema } from './code';
import { inviteesSchema } from './invitees';
import { markSchema } from './mark';
import { signerViewSchema } from './signerView';

export const LONGEST_REASON = 500;

const ofLink = { token: tokenSchema };
const ofRequest = { signatureRequestId: idSchema };
const ofSigner = { ...ofRequest, signerId: idSchema };

export const signatureInputSchema = v.object({
  mark: markSchema,
  consented: v.pipe(v.boolean(), v.value(true, 'Check the box to agree to sign electronically.')),
  /** Computed on the signer's device from the text that it showed. */
  shownHash: v.pipe(v.string(), v.maxLength(64)),
});
export type SignatureInput = v.InferOutput<typeof signatureInputSchema>;

export const sendForSignature = defineOperation({
  name: 'sendForSignature',
  access: 'manager',
  perHour: 120,
  input: v.object({
    requestId: requestIdSchema,
    versionId: idSchema,
    signers: inviteesSchema,
    /** The pending request that the manager has agreed to void. */
    replaces: v.nullable(idSchema),
  }),
  output: v.object(ofRequest),
});

export const remindSigner = defineOperation({
  name: 'remindSigner',
  access: 'manager',
  perHour: 120,
  input: v.object(ofSigner),
  output: noOutput,
});

export const correctSignerAddress = defineOperation({
  name: 'correctSignerAddress',
  access: 'manager',
  perHour: 30,
  input: v.object({ ...ofSigner, email: emailSchema }),
  output: noOutput,
});

export const voidSignatureRequest = defineOperation({
  name: 'voidSignatureRequest',
  access: 'manager',
  perHour: 120,
  input: v.object({ ...ofRequest, reason: lineUpTo(LONGEST_REASON) }),
  output: noOutput,
});

export const openOwnSigning = defineOperation({
  name: 'openOwnSigning',
  access: 'manager',
  input: v.object({ leaseId: idSchema }),
  output: signerViewSchema,
});

export const signInApp = defineOperation({
  name: 'signInApp',
  access: 'manager',
  perHour: 120,
  input: v.object({ leaseId: idSchema, ...signatureInputSchema.entries }),
  output: noOutput,
});

export const getUnsignedPdf = defineOperation({
  name: 'getUnsignedPdf',
  access: 'manager',
  heavy: true,
  perHour: 120,
  input: v.object({ versionId: idSchema }),
  output: fileSchema,
});

export const getSignedPdf = defineOperation({
  name: 'getSignedPdf',
  access: 'member',
  heavy: true,
  perHour: 300,
  input: v.object({ leaseId: idSchema }),
  output: fileSchema,
});

export const openSigningLink = defineOperation({
  name: 'openSigningLink',
  access: 'public',
  input: v.object(ofLink),
  output: signerViewSchema,
});

export const markViewed = defineOperation({
  name: 'markViewed',
  access: 'public',
  input: v.object(ofLink),
  output: noOutput,
});

export const signByLink = defineOperation({
  name: 'signByLink',
  access: 'public',
  perHour: 30,
  input: v.object({ ...ofLink, ...signatureInputSchema.entries }),
  output: noOutput,
});

export const declineToSign = defineOperation({
  name: 'declineToSign',
  access: 'public',
  perHour: 30,
  input: v.object({ ...ofLink, reason: requiredLine(LONGEST_REASON, 'Say why you are declining.') }),
  output: noOutput,
});

/** The finished PDF, or until there is one an unsigned copy to read and keep. */
export const getPdfByLink = defineOperation({
  name: 'getPdfByLink',
  access: 'public',
  heavy: true,
  perHour: 30,
  input: v.object(ofLink),
  output: fileSchema,
});

export const requestSignedCopies = defineOperation({
  name: 'requestSignedCopies',
  access: 'public',
  perHour: 20,
  input: v.object({ email: emailSchema }),
  output: noOutput,
});

export const verifyCertificate = defineOperation({
  name: 'verifyCertificate',
  access: 'public',
  input: v.object({ code: codeSchema }),
  output: v.nullable(
    v.object({
      /** The stored text still has its hash, and the audit trail is unbroken. */
      intact: v.boolean(),
      sha256: v.string(),
      pdfSha256: v.nullable(v.string()),
      timeZone: v.string(),
      sentAt: instantSchema,
      signatures: v.array(v.object({ role: v.string(), signedAt: instantSchema })),
    }),
  ),
});
