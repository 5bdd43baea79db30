import * as v from 'valibot';
import { dateSchema, todayIn, type Instant } from '../values/dates';
import { markSchema } from './mark';
import { signatureRequestSchema, signerSchema, type Signer } from './records';
import { signerIn, statusAt, type Signing } from './signing';

const signatorySchema = v.object({
  ...v.pick(signerSchema, ['id', 'name', 'role', 'party', 'status', 'signedAt']).entries,
  mark: v.nullable(markSchema),
});

/** All that a signer may know of a request. The others' addresses and devices stay out of it. */
const progressSchema = v.object({
  ...v.pick(signatureRequestSchema, [
    'title',
    'agreementNoun',
    'versionNumber',
    'sha256',
    'sender',
    'timeZone',
    'locale',
    'consent',
    'status',
    'expiresAt',
  ]).entries,
  /** Null until everyone has signed. */
  code: v.nullable(v.string()),
  today: dateSchema,
  signer: signatorySchema,
  signers: v.array(signatorySchema),
});
export type Progress = v.InferOutput<typeof progressSchema>;

/** The body is null once the request is voided or has expired. */
export const signerViewSchema = v.object({ progress: progressSchema, body: v.nullable(v.string()) });
export type SignerView = v.InferOutput<typeof signerViewSchema>;

export const signatoryOf = ({ id, name, role, party, status, signedAt, signature }: Signer) => ({
  id,
  name,
  role,
  party,
  status,
  signedAt,
  mark: signature?.mark ?? null,
});

export function progressOf(signing: Signing, signerId: string, now: Instant): Progress {
  const { request } = signing;
  const { title, versionNumber, sha256, sender, timeZone, locale, consent, expiresAt } = request;
  return {
    title,
    agreementNoun: request.agreementNoun,
    versionNumber,
    sha256,
    sender,
    timeZone,
    locale,
    consent,
    expiresAt,
    status: statusAt(request, now),
    code: request.status === 'completed' ? request.code : null,
    today: todayIn(timeZone, now),
    signer: signatoryOf(signerIn(signing, signerId)),
    signers: signing.signers.map(signatoryOf),
  };
}
