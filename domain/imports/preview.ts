import type { ImportOutcome } from './operations';
import type { RentRoll } from './readRentRoll';
import { propertyKey, type RollEntry } from './rollEntry';

export type RowStatus = 'ready' | 'invalid' | 'skipped' | ImportOutcome['status'];

/** The server's outcomes, keyed by spreadsheet row number. */
export type OutcomesByRow = ReadonlyMap<number, ImportOutcome>;

/** One line of the file, before or after the import. */
export interface PreviewRow {
  id: string;
  rowNumber: number;
  status: RowStatus;
  /** Null for a skipped line, which has `skippedText` instead. */
  entry: RollEntry | null;
  skippedText?: string;
  problems: string[];
  notes: string[];
}

export function listPreviewRows({ rows, skipped }: RentRoll, outcomes: OutcomesByRow): PreviewRow[] {
  const unitRows = rows.map(({ row, entry, problems, notes }): PreviewRow => {
    const outcome = outcomes.get(row);
    return {
      id: String(row),
      rowNumber: row,
      status: outcome?.status ?? (problems.length > 0 ? 'invalid' : 'ready'),
      entry,
      problems: outcome?.problem ? [outcome.problem] : problems,
      notes,
    };
  });
  const skippedRows = skipped.map(({ row, text, reason }): PreviewRow => ({
    id: String(row),
    rowNumber: row,
    status: 'skipped',
    entry: null,
    skippedText: text,
    problems: [],
    notes: [reason],
  }));
  return [...unitRows, ...skippedRows].sort((a, b) => a.rowNumber - b.rowNumber);
}

export const filterByStatus = (rows: readonly PreviewRow[], ...statuses: RowStatus[]) =>
  rows.filter(({ status }) => statuses.includes(status));

export function countRecords(rows: readonly PreviewRow[]) {
  const entries = rows.flatMap(({ entry }) => entry ?? []);
  return {
    propertyCount: new Set(entries.map(({ property }) => propertyKey(property))).size,
    unitCount: entries.length,
    leaseCount: entries.filter(({ lease }) => lease).length,
  };
}
