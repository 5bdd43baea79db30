import { depositCap, lateFeeCap } from '../../places/moneyLimits';
import { placeOf } from '../../places/place';
import type { PlaceRules } from '../../places/rules';
import type { Tenancy } from '../../places/tenancy';
import { minimumEntryNotice } from '../../places/timeLimits';
import { formatMoney, toMinor } from '../../values/money';
import { plural } from '../../values/text';
import type { Facts } from '../facts/facts';
import { moneyWords } from '../facts/keyTerms';
import { figureIn, firstStated } from '../facts/stated';
import type { Risk } from '../records';
import { DEPOSIT } from '../text/vocabulary';
import { wording } from '../text/wording';
import { findLateFeeRisks } from './lateFeeRisks';
import { riskAt } from './riskRule';

const WITHIN_DAYS = '(within|no later than|up to) (?<figure>\\d+) (calendar |business )?days';
const RETURNS = '(return*|refund*|repa(y|id))';
const RETURN_DAYS = [
  wording(`(${DEPOSIT} ~~ ${RETURNS}|${RETURNS} ~ ${DEPOSIT}) ~~ ${WITHIN_DAYS}`),
  wording(`${WITHIN_DAYS} ~~ ${RETURNS} ~ ${DEPOSIT}`),
].map(figureIn);
const ENTRY_HOURS = [
  wording('(enter|entry|access) ~~ (?<figure>\\d+) hours? ~ notice'),
  wording('(?<figure>\\d+) hours? ~ notice ~~ (enter*|entry)'),
].map(figureIn);
const PETS_ALLOWED = wording('pet (damage )?(deposit|bond)|may keep ~ (pets?|dogs?|cats?)');
const FURNISHED = wording(
  '(fully|is|are|let|leased|rented) furnished(?! by| to)|furnished (apartment|house|home|unit|flat)',
);

/** Null when the rent is unknown or in another currency than the place's limits. */
function tenancyOf(
  { rent, monthlyRent, currency, passages, start, end, graceDays }: Facts,
  rules: PlaceRules,
): Tenancy | null {
  if (!rent || !monthlyRent || currency !== placeOf(rules.code).currency) return null;
  const weekly = rent.value.per === 'week';
  return {
    rentAmount: toMinor(weekly ? rent.value.amount : monthlyRent, currency),
    frequency: weekly ? 'weekly' : 'monthly',
    currency,
    startDate: start?.value.date ?? undefined,
    endDate: end?.value.date ?? undefined,
    graceDays: graceDays?.value,
    pets: passages.some(({ words }) => PETS_ALLOWED.test(words)),
    furnished: passages.some(({ words }) => FURNISHED.test(words)),
  };
}

function depositRisk(facts: Facts, rules: PlaceRules, tenancy: Tenancy | null) {
  const { deposit, currency, locale } = facts;
  const cap = tenancy && depositCap(rules, tenancy);
  if (!deposit || !cap || toMinor(deposit.value, currency) <= cap.max) return null;
  const most = formatMoney(cap.max, currency, locale);
  const limit = cap.max
    ? `${rules.name} allows ${cap.rule}, which is ${most}.`
    : `${rules.name} allows none.`;
  return riskAt(
    deposit.passage,
    {
      kind: 'excessive_deposit',
      severity: 'high',
      title: 'Deposit is over the limit',
      note: [
        `The deposit is ${moneyWords(deposit.value, facts)}.`,
        limit,
        ...cap.exceptions.map((exception) => `Exception: ${exception}`),
      ].join(' '),
      advice: cap.max ? `Lower the deposit to ${most} or less.` : 'Remove the deposit.',
    },
    cap.cite,
  );
}

function depositReturnRisk({ passages }: Facts, { depositReturn, name }: PlaceRules) {
  const stated = firstStated(passages, ...RETURN_DAYS);
  if (!stated || !depositReturn?.days) return null;
  const longest = Math.max(depositReturn.days, ...(depositReturn.alternatives ?? []).map(({ days }) => days));
  if (stated.value <= longest) return null;
  const limit = plural(depositReturn.days, depositReturn.businessDays ? 'business day' : 'day');
  return riskAt(
    stated.passage,
    {
      kind: 'slow_deposit_return',
      severity: 'medium',
      title: 'Deposit comes back too late',
      note: `The lease allows ${plural(stated.value, 'day')} to return the deposit. ${name} allows ${limit}.`,
      advice: `Return the deposit within ${limit}.`,
    },
    depositReturn.cite,
  );
}

function entryNoticeRisk({ passages }: Facts, rules: PlaceRules) {
  const stated = firstStated(passages, ...ENTRY_HOURS);
  const least = minimumEntryNotice(rules);
  if (!stated || !least || stated.value >= least.hours) return null;
  return riskAt(
    stated.passage,
    {
      kind: 'short_entry_notice',
      severity: 'medium',
      title: 'Too little notice before entry',
      note: `The lease gives ${plural(stated.value, 'hour')} of notice. ${rules.name} expects ${least.hours}.`,
      advice: `Give at least ${least.hours} hours’ notice before entry.`,
    },
    least.cite,
  );
}

function graceRisk({ graceDays, lateFees }: Facts, { grace, name }: PlaceRules) {
  if (!graceDays || !grace || lateFees.length === 0 || graceDays.value + 1 >= grace.firstFeeDay) return null;
  return riskAt(
    graceDays.passage,
    {
      kind: 'short_grace_period',
      severity: 'medium',
      title: 'Late fee comes too soon',
      note: `The lease gives ${plural(graceDays.value, 'day')} of grace. In ${name} no fee is due until ${plural(grace.firstFeeDay, 'day')} after the due date.`,
      advice: `Give ${plural(grace.days, 'day')} of grace.`,
    },
    grace.cite,
  );
}

/** Figures past the limits of the place. With no rules for it, only late fees can be judged. */
export function limitRisks(facts: Facts, rules: PlaceRules | null): Risk[] {
  if (!rules) return findLateFeeRisks(facts, null);
  const tenancy = tenancyOf(facts, rules);
  return [
    depositRisk(facts, rules, tenancy),
    ...findLateFeeRisks(facts, tenancy && lateFeeCap(rules, tenancy)),
    depositReturnRisk(facts, rules),
    entryNoticeRisk(facts, rules),
    graceRisk(facts, rules),
  ].filter((risk) => risk !== null);
}
