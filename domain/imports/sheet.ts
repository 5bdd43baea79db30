import Papa from 'papaparse';
import { AppError } from '../errors/AppError';
import { oneLine } from '../values/text';
import { matchColumns } from './columns';

export const MAX_ROLL_BYTES = 5 * 1024 * 1024;
export const MAX_ROWS = 5000;
/** Leaves room for a heading, a total and an empty line around every row. */
const MAX_LINES = MAX_ROWS * 5;
const MAX_COLUMNS = 200;
const LINES_ABOVE_HEADINGS = 30;
const DELIMITERS = [',', ';', '\t', '|'];

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
}

export interface Sheet {
  delimiter: string;
  headings: string[];
  rows: SheetRow[];
}

/** Spreadsheets protect text as `="007"` or `'007`, and a line break in a cell separates items. */
const cleanCell = (cell: string) =>
  oneLine(cell.trim().replace(/[\r\n]+/g, '; ')).replace(/^=?"([^"]*)"$|^'(?=[\d=+@-])/, '$1');

const countFilledCells = (cells: readonly string[]) => cells.filter((cell) => cell.trim()).length;

const countKnownHeadings = (headings: readonly string[]) => Object.keys(matchColumns(headings)).length;

/** The delimiter and line that give the most knownCount headings, or failing that the most columns. */
function findHeadings(text: string) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text.slice(0, 100_000), { delimiter, preview: LINES_ABOVE_HEADINGS }).data.map(
      (cells, line) => {
        const knownCount = countKnownHeadings(cells.slice(0, MAX_COLUMNS));
        return {
          delimiter,
          line,
          score:
            (knownCount > 1 ? knownCount * MAX_COLUMNS : 0) + Math.min(countFilledCells(cells), MAX_COLUMNS),
        };
      },
    ),
  );
  return candidates.reduce((best, next) => (next.score > best.score ? next : best), {
    delimiter: ',',
    line: 0,
    score: 0,
  });
}

/** Joins headings that wrap onto `nextLine` ("Market" above "Rent"). Returns null if `nextLine` is data. */
function joinWrappedHeadings(headings: readonly string[], nextLine: readonly string[]) {
  if (countFilledCells(nextLine) < 2 || nextLine.some((cell) => /\d/.test(cell))) return null;
  const joined = headings.map((heading, index) => `${heading} ${nextLine[index] ?? ''}`.trim());
  return countKnownHeadings(joined) > countKnownHeadings(headings) ? joined : null;
}

/** Finds the table in a CSV file. */
export function readSheet(file: string): Sheet {
  if (file.length > MAX_ROLL_BYTES) throw new AppError('roll_too_large');
  if (file.includes('\0') || file.includes('\uFFFD')) throw new AppError('roll_not_csv');

  const text = file.replace(/\r\n?/g, '\n');
  const { delimiter, line } = findHeadings(text);
  const rows: SheetRow[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step({ data, errors }) {
      row += 1;
      if (errors.some(({ type }) => type === 'Quotes')) throw new AppError('roll_open_quote', { row });
      if (row <= line || countFilledCells(data) === 0) return;
      if (rows.length > MAX_LINES) throw new AppError('roll_too_long');
      if (countFilledCells(data.slice(MAX_COLUMNS)) > 0) throw new AppError('roll_too_wide');
      rows.push({ row, cells: data.slice(0, MAX_COLUMNS).map(cleanCell) });
    },
  });

  const [headings, ...body] = rows;
  if (!headings || countFilledCells(headings.cells) < 2 || body.length === 0)
    throw new AppError('roll_empty');
  const wrappedHeadings = joinWrappedHeadings(headings.cells, body[0]?.cells ?? []);
  return wrappedHeadings
    ? { delimiter, headings: wrappedHeadings, rows: body.slice(1) }
    : { delimiter, headings: headings.cells, rows: body };
}
