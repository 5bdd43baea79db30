/** Crockford's base 32, which omits the letters that are mistaken for digits. */
export const BASE32_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Upper-cases `text`, removes separators, and maps O to 0 and I or L to 1. */
export const normalizeBase32 = (text: string) =>
  text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
