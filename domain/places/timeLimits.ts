import { addDays, weekdayOf, type CalendarDate } from '../values/dates';
import type { Fact, NoticeTier, PlaceRules } from './rules';

export interface DayLimit extends Fact {
  days: number;
}

type Circumstances = Partial<Record<NoticeTier['on'], number | null>>;

const dayLimit = ({ cite, basis, note }: Fact, days: number): DayLimit => ({ days, cite, basis, note });

/** The fewest grace days that a lease with a late fee may give. */
export const minimumGrace = ({ grace }: PlaceRules) => (grace?.days ? dayLimit(grace, grace.days) : null);

/** The least notice before the landlord enters, where the law names a number of hours. */
export function minimumEntryNotice({ entryNotice }: PlaceRules): (Fact & { hours: number }) | null {
  return entryNotice?.hours ? { ...entryNotice, hours: entryNotice.hours } : null;
}

function noticeFrom(fact: PlaceRules['increaseNotice'], circumstances: Circumstances) {
  if (!fact?.days) return null;
  const reached = (fact.tiers ?? []).filter(({ on, from = Infinity, above = Infinity }) => {
    const value = circumstances[on] ?? 0;
    return value >= from || value > above;
  });
  return dayLimit(fact, reached.at(-1)?.days ?? fact.days);
}

/** The landlord's notice to end a month-to-month tenancy that has lasted so long. */
export const noticeToEnd = (rules: PlaceRules, tenancyMonths: number) =>
  noticeFrom(rules.endNotice, { tenancyMonths });

/** Where no period is set for increases, it is the notice that would end the tenancy. */
export const noticeOfIncrease = (rules: PlaceRules, circumstances: Circumstances) =>
  noticeFrom(rules.increaseNotice, circumstances) ?? noticeFrom(rules.endNotice, circumstances);

// Public holidays are not skipped, which can only make a deadline early.
function addBusinessDays(date: CalendarDate, days: number): CalendarDate {
  if (days === 0) return date;
  const next = addDays(date, 1);
  return addBusinessDays(next, [0, 6].includes(weekdayOf(next)) ? days : days - 1);
}

export function depositReturnDeadline({ depositReturn }: PlaceRules, movedOut: CalendarDate) {
  if (!depositReturn?.days) return null;
  const { days, businessDays = false, alternatives = [] } = depositReturn;
  const date = businessDays ? addBusinessDays(movedOut, days) : addDays(movedOut, days);
  return { ...dayLimit(depositReturn, days), date, businessDays, alternatives };
}

/** Whether the tenancy carries on after its end date whatever the lease says. */
export const continuesByLaw = (rules: PlaceRules | null) => Boolean(rules?.fixedTerm);
