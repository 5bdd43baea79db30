import { normalizeNumbers } from './numbers';

/** Many words for one thing become one, so that each detector need know only that one. */
const SAME_MEANING: [RegExp, string][] = [
  [/\b(?:sub ?)?(?:land ?lord|landlady|lessor|licensor|(?:home|ship)?owner)s?\b/g, 'landlord'],
  [
    /\b(?:the (?:rental |leasing |charter )?company|management(?= (?:may|shall|will|is|has|reserves)\b)|we|us)\b/g,
    'landlord',
  ],
  [
    /\b(?:sub ?)?(?:tenant|lessee|licensee|resident|renter|hirer|charterer|lodger|contract holder)s?\b/g,
    'tenant',
  ],
  [/\b(?:you|customer|i(?= (?:agree|will|shall|am|have|hereby|understand|waive|release)\b))\b/g, 'tenant'],
  [/\bour\b/g, "landlord's"],
  [/\b(?:your|my)\b/g, "tenant's"],
  [/\b(?:the |said ){1,2}(?=landlord|tenant)/g, ''],
  [/\b(landlord|tenant)'(?!s)/g, "$1's"],
  [
    /\blandlord(?:,| and| or| and\/or) (?:its|his|her|their|landlord's) (?:\w+ ){0,2}(?:agents?|employees|representatives?|officers)\b(?:(?!tenant |landlord )[\w, ]){0,100}?(?= (?:may|shall|will|can)\b)/g,
    'landlord',
  ],
  [
    /\b(?:attorney|lawyer|solicitor|counsel|legal)(?:'s|s'|s)? (?:fees?|costs|expenses|bills)\b/g,
    'legal fees',
  ],
  [/\b(?:can't|cannot)\b/g, 'can not'],
  [/\bwon't\b/g, 'will not'],
  [/n't\b/g, ' not'],
  [/\b(sub|non|re|pre) (?=let|leas|refund|return|pay|paid|ent[er]|renew|complian|deliver|lend)/g, '$1'],
  [/\b(?:hereby|expressly|irrevocably|knowingly|voluntarily|unconditionally),? (?:and )?/g, ''],
  [/\bjudgement/g, 'judgment'],
];

/** A passage as the detectors read it: lower case, one line, plain punctuation, digits, two party names. */
export function plainWords(text: string): string {
  const plain = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/([a-z])-\n(?=[a-z])/g, '$1')
    .replace(/[‘’‚`´ʼ]/g, "'")
    .replace(/["“”„«»*#]|\(s\)|\/-/g, '')
    .replace(/(?<!\d)[-‐-―]|[-‐-―](?!\d)|[_|]|\.{3,}/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  return SAME_MEANING.reduce(
    (words, [pattern, word]) => words.replace(pattern, word),
    normalizeNumbers(plain),
  );
}
