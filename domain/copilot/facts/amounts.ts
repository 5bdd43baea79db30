import type { Passage } from '../text/passages';
import { DEPOSIT } from '../text/vocabulary';
import { wording } from '../text/wording';
import { FIGURE, figureIn, firstStated, MONEY, numberFrom } from './stated';

const PERIODS_A_YEAR = { week: 52, month: 12, quarter: 4, year: 1, day: null, hour: null };
type Period = keyof typeof PERIODS_A_YEAR;

/** Amounts here are in major units, as the lease writes them. */
export interface Rent {
  amount: number;
  sign: string;
  per: Period | undefined;
}

const RENT =
  '(?<!(pet|additional|parking|prorated|total|percentage) )(rent|rentals?|hire|(lease|monthly|weekly) payments?|(charter|base|licen[cs]e) (fee|price))';
const OTHER_CHARGE =
  '(late|deposit|pets?|parking|penalty|returned|increase*|utilit*|insurance|fee of|charge of)';
/** Words that stay on the subject: no other charge or amount comes between. */
const THEN = `((?!\\b${OTHER_CHARGE}\\b)[^$£€₹]){0,140}?`;
const EACH = String.raw`\)?,? ?(in advance )?((per|a|an|each|every|/) ?(calendar |flight )?(week|month|quarter|year|annum|day|hour|mo)|monthly|weekly|pcm|pw)`;

const RENT_PHRASES = [
  wording(`${RENT}${THEN}${MONEY}${EACH}`),
  wording(
    `(monthly|weekly|quarterly) (\\w+ )?(rent|rentals?|hire|licen[cs]e fee|payments?|install?ments?)${THEN}${MONEY}`,
  ),
  wording(`pay*${THEN}${MONEY}${EACH}(?! (for|toward*) ~ (pets?|parking|water|utilit*))`),
  wording(
    `(annual |yearly )?(base )?${RENT}(?! agreement)${THEN}${MONEY}(?! late| (per|a|/) ?(\\w+ )?(square|sq|rsf))`,
  ),
];

// Text before or after a match that shows the amount is not the rent.
const SURCHARGE_PREFIX = /\b(?:late|extra|fails? to|(?:fee|penalty) (?:equal to|of) [^.;]{0,30}) $/;
const DEPOSIT_SUFFIX = /^ (?:security |damage )?deposit/;

const PERIOD_WORDS: [Period, RegExp][] = [
  ['week', wording('week|weekly|pw')],
  ['month', wording('month|monthly|mo|pcm')],
  ['quarter', wording('quarter*')],
  ['year', wording('year|yearly|annu*')],
  ['hour', wording('hour')],
  ['day', wording('day')],
];

function periodIn(phrase: string) {
  const afterAmount = phrase.replace(/.*[$£€₹]/, '');
  const named = (words: string) => PERIOD_WORDS.find(([, word]) => word.test(words))?.[0];
  return named(afterAmount) ?? named(phrase.split(' ')[0] ?? '');
}

const createRentParser =
  (phrase: RegExp) =>
  ({ words }: Passage): Rent | undefined => {
    const match = phrase.exec(words);
    const amount = numberFrom(match?.groups?.figure);
    if (!match || !amount) return undefined;
    const precedingText = words.slice(0, match.index);
    const followingText = words.slice(match.index + match[0].length);
    if (SURCHARGE_PREFIX.test(precedingText) || DEPOSIT_SUFFIX.test(followingText)) return undefined;
    return { amount, sign: match.groups?.sign ?? '$', per: periodIn(match[0]) };
  };

export const findRent = (passages: Passage[]) => firstStated(passages, ...RENT_PHRASES.map(createRentParser));

/** Rent with no stated period is taken as monthly. Daily and hourly rates have no monthly figure. */
export function monthlyAmount({ amount, per = 'month' }: Rent) {
  const periods = PERIODS_A_YEAR[per];
  return periods ? (amount * periods) / 12 : undefined;
}

const DEPOSIT_PHRASES = [
  wording(`${DEPOSIT}(?! box)(:? (the |a )?(security )?deposit)?${THEN}${MONEY}`),
  wording(`\\w+:? ${MONEY}[^$£€₹]{0,40}? (as|for|towards?) ~ (security|deposit|bond)`),
  wording(`\\w+ ${MONEY} (refundable |security |damage ){0,2}(deposit|bond)`),
];
const depositInPeriods = (period: string) =>
  figureIn(wording(`${DEPOSIT} ~ (?<figure>${FIGURE}) ${period}('s|s'?)? (of )?(\\w+ )?rent`));
const [DEPOSIT_MONTHS, DEPOSIT_WEEKS] = [depositInPeriods('month'), depositInPeriods('week')];
const NO_DEPOSIT = wording('no (security |damage )?deposit', `^${DEPOSIT}: (none|nil|n/a|waived)`);

export function findDeposit(passages: Passage[], monthlyRent: number | undefined) {
  return firstStated(
    passages,
    ...DEPOSIT_PHRASES.map(figureIn),
    (passage) => {
      const months = DEPOSIT_MONTHS(passage) ?? ((DEPOSIT_WEEKS(passage) ?? 0) * 12) / 52;
      return months && monthlyRent ? Math.floor(months * monthlyRent * 100) / 100 : undefined;
    },
    ({ words }) => (NO_DEPOSIT.test(words) ? 0 : undefined),
  );
}
