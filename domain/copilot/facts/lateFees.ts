import type { Passage } from '../text/passages';
import { wording } from '../text/wording';
import { everyStated, FIGURE, figureIn, firstStated, numberFrom } from './stated';

/** One part of what paying late costs: "$50", "5%", "$10 a day", "18% a year". */
export interface LateCharge {
  size: number;
  percent: boolean;
  per: 'day' | 'week' | 'month' | 'year' | null;
}

export interface LateFee {
  charges: LateCharge[];
  /** The smaller or larger charge applies, not all of them. */
  choice: 'lesser' | 'greater' | null;
  ceiling: LateCharge | undefined;
}

const LATENESS = wording(
  'late (payment |rent )?(fee|charge|penalt(y|ie))s?|late (payments?|rent)|(fails? to|not) pay (the )?rent',
  '(rent|payments?|install?ments?|amounts?|sums?) ~~ (late|overdue|past due|delinquent|delay*|not (been )?(paid|received|made)|(paid|received|made) after|unpaid)',
  '(overdue|past due|delinquent|delay* in|unpaid) (rent|pay*|amounts?|sums?)',
);
const CHARGING = wording(
  'fees?|charge*|penalt*|interest|surcharge|fine|additional|incur*|plus|extra|(each|every|per) day',
);
const NOT_LATENESS = wording(
  'returned|dishono*|bounce*|insufficient|nsf|deposit|legal fees|hold(ing)? ?over',
);
const AMOUNTS = new RegExp(`[$£€₹](?<money>${FIGURE})|\\b(?<percent>${FIGURE})%`, 'g');
const IS_RENT = wording('(rent|rental|payments?|install?ments?)( amount)?( of| is| shall be|:) $');
const IS_CEILING = wording(
  '(up to|maximum( of)?|exceed*|capp?(ed)? (at|of)|more than|limited to)( a total of)? $',
);
const PERIODS = [
  ['day', wording('(per|each|every) ([a-z]+ )?day|a day|daily|diem|(?<=/ ?)day')],
  ['week', wording('(per|a|each|every) week|weekly(?! rent)')],
  ['year', wording('annum|(per|a) year|annual(ly)?(?! rent)|yearly|apr')],
  ['month', wording('(per|a) month')],
] as const;

function lateFeeIn({ words, under }: Passage): LateFee | undefined {
  if (!(LATENESS.test(words) || LATENESS.test(under)) || !CHARGING.test(words)) return undefined;
  const fee: LateFee = { charges: [], choice: null, ceiling: undefined };
  for (const { index, 0: amount, groups } of words.matchAll(AMOUNTS)) {
    const before = words.slice(Math.max(0, index - 70), index).replace(/.*(?:[$£€₹%;])/, '');
    const after = words
      .slice(index + amount.length, index + amount.length + 45)
      .replace(/(?:[$£€₹%;,]| and | plus ).*/, '');
    const size = numberFrom(groups?.money ?? groups?.percent);
    const isRent = IS_RENT.test(before) && !/\blate \w+\W+$/.test(before);
    if (!size || isRent || NOT_LATENESS.test(before + after)) continue;

    const around = `${before.split(' ').slice(-5).join(' ')}${after}`;
    const per = PERIODS.find(([, period]) => period.test(around))?.[0] ?? null;
    const percent = Boolean(groups?.percent);
    const charge = {
      size,
      percent,
      per: per ?? (percent && /\binterest\b/.test(before + after) ? 'year' : null),
    };
    if (IS_CEILING.test(before)) fee.ceiling = charge;
    else fee.charges.push(charge);
  }
  if (/\b(?:lesser|lower of|is less|is lower)\b/.test(words)) fee.choice = 'lesser';
  else if (/\b(?:greater|higher|is more)\b/.test(words)) fee.choice = 'greater';
  return fee.charges.length > 0 || fee.ceiling ? fee : undefined;
}

export const findLateFees = (passages: Passage[]) => everyStated(passages, lateFeeIn);

const DAYS = '(?<figure>\\d+) (calendar )?days?';
const GRACE_PHRASES = [
  wording(`${DAYS}'? (of )?grace`),
  wording(`grace period( of| is|:) ${DAYS}`),
  wording(`(within|more than|unpaid( for)?) ${DAYS} (late|overdue|past|(of|after|from) ~ due)`),
];

/** Later sentences add fees for being later still, so only the first that charges one sets the grace. */
export function findGraceDays(passages: Passage[]) {
  const firstFee = firstStated(passages, lateFeeIn)?.passage;
  const relevant = passages.filter((passage) => passage === firstFee || passage.words.includes('grace'));
  return firstStated(relevant, ...GRACE_PHRASES.map(figureIn));
}
