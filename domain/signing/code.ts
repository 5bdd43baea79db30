import * as v from 'valibot';

/** Crockford's base 32, which leaves out the letters that pass for digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 16;

const NOT_A_CODE = `Enter the ${CODE_LENGTH} letters and digits of the verification code.`;

const grouped = (characters: string) => characters.replace(/.{4}(?=.)/g, '$&-');

export const codeFrom = (randomBytes: Uint8Array) =>
  grouped(Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join(''));

const asPrinted = (typed: string) =>
  grouped(
    typed
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  );

/** A certificate's code, however it was copied or retyped. */
export const codeSchema = v.pipe(
  v.string(),
  v.maxLength(60, NOT_A_CODE),
  v.transform(asPrinted),
  v.regex(/^\w{4}(-\w{4}){3}$/, NOT_A_CODE),
);
