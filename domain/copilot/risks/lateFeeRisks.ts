import type { MoneyLimit } from '../../places/moneyLimits';
import { sumOf, toMinor } from '../../values/money';
import type { Facts } from '../facts/facts';
import { moneyWords } from '../facts/keyTerms';
import type { LateCharge, LateFee } from '../facts/lateFees';
import type { Risk, Severity } from '../records';
import { riskAt } from './riskRule';

/** A fee that grows by the day is judged by what it comes to after this long. */
const DAYS_LATE = 10;
const TIMES_CHARGED = { day: DAYS_LATE, week: 2, month: 1, year: DAYS_LATE / 365 };
const STEEP_PERCENT = 10;
const STEEP_YEARLY_INTEREST = 25;
/** Stands in for a rent left blank, so that only a fee that is steep for any ordinary rent is flagged. */
const GENEROUS_RENT = 2400;

function costOf({ charges, choice }: LateFee, ceiling: LateCharge | undefined, rent: number) {
  const once = ({ size, percent }: LateCharge) => (percent ? (rent * size) / 100 : size);
  const costs = charges.map((charge) => once(charge) * TIMES_CHARGED[charge.per ?? 'month']);
  const chosen = choice === 'lesser' ? Math.min(...costs) : Math.max(...costs);
  return Math.min(choice ? chosen : sumOf(costs, Number), ceiling ? once(ceiling) : Infinity);
}

const words = (
  severity: Severity,
  note: string,
  advice = 'Charge one late fee of about 5% of the rent.',
) => ({
  kind: 'excessive_late_fee',
  title: 'Steep late fee',
  severity,
  note,
  advice,
});

/** Late fees past the place's cap or, where it has none, past what courts tend to accept. */
export function lateFeeRisks(facts: Facts, cap: MoneyLimit | null): Risk[] {
  const ceiling = facts.lateFees.find(({ value }) => value.ceiling)?.value.ceiling;
  const statedRent = facts.monthlyRent && facts.rent?.value.amount;

  return facts.lateFees.flatMap(({ value: fee, passage }) => {
    const interest = fee.charges.find(
      ({ per, percent }) =>
        percent && (per === 'year' || (per === 'month' && passage.words.includes('interest'))),
    );
    const yearly = interest ? interest.size * (interest.per === 'month' ? 12 : 1) : 0;
    if (yearly > STEEP_YEARLY_INTEREST) {
      return riskAt(passage, words('medium', `Interest of ${yearly}% a year may be past usury limits.`));
    }
    if (fee.charges.every((charge) => charge === interest)) return [];
    if (!statedRent && facts.currency === 'INR' && fee.charges.some(({ percent }) => !percent)) return [];

    const rent = statedRent || GENEROUS_RENT;
    const cost = costOf(fee, ceiling, rent);
    const when = fee.charges.some(({ per }) => per === 'day' || per === 'week')
      ? `${DAYS_LATE} days late`
      : 'late';
    if (cap && toMinor(cost, facts.currency) > cap.max + 1) {
      const limit = cap.max ? `The limit here is ${cap.rule}.` : 'Late fees are not allowed here.';
      const advice = cap.max ? `Lower the late fee to ${cap.rule}.` : 'Remove the late fee.';
      return riskAt(
        passage,
        words('high', `Paying ${when} costs ${moneyWords(cost, facts)}. ${limit}`, advice),
        cap.cite,
      );
    }

    const percent = Math.round((cost / (facts.monthlyRent ?? rent)) * 100);
    if (cap || percent <= STEEP_PERCENT) return [];
    const size = statedRent
      ? `${moneyWords(cost, facts)}, or ${percent}% of a month’s rent`
      : 'a large share of the rent';
    const note = `Paying ${when} costs ${size}. Courts strike fees that go beyond the owner’s real loss.`;
    return riskAt(passage, words(percent >= 2 * STEEP_PERCENT ? 'high' : 'medium', note));
  });
}
