const SMALL =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');

const VALUES = new Map([
  ...SMALL.split(' ').map((word, index) => [word, index] as const),
  ...TENS.split(' ').map((word, index) => [word, 20 + 10 * index] as const),
  ['hundred', 100],
  ['thousand', 1000],
  ['lakh', 100_000],
  ['million', 1_000_000],
]);

const WORD = `(?:${[...VALUES.keys()].join('|')})\\b`;
const SPELLED = new RegExp(`\\b${WORD}(?:(?: |(?<=hundred|thousand)(?:,| and) )${WORD}){0,12}`, 'g');
const SPELLED_DAY = new RegExp(`\\b(${ORDINALS.join('|')})(?= (?:day|of|calendar|business)\\b| \\(\\d)`, 'g');

function valueOf(spelled: string) {
  let total = 0;
  let group = 0;
  for (const word of spelled.split(' ')) {
    const value = VALUES.get(word) ?? 0;
    if (value < 100) group += value;
    else if (value === 100) group = (group || 1) * 100;
    else [total, group] = [total + (group || 1) * value, 0];
  }
  return String(total + group);
}

const NUMBER = String.raw`\d(?:[\d,.]{0,14}\d)?`;
/** ISO codes that are normalized to `$`. `findCurrency` recovers the code from the original text. */
export const CURRENCY_CODES = 'usd|cad|aud|nzd|sgd|hkd|aed|sar|qar|pkr|bdt|zar|ngn|kes|ghs|php|myr|thb|chf';
const CURRENCIES = Object.entries({
  $: String.raw`(?:us|ca?|au?|nz) ?\$|\$|${CURRENCY_CODES}|dollars?`,
  '£': '£|gbp|pounds? sterling',
  '€': '€|eur|euros?',
  '₹': String.raw`₹|inr|rs\.?|rupees`,
}).map(([sign, names]) => ({
  sign,
  amount: new RegExp(
    String.raw`(?<![a-z])(?:${names}) ?(${NUMBER})|\b(${NUMBER}) ?(?!\$)(?:${names})(?![a-z]| ?\d)`,
    'g',
  ),
}));

const SAID_TWICE = new RegExp(
  String.raw`[$£€₹]?\b${NUMBER}(?:%|th)? \( ?([$£€₹]?${NUMBER}(?:%|st|nd|rd|th)?)(?: only)? ?\)`,
  'g',
);

/** Normalizes numbers and amounts: "thirty (30) days" as "30 days", "Fifty and 00/100 Dollars" as "$50". */
export function normalizeNumbers(words: string): string {
  const digits = words
    .replace(SPELLED, valueOf)
    .replace(SPELLED_DAY, (ordinal) => `${ORDINALS.indexOf(ordinal) + 1}th`)
    .replace(/ (?:and|&) (?:\d\d|no|xx)\/100(?:ths)?/g, '')
    .replace(/(\d) dollars (?:and )?(\d\d) cents/g, '$1.$2 dollars')
    .replace(/(\d) and (?:1|a) half/g, '$1.5')
    .replace(/ ?(?:%|\bper ?cent\b)/g, '%');
  return CURRENCIES.reduce(
    (text, { sign, amount }) =>
      text.replace(amount, (_, after?: string, before?: string) => sign + (after ?? before)),
    digits,
  ).replace(SAID_TWICE, '$1');
}
