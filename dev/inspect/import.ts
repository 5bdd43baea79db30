import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { AppError } from '@/domain/errors/AppError';
import { matchColumns } from '@/domain/imports/columns';
import { readRentRoll } from '@/domain/imports/readRentRoll';
import { MAX_ROLL_BYTES, readSheet } from '@/domain/imports/sheet';
import { DATE_ORDERS } from '@/domain/imports/spelledDates';
import { placeOf } from '@/domain/places/place';
import { placeCodeSchema } from '@/domain/places/placeCode';
import { dateSchema } from '@/domain/values/dates';

const USAGE =
  'Usage: inspect -- import FILE [--dates month-first|day-first] [--place US-TX] [--property NAME] [--start YYYY-MM-DD]';
const optionsSchema = v.object({
  dates: v.optional(v.picklist(DATE_ORDERS)),
  place: placeCodeSchema,
  property: v.optional(v.string()),
  start: v.optional(dateSchema),
});

/** The rows of a rent roll as the import screen reads them, with amounts in minor units. */
export default async function inspectImport(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      dates: { type: 'string' },
      place: { type: 'string', default: 'US' },
      property: { type: 'string' },
      start: { type: 'string' },
    },
  });
  const [file] = positionals;
  if (!file || !v.is(optionsSchema, values)) throw new Error(USAGE);
  if ((await stat(file)).size > MAX_ROLL_BYTES) throw new AppError('roll_too_large');

  const sheet = readSheet(await readFile(file, 'utf8'));
  const { code, timeZone, locale } = placeOf(values.place);
  const { rows, ambiguousDate } = readRentRoll(sheet, matchColumns(sheet.headings), {
    assetType: 'apartment',
    jurisdiction: code,
    timeZone,
    locale,
    propertyName: values.property,
    startDate: values.start,
    dateOrder: values.dates ?? null,
  });
  if (rows.length === 0) throw new AppError('roll_empty');
  if (ambiguousDate && !values.dates) {
    throw new Error(`The date ${ambiguousDate} is ambiguous. Add --dates month-first or --dates day-first.`);
  }

  const validEntries = rows.filter(({ problems }) => problems.length === 0).map(({ entry }) => entry);
  const problems = rows.flatMap(({ row, problems }) => problems.map((problem) => ({ row, problem })));
  return JSON.stringify({ rows: validEntries, problems }, null, 2);
}
