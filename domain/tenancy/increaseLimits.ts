import { increasePercentOf } from '../calculators/renewal';
import { rentIncreaseCap } from '../places/moneyLimits';
import type { PlaceRules } from '../places/rules';
import { termMonths, wholeMonthsBetween } from '../places/tenancy';
import { noticeOfIncrease } from '../places/timeLimits';
import type { Book } from '../rent/book';
import { addDays, addMonths } from '../values/dates';
import { rentBefore, type RentChange } from './rentChange';

/** The place's notice period and cap for a rent change, and whether it breaks them. Null: no rule is known. */
export function increaseLimits(book: Book, { from, amount }: RentChange, rules: PlaceRules | null) {
  if (!rules) return { notice: null, cap: null };
  const { lease, today } = book;
  const current = rentBefore(book, from);
  const isIncrease = amount > current;
  const notice = noticeOfIncrease(rules, {
    tenancyMonths: wholeMonthsBetween(lease.startDate, from),
    termMonths: termMonths(lease),
    increasePercent: increasePercentOf(current, amount),
  });
  // A cap binds a year's increases together, so it is measured from the rent of a year before.
  const yearBefore = rentBefore(book, addDays(addMonths(from, -12), 1));
  const cap = rentIncreaseCap(rules, { ...lease, rentAmount: Math.min(yearBefore, current) });
  const earliest = addDays(today, notice?.days ?? 0);
  return {
    notice: notice && { ...notice, earliest, broken: isIncrease && from < earliest },
    cap: cap && { ...cap, broken: isIncrease && amount > cap.max },
  };
}
