import { matchColumns } from '@/domain/imports/columns';
import {
  importRows,
  ROWS_PER_CALL,
  type ImportChoices,
  type ImportOutcome,
} from '@/domain/imports/operations';
import { readRentRoll } from '@/domain/imports/readRentRoll';
import { readSheet } from '@/domain/imports/sheet';
import type { Call } from '../world/world';

const UNITS_PER_BUILDING = 20;

/** A rent roll of `count` leased apartments, as CSV text. */
export function buildRentRoll(count: number) {
  const rows = Array.from({ length: count }, (_, row) => {
    const [building, unit] = [Math.floor(row / UNITS_PER_BUILDING) + 1, (row % UNITS_PER_BUILDING) + 1];
    return `Building ${building},${unit},Tenant ${row + 1},tenant${row + 1}@example.test,2025-06-01,1200,1200`;
  });
  return ['Property,Unit,Tenant,E-mail,Lease start,Rent,Deposit', ...rows].join('\n');
}

/** Reads CSV text and sends its sound rows, as the import screen does. */
export async function importRoll(call: Call, text: string, choices: Omit<ImportChoices, 'afterEnd'>) {
  const sheet = readSheet(text);
  const { rows } = readRentRoll(sheet, matchColumns(sheet.headings), {
    assetType: 'apartment',
    jurisdiction: 'US-TX',
    timeZone: 'America/Chicago',
    locale: 'en-US',
    dateOrder: null,
  });
  const waiting = rows.filter(({ problems }) => problems.length === 0).map(({ entry }) => entry);
  const outcomes: ImportOutcome[] = [];
  while (waiting.length > 0) {
    const entries = waiting.splice(0, ROWS_PER_CALL);
    outcomes.push(...(await call(importRows, { ...choices, afterEnd: 'month_to_month', entries })).outcomes);
  }
  return outcomes;
}
