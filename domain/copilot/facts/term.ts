import { isCalendarDate, type CalendarDate } from '../../values/dates';
import type { Passage } from '../text/passages';
import { LEASE } from '../text/vocabulary';
import { wording } from '../text/wording';
import { firstStated } from './stated';

/** `date` is null where the digits could be read either way round. */
export interface WrittenDate {
  written: string;
  date: CalendarDate | null;
}

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = `(${MONTHS.join('|')})*\\.?`;
const DAY = '\\d{1,2} ?(st|nd|rd|th)?';
const DATE = `(?<date>\\d{4}-\\d\\d-\\d\\d|${MONTH} ${DAY},? \\d{4}|(?<!\\d)${DAY} (day )?(of )?${MONTH},? \\d{4}|(?<!\\d)\\d{1,2}[/.-]\\d{1,2}[/.-](\\d{4}|\\d\\d))`;
const TIME = '(at \\d{1,2}(:\\d\\d)? ?[a-z.]{2,8} )';
const NEARBY = `:? ${TIME}?[^\\d;]{0,45}?`;

const STARTS = [
  wording(`(begin*|commenc*|start*|move in)${NEARBY}${DATE}`),
  wording(`(term|period|runs?|${LEASE})(:| ~ from) (the )?${DATE}`),
  wording(`from (the )?${DATE},? (to|until|through|till)`),
];
const ENDS = [
  wording(`(?<!year )(end|ends|ending|expir*|terminat*)${NEARBY}${DATE}`),
  wording(`\\d{2,4} ~ (to|until|through|till) (the )?${DATE}`),
];
const LENGTH =
  "(?<length>\\d+ (day|week|month|year))s?(?!s?'? (prior|before|after|of|from the date|written|notice))";
const LENGTHS = [
  wording(`(term|duration|(lease|rental|hire|charter) period)(:| ~ (of|is|be|for)) ${LENGTH}`),
  wording(`(${LEASE}|let|leased|rented) ~ for ${LENGTH}`),
  wording(`for a period of ${LENGTH}(?=,? (commenc*|begin*|start*|from|with effect))`),
  wording(`${LENGTH} (fixed )?(term|${LEASE})`),
];

/** `dayFirst` is undefined when the place, and so its way of writing dates, is unknown. */
function dateFrom(written: string, dayFirst: boolean | undefined): CalendarDate | null {
  if (isCalendarDate(written)) return written;
  const numbers = (written.match(/\d+/g) ?? []).map((digits) => digits.padStart(2, '0'));
  const year = numbers.at(-1)?.padStart(4, '20');
  const [first, second] = numbers;
  const named = MONTHS.findIndex((month) => written.includes(month)) + 1;
  const readings = named
    ? [`${year}-${String(named).padStart(2, '0')}-${first}`]
    : [`${year}-${first}-${second}`, `${year}-${second}-${first}`];
  const [monthFirstReading = null, dayFirstReading] = [...new Set(readings)].filter(isCalendarDate);
  if (!dayFirstReading || dayFirst === false) return monthFirstReading;
  return dayFirst ? dayFirstReading : null;
}

export function findTerm(passages: Passage[], dayFirst: boolean | undefined) {
  const dateIn =
    (phrase: RegExp) =>
    (passage: Passage): WrittenDate | undefined => {
      const written = phrase.exec(passage.words)?.groups?.date;
      return written ? { written, date: dateFrom(written, dayFirst) } : undefined;
    };
  const lengthIn = (phrase: RegExp) => (passage: Passage) => phrase.exec(passage.words)?.groups?.length;
  return {
    start: firstStated(passages, ...STARTS.map(dateIn)),
    end: firstStated(passages, ...ENDS.map(dateIn)),
    length: firstStated(passages, ...LENGTHS.map(lengthIn)),
  };
}
