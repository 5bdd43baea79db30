import * as v from 'valibot';

/** Crockford's base 32, which leaves out the letters that are mistaken for digits. */
export const INVITE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_LENGTH = 10;
export const INVITE_DAYS_VALID = 14;

const asIssued = (typed: string) =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/^.*#|[^A-Z\d]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

const NOT_A_CODE = `Enter the ${INVITE_LENGTH} letters and digits from your invitation.`;

/** Takes a code in any case and spacing, or the whole link that ends in it. */
export const inviteCodeSchema = v.pipe(
  v.string(),
  v.maxLength(300, NOT_A_CODE),
  v.transform(asIssued),
  v.length(INVITE_LENGTH, NOT_A_CODE),
);

export const formatInviteCode = (code: string) =>
  `${code.slice(0, INVITE_LENGTH / 2)}-${code.slice(INVITE_LENGTH / 2)}`;
