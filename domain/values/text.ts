import * as v from 'valibot';

/** Trimmed text that may be empty. */
export const textUpTo = (limit: number) =>
  v.pipe(
    v.string(),
    v.trim(),
    // A lazy message keeps Intl's slow initialization out of startup.
    v.maxLength(limit, () => `Use at most ${limit.toLocaleString('en-US')} characters.`),
  );

export const requiredText = (limit: number, whenEmpty: string) =>
  v.pipe(textUpTo(limit), v.nonEmpty(whenEmpty));

/** Pasted names and labels often carry line breaks, tabs and invisible marks. */
export const oneLine = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

export const lineUpTo = (limit: number) => v.pipe(textUpTo(limit), v.transform(oneLine));
export const requiredLine = (limit: number, whenEmpty: string) =>
  v.pipe(lineUpTo(limit), v.nonEmpty(whenEmpty));

export const nameSchema = requiredLine(120, 'Enter a name.');
export const phoneSchema = lineUpTo(40);
export const countrySchema = v.pipe(v.string(), v.regex(/^[A-Z]{2}$/, 'Choose a country.'));

const NOT_AN_ADDRESS = 'Enter an e-mail address, such as name@example.com.';
export const emailSchema = v.pipe(
  lineUpTo(254),
  v.toLowerCase(),
  v.rfcEmail(NOT_AN_ADDRESS),
  v.regex(/\.[a-z0-9-]{2,}$/, NOT_AN_ADDRESS),
);

/** A document's id. It holds no slash, so it cannot name another path. */
export const idSchema = v.pipe(v.string(), v.regex(/^(?!__)[\w-]{1,200}$/));
/** Made on the device, once per thing the user means to create, so that a repeat creates nothing. */
export const requestIdSchema = v.pipe(v.string(), v.regex(/^[a-zA-Z0-9][\w-]{7,63}$/));
/** The secret in an e-mailed link. */
export const tokenSchema = v.pipe(v.string(), v.maxLength(300));

export const plural = (count: number, one: string, many = `${one}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? one : many}`;

/** "A", "A and B", "A, B and C". Hermes has no `Intl.ListFormat`. */
export const listOf = (items: readonly string[], conjunction = 'and') =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;

export const capitalized = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
