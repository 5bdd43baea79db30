import * as v from 'valibot';
import { normalizeBase32 } from '../values/base32';

export const INVITE_LENGTH = 10;
export const INVITE_DAYS_VALID = 14;

const normalizeInviteCode = (text: string) => normalizeBase32(text.normalize('NFKC').replace(/^.*#/, ''));

const NOT_A_CODE = `Enter the ${INVITE_LENGTH} letters and digits from your invitation.`;

/** Takes a code in any case and spacing, or the whole link that ends in it. */
export const inviteCodeSchema = v.pipe(
  v.string(),
  v.maxLength(300, NOT_A_CODE),
  v.transform(normalizeInviteCode),
  v.length(INVITE_LENGTH, NOT_A_CODE),
);

export const formatInviteCode = (code: string) =>
  `${code.slice(0, INVITE_LENGTH / 2)}-${code.slice(INVITE_LENGTH / 2)}`;
