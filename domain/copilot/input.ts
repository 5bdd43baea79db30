import { AppError } from '../errors/AppError';
import { MAX_BODY_CHARACTERS } from '../leases/records';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

/** Layout does not count toward the limit, so text may arrive this long and still fit once it is normalized. */
export const MAX_RAW_CHARACTERS = 5 * MAX_BODY_CHARACTERS;

/** Normalizes line endings and white space, and removes invisible formatting characters. */
const normalizeText = (raw: string) =>
  raw
    .normalize('NFC')
    .replace(/\r\n?|[\f\v\u0085\u2028\u2029]/g, '\n')
    .replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

/** Normalized text that is within the limits. Longer text is refused, never cut. */
export function reviewableText(raw: string): string {
  if (raw.length > MAX_RAW_CHARACTERS) throw new AppError('review_text_too_long');
  const text = normalizeText(raw);
  if (!text) throw new AppError('review_text_empty');
  if (text.length > MAX_BODY_CHARACTERS) throw new AppError('review_text_too_long');
  return text;
}
