import { propertyKey, unitKey, type RollEntry } from './rollEntry';

export interface RollRow {
  row: number;
  entry: RollEntry;
  /** A row with a problem is left out of the import. */
  problems: string[];
  notes: string[];
}

const leasedTwice = (other: RollRow) =>
  `Row ${other.row} leases this unit too. Keep the lease in force, or list roommates with the rent on one row.`;

/** Adds the problems that show only when rows are read together. */
export function reconcileRows(rows: readonly RollRow[]) {
  const firstOfProperty = new Map<string, RollRow>();
  const firstLeaseOfUnit = new Map<string, RollRow>();

  for (const row of rows.filter(({ problems }) => problems.length === 0)) {
    const { property, unit, lease } = row.entry;
    const first = firstOfProperty.get(propertyKey(property)) ?? row;
    firstOfProperty.set(propertyKey(property), first);
    if (lease && first.entry.property.currency !== property.currency) {
      row.problems.push(
        `Row ${first.row} has this property in ${first.entry.property.currency}. It can have one currency.`,
      );
    }
    if (!lease) continue;

    const key = `${propertyKey(property)} ${unitKey(unit.label)}`;
    const rival = firstLeaseOfUnit.get(key);
    if (!rival) firstLeaseOfUnit.set(key, row);
    else if (JSON.stringify(rival.entry.lease) === JSON.stringify(lease))
      row.problems.push(`Repeats row ${rival.row}.`);
    else {
      row.problems.push(leasedTwice(rival));
      if (rival.problems.length === 0) rival.problems.push(leasedTwice(row));
    }
  }
}
