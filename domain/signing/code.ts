import * as v from 'valibot';
import { BASE32_ALPHABET, normalizeBase32 } from '../values/base32';

export const CODE_LENGTH = 16;

const NOT_A_CODE = `Enter the ${CODE_LENGTH} letters and digits of the verification code.`;

const grouped = (characters: string) => characters.replace(/.{4}(?=.)/g, '$&-');

export const codeFrom = (randomBytes: Uint8Array) =>
  grouped(Array.from(randomBytes, (byte) => BASE32_ALPHABET[byte % BASE32_ALPHABET.length]).join(''));

const normalizeCode = (text: string) => grouped(normalizeBase32(text));

/** A certificate's code, however it was copied or retyped. */
export const codeSchema = v.pipe(
  v.string(),
  v.maxLength(60, NOT_A_CODE),
  v.transform(normalizeCode),
  v.regex(/^\w{4}(-\w{4}){3}$/, NOT_A_CODE),
);
