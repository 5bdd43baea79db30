import { dayIn } from '../values/dates';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = `(?:${MONTHS.join('|')})[a-z]{0,6}\\.?`;
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';

export const WRITTEN_DATE = new RegExp(
  `\\b(?:${MONTH} ${DAY},? \\d{4}|${DAY} (?:day )?(?:of )?${MONTH},? \\d{4}|\\d{4}-\\d\\d-\\d\\d|\\d\\d?[/.]\\d\\d?[/.]\\d{4})\\b`,
  'gi',
);

/** Every day that a written date could mean: 3/4/2027 has two. */
export function readingsOf(written: string) {
  const numbers = (written.match(/\d+/g) ?? []).map(Number);
  const year = numbers.find((number) => number > 31);
  const [first = 0, second = 0] = numbers.filter((number) => number !== year);
  const day = (month: number, date: number) => dayIn(`${year}-${String(month).padStart(2, '0')}`, date);
  const named = MONTHS.findIndex((month) => written.toLowerCase().includes(month)) + 1;
  if (named) return [day(named, first)];
  return numbers[0] === year ? [day(first, second)] : [day(first, second), day(second, first)];
}
