import * as v from 'valibot';
import { understood, unreadable, type Reading } from '../values/reading';
import { getFieldLabel, type ColumnMap, type Field } from './columns';

const MAX_CELL_LENGTH = 1000;
const EMPTY_MARKER = /^([$€£]? ?[-–—]+ ?[$€£]?|#?n\/a|none|null|nan|\\n)$/i;
const RANGE_SEPARATOR = / (?:-|to|through) | ?[–—] ?|(?<=\/\d+)-/i;

function getMappedText(cells: readonly string[], columns: ColumnMap, field: Field) {
  // MAX_CELL_LENGTH exceeds every field's length limit, so a truncated value still fails validation.
  const text = (cells[columns[field] ?? -1] ?? '').slice(0, MAX_CELL_LENGTH);
  return EMPTY_MARKER.test(text) || text === 'NA' ? '' : text;
}

/** The text of `field` in a row. An empty lease date falls back to the date range, then to the move-in date. */
export function getCellText(cells: readonly string[], columns: ColumnMap, field: Field) {
  const text = getMappedText(cells, columns, field);
  if (text || (field !== 'startDate' && field !== 'endDate')) return text;
  const [rangeStart = '', rangeEnd = ''] = getMappedText(cells, columns, 'dateRange').split(RANGE_SEPARATOR);
  if (field === 'endDate') return rangeEnd;
  return rangeEnd ? rangeStart : getMappedText(cells, columns, 'moveInDate');
}

export function checked<Value>(schema: v.GenericSchema<unknown, Value>, input: unknown): Reading<Value> {
  const result = v.safeParse(schema, input);
  return result.success ? understood(result.output) : unreadable(result.issues[0].message);
}

/** Reads one row's cells by field, and gathers all that is wrong with them. */
export function rowCells(cells: readonly string[], columns: ColumnMap) {
  const problems: string[] = [];
  const notes: string[] = [];
  const text = (field: Field) => getCellText(cells, columns, field);

  function refuse(field: Field, problem: string) {
    const shown = text(field).length > 40 ? `${text(field).slice(0, 40)}…` : text(field);
    problems.push(`${getFieldLabel(field)}${shown && ` “${shown}”`}: ${problem}`);
  }

  function accept<Value>(field: Field, reading: Reading<Value>) {
    if (!reading.ok) refuse(field, reading.problem);
    return reading.ok ? reading.value : undefined;
  }

  /** Undefined when the cell is empty or was refused. */
  function read<Value>(
    field: Field,
    reader: (text: string) => Reading<Value>,
    schema?: v.GenericSchema<unknown, Value>,
  ) {
    if (!text(field)) return undefined;
    const reading = reader(text(field));
    return accept(field, reading.ok && schema ? checked(schema, reading.value) : reading);
  }

  return { text, read, accept, refuse, problems, notes };
}
export type RowCells = ReturnType<typeof rowCells>;
