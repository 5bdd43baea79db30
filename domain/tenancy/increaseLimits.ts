import { increasePercentOf } from '../calculators/renewal';
import { rentIncreaseCap } from '../places/moneyLimits';
import type { PlaceRules } from '../places/rules';
import { termMonths, wholeMonthsBetween } from '../places/tenancy';
import { noticeOfIncrease } from '../places/timeLimits';
import type { Book } from '../rent/book';
import { addDays, addMonths, earlier, later } from '../values/dates';
import { changeDates, periodStartFrom, rentBefore, type RentChange } from './rentChange';

/** The place's notice period and cap for a rent change, and whether it breaks them. Null: no rule is known. */
export function increaseLimits(book: Book, { from, amount }: RentChange, rules: PlaceRules | null) {
  if (!rules) return { notice: null, cap: null, objection: null };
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
  const tooSoon = isIncrease && notice !== null && from < earliest;
  const tooHigh = isIncrease && cap !== null && amount > cap.max;
  return {
    notice: notice && { ...notice, earliest, broken: tooSoon },
    cap: cap && { ...cap, broken: tooHigh },
    objection:
      tooSoon || tooHigh
        ? `This is past a limit in ${rules.name}. Change it, or say why it does not apply.`
        : null,
  };
}

const CUSTOMARY_NOTICE_DAYS = 30;

/** The first rent period that a modest increase could start with, given notice today. */
export function suggestedChangeDate(book: Book, rules: PlaceRules | null) {
  const { min, max } = changeDates(book);
  const { notice } = increaseLimits(book, { from: min, amount: rentBefore(book, min) }, rules);
  const afterNotice = addDays(book.today, notice?.days ?? CUSTOMARY_NOTICE_DAYS);
  return earlier(periodStartFrom(book, later(min, afterNotice)), max);
}
