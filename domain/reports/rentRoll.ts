import type { Lease } from '../leases/records';
import { unitTitle, type Property, type Unit } from '../properties/records';
import { lastDayOf } from '../rent/lastDay';
import { daysFromTo } from '../rent/periods';
import { earlier, later, todayIn, type Instant } from '../values/dates';
import { sumOf, type Minor } from '../values/money';
import { listOf } from '../values/text';
import { groupedBy } from './groupedBy';
import type { DateRange } from './range';
import { column, figure, type Cell, type Report, type ReportTable } from './report';

interface RentRollTotals {
  units: number;
  occupied: number;
  monthlyRent: Minor;
  depositsHeld: Minor;
  arrears: [age: string, amount: Minor][];
}

export function rentRollSummary({
  units,
  occupied,
  monthlyRent,
  depositsHeld,
  arrears,
}: RentRollTotals): Report {
  const overdue = sumOf(arrears, ([, amount]) => amount);
  return {
    figures: [
      figure('Monthly rent', monthlyRent),
      figure('Vacant', `${Math.max(0, units - occupied)} of ${units}`, 'text'),
      figure('Deposits held', depositsHeld),
      figure('Overdue', overdue),
    ],
    tables: [
      {
        title: 'Arrears by age',
        columns: [column('Overdue by', 'text'), column('Amount')],
        rows: arrears,
        total: ['Total', overdue],
      },
    ],
    note: 'Rent, deposits and arrears are as of today. The date range sets the days vacant, and which ended leases are listed.',
  };
}

const COLUMNS = [
  column('Unit', 'text'),
  column('Status', 'status'),
  column('Monthly rent'),
  column('Overdue'),
  column('Deposit held'),
  column('Tenant', 'text'),
  column('Start', 'date'),
  column('End', 'date'),
  column('Market rent'),
  column('Days vacant', 'count'),
];
const STATUS_WORDS: Partial<Record<Lease['status'], string>> = { active: 'Occupied', signed: 'Upcoming' };
const VACANT: Cell[] = ['Vacant', null, null, null, null, null, null];

const leaseCells = (lease: Lease): Cell[] => [
  STATUS_WORDS[lease.status] ?? 'Ended',
  lease.billing?.monthlyRent || null,
  lease.billing?.overdue ?? 0,
  lease.billing?.depositHeld ?? 0,
  listOf(lease.parties.filter(({ role }) => role === 'tenant').map(({ name }) => name)),
  lease.startDate,
  lastDayOf(lease) ?? lease.billing?.endsOn ?? null,
];

function daysVacant(leases: Lease[], { from, to }: DateRange) {
  const daysWithin = (start: string, end: string) =>
    Math.max(0, daysFromTo(later(start, from), earlier(end, to)));
  const occupied = sumOf(leases, (lease) => daysWithin(lease.startDate, lastDayOf(lease) ?? to));
  return Math.max(0, daysWithin(from, to) - occupied);
}

interface Holdings {
  properties: Property[];
  units: Unit[];
  leases: Lease[];
}

/** A row for each unit as it stands today, then one for each of its other leases. */
export function rentRollTable(
  { properties, units, leases }: Holdings,
  range: DateRange,
  now: Instant,
): ReportTable {
  const { compare } = new Intl.Collator('en', { numeric: true });
  const unitsOf = groupedBy(
    [...units].sort((a, b) => compare(a.label, b.label)),
    (unit) => unit.propertyId,
  );
  const leasesOf = groupedBy(
    [...leases].sort((a, b) => compare(b.startDate, a.startDate)),
    (lease) => lease.unitId,
  );

  const rows = properties.flatMap((property) => {
    const soFar = { from: range.from, to: earlier(range.to, todayIn(property.timeZone, now)) };
    return unitsOf(property.id).flatMap((unit) => {
      const title = unitTitle(property, unit);
      const all = leasesOf(unit.id);
      const current = all.find(({ status }) => status === 'active');
      return [
        [title, ...(current ? leaseCells(current) : VACANT), unit.marketRent, daysVacant(all, soFar)],
        ...all.filter((lease) => lease !== current).map((lease) => [title, ...leaseCells(lease), null, null]),
      ];
    });
  });
  return { title: 'Units', columns: COLUMNS, rows, total: null };
}
