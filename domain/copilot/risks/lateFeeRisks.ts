import type { MoneyLimit } from '../../places/moneyLimits';
import { sumOf, toMinor } from '../../values/money';
import type { Facts } from '../facts/facts';
import { moneyWords } from '../facts/keyTerms';
import type { LateCharge, LateFee } from '../facts/lateFees';
import type { Risk, Severity } from '../records';
import { WORKPLACES } from '../topics';
import { riskAt } from './riskRule';

/** A recurring fee is compared with the limits after it has accrued for this many days. */
const DAYS_LATE = 30;
const CHARGE_COUNTS = { day: DAYS_LATE, week: 4, month: 1, year: DAYS_LATE / 365 };
const STEEP_PERCENT = 10;
const STEEP_YEARLY_INTEREST = 25;
/** The monthly rent assumed when the lease leaves it blank. It applies only in `ASSUMED_RENT_CURRENCIES`. */
const ASSUMED_RENT = 1800;
const ASSUMED_RENT_CURRENCIES = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'GBP', 'EUR'];

function calculateCost({ charges, choice }: LateFee, ceiling: LateCharge | undefined, rent: number) {
  const getChargeAmount = ({ size, percent }: LateCharge) => (percent ? (rent * size) / 100 : size);
  const costs = charges.map((charge) => getChargeAmount(charge) * CHARGE_COUNTS[charge.per ?? 'month']);
  const chosen = choice === 'lesser' ? Math.min(...costs) : Math.max(...costs);
  return Math.min(choice ? chosen : sumOf(costs, Number), ceiling ? getChargeAmount(ceiling) : Infinity);
}

const describeRisk = (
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

/** Returns a risk for each late fee above `cap`, or above `STEEP_PERCENT` of the rent when `cap` is null. */
export function findLateFeeRisks(facts: Facts, cap: MoneyLimit | null): Risk[] {
  const ceiling = facts.lateFees.find(({ value }) => value.ceiling)?.value.ceiling;
  const statedRent = facts.monthlyRent && facts.rent?.value.amount;

  return facts.lateFees.flatMap(({ value: fee, passage }) => {
    const interest = fee.charges.find(
      ({ per, percent }) =>
        percent && (per === 'year' || (per === 'month' && passage.words.includes('interest'))),
    );
    const annualRate = interest ? interest.size * (interest.per === 'month' ? 12 : 1) : 0;
    if (annualRate > STEEP_YEARLY_INTEREST) {
      return riskAt(
        passage,
        describeRisk('medium', `Interest of ${annualRate}% a year may be past usury limits.`),
      );
    }
    if (fee.charges.every((charge) => charge === interest)) return [];
    const hasFlatCharge = fee.charges.some(({ percent }) => !percent);
    const canAssumeRent =
      ASSUMED_RENT_CURRENCIES.includes(facts.currency) && !WORKPLACES.includes(facts.assetType);
    if (!statedRent && hasFlatCharge && !canAssumeRent) return [];

    const rent = statedRent || ASSUMED_RENT;
    const cost = calculateCost(fee, ceiling, rent);
    const lateness = fee.charges.some(({ per }) => per === 'day' || per === 'week')
      ? `${DAYS_LATE} days late`
      : 'late';
    if (cap && toMinor(cost, facts.currency) > cap.max + 1) {
      const limit = cap.max ? `The limit here is ${cap.rule}.` : 'Late fees are not allowed here.';
      const advice = cap.max ? `Lower the late fee to ${cap.rule}.` : 'Remove the late fee.';
      return riskAt(
        passage,
        describeRisk('high', `Paying ${lateness} costs ${moneyWords(cost, facts)}. ${limit}`, advice),
        cap.cite,
      );
    }

    const percent = Math.round((cost / (facts.monthlyRent ?? rent)) * 100);
    if (cap || percent <= STEEP_PERCENT) return [];
    const size = statedRent
      ? `${moneyWords(cost, facts)}, or ${percent}% of a month’s rent`
      : 'a large share of the rent';
    const note = `Paying ${lateness} costs ${size}. Courts strike fees that go beyond the owner’s real loss.`;
    return riskAt(passage, describeRisk(percent >= 2 * STEEP_PERCENT ? 'high' : 'medium', note));
  });
}
