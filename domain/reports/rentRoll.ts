import { formatPartyNames } from '../leases/partyNames';
import type { Lease } from '../leases/records';
import { unitTitle, type Property, type Unit } from '../properties/records';
import { lastDayOf } from '../rent/lastDay';
import { daysFromTo } from '../rent/periods';
import { earlier, later, todayIn, type Instant } from '../values/dates';
import { sumOf, type Minor } from '../values/money';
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
  column('Tenant', 'text'),
  column('Start', 'date'),
  column('End', 'date'),
  column('Monthly rent'),
  column('Overdue'),
  column('Deposit held'),
  column('Market rent'),
  column('Days vacant', 'count'),
];
const STATUS_WORDS: Partial<Record<Lease['status'], string>> = { active: 'Occupied', signed: 'Upcoming' };
const VACANT: Cell[] = ['Vacant', null, null, null, null, null, null];

const getLeaseCells = (lease: Lease): Cell[] => [
  STATUS_WORDS[lease.status] ?? 'Ended',
  formatPartyNames(lease, 'tenant'),
  lease.startDate,
  lastDayOf(lease) ?? lease.billing?.endsOn ?? null,
  lease.billing?.monthlyRent || null,
  lease.billing?.overdue ?? 0,
  lease.billing?.depositHeld ?? 0,
];

function countVacantDays(leases: Lease[], { from, to }: DateRange) {
  const countDaysInRange = (start: string, end: string) =>
    Math.max(0, daysFromTo(later(start, from), earlier(end, to)));
  const occupied = sumOf(leases, (lease) => countDaysInRange(lease.startDate, lastDayOf(lease) ?? to));
  return Math.max(0, countDaysInRange(from, to) - occupied);
}

interface Holdings {
  properties: Property[];
  units: Unit[];
  leases: Lease[];
}

/** Returns a row with each unit's current state, followed by a row for each of its inactive leases. */
export function buildRentRollTable(
  { properties, units, leases }: Holdings,
  range: DateRange,
  now: Instant,
): ReportTable {
  const { compare } = new Intl.Collator('en', { numeric: true });
  const getUnits = groupedBy(
    [...units].sort((a, b) => compare(a.label, b.label)),
    (unit) => unit.propertyId,
  );
  const getLeases = groupedBy(
    [...leases].sort((a, b) => compare(b.startDate, a.startDate)),
    (lease) => lease.unitId,
  );

  const rows = properties.flatMap((property) => {
    const createdDate = todayIn(property.timeZone, property.createdAt);
    const today = todayIn(property.timeZone, now);
    return getUnits(property.id).flatMap((unit) => {
      const title = unitTitle(property, unit);
      const unitLeases = getLeases(unit.id);
      const current = unitLeases.find(({ status }) => status === 'active');
      // Occupancy is unknown before both the property's creation and the unit's first lease.
      const firstKnownDate = earlier(createdDate, unitLeases.at(-1)?.startDate ?? createdDate);
      const knownRange = { from: later(range.from, firstKnownDate), to: earlier(range.to, today) };
      return [
        [
          title,
          ...(current ? getLeaseCells(current) : VACANT),
          unit.marketRent,
          countVacantDays(unitLeases, knownRange),
        ],
        ...unitLeases
          .filter((lease) => lease !== current)
          .map((lease) => [title, ...getLeaseCells(lease), null, null]),
      ];
    });
  });
  return { title: 'Units', columns: COLUMNS, rows, total: null };
}
