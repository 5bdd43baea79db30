import * as v from 'valibot';
import { understood, unreadable, type Reading } from '../values/reading';
import { labelOf, type ColumnMap, type Field } from './columns';

const LONGEST_CELL = 1000;
const NOTHING = /^([$€£]? ?[-–—]+ ?[$€£]?|#?n\/a|none|null|nan|\\n)$/i;

export function textIn(cells: readonly string[], columns: ColumnMap, field: Field) {
  // One character past any field's limit is enough to have it refused.
  const text = (cells[columns[field] ?? -1] ?? '').slice(0, LONGEST_CELL);
  return NOTHING.test(text) || text === 'NA' ? '' : text;
}

export function checked<Value>(schema: v.GenericSchema<unknown, Value>, input: unknown): Reading<Value> {
  const result = v.safeParse(schema, input);
  return result.success ? understood(result.output) : unreadable(result.issues[0].message);
}

/** Reads one row's cells by field, and gathers all that is wrong with them. */
export function rowCells(cells: readonly string[], columns: ColumnMap) {
  const problems: string[] = [];
  const notes: string[] = [];
  const text = (field: Field) => textIn(cells, columns, field);

  function refuse(field: Field, problem: string) {
    const shown = text(field).length > 40 ? `${text(field).slice(0, 40)}…` : text(field);
    problems.push(`${labelOf(field)}${shown && ` “${shown}”`}: ${problem}`);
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
