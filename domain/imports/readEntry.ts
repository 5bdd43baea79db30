import type { AssetType } from '../assets/assetType';
import { checkIdentifier } from '../assets/identifiers';
import { ASSET_WORDS } from '../assets/words';
import { termsSchema } from '../leases/terms';
import { placeOf } from '../places/place';
import { unitDetailsSchema } from '../properties/records';
import type { CalendarDate } from '../values/dates';
import { amountProblem } from '../values/money';
import { understood, unreadable } from '../values/reading';
import { readNumber } from '../values/typedNumbers';
import type { Field } from './columns';
import { readTenants } from './readTenants';
import { rollPropertySchema, type RollEntry, type RollLease } from './rollEntry';
import { checked, type RowCells } from './rowCells';
import { isVacant } from './rowKinds';
import { readDate, type DateOrder } from './spelledDates';
import { currencyNamedIn, readMoney } from './spelledMoney';
import { assetTypeIn, frequencyIn, readFrequency, readPlace, splitRent } from './spelledWords';

/** The values that apply to a row that omits them. */
export interface RowDefaults {
  propertyName?: string;
  startDate?: CalendarDate | null;
  assetType: AssetType;
  jurisdiction: string;
  timeZone: string;
  dateOrder: DateOrder | null;
  /** How numbers are written. */
  locale: string;
}

/** The defaults, plus the values inferred from the whole file. */
type Context = RowDefaults & { rentHeading: string; currency?: string };

function readAmountCell(row: RowCells, field: Field, currency: string, locale: string) {
  return row.read(field, (cell) => {
    const reading = readMoney(splitRent(cell).amount, currency, locale);
    if (!reading.ok || (reading.value === 0 && (field !== 'rent' || isVacant(row)))) return reading;
    const isSigned = field === 'balance' || field === 'prepaid';
    const problem = amountProblem(isSigned ? Math.abs(reading.value) : reading.value, currency);
    return problem ? unreadable(problem) : reading;
  });
}

function readPercent(cell: string, locale: string) {
  const reading = readNumber(cell, locale);
  return reading.ok && (reading.value < 0 || reading.value > 100) ? unreadable('Enter 0 to 100%.') : reading;
}

/** Some exporters write the numeric label 12 as "12.0". */
const readUnitLabel = (cell: string) => understood(cell.replace(/^(\d+)\.0$/, '$1'));

const OPEN_ENDED = /^(m[t2-]?m|month|periodic|ongoing|rolling|open|at.?will)/i;

function readLease(row: RowCells, currency: string, context: Context): RollLease {
  const { locale, dateOrder, rentHeading } = context;
  const readAmount = (field: Field) => readAmountCell(row, field, currency, locale) ?? 0;
  const readDateCell = (field: Field) => row.read(field, (cell) => readDate(cell, dateOrder));
  const readDayCount = (field: 'dueDay' | 'graceDays') =>
    row.read(
      field,
      (cell) => readNumber(cell.replace(/(st|nd|rd|th| days?)\b\D*$/i, ''), locale, 0),
      termsSchema.entries[field],
    );

  const feeIsPercent = row.text('lateFee').includes('%');
  const lease: RollLease = {
    tenants: readTenants(row),
    startDate: readDateCell('startDate') ?? context.startDate ?? '',
    endDate: OPEN_ENDED.test(row.text('endDate')) ? null : (readDateCell('endDate') ?? null),
    rentAmount: readAmount('rent'),
    frequency:
      row.read('frequency', readFrequency) ??
      frequencyIn(splitRent(row.text('rent')).period || rentHeading) ??
      'monthly',
    dueDay: readDayCount('dueDay') ?? 1,
    graceDays: readDayCount('graceDays') ?? 0,
    lateFeeType: feeIsPercent ? 'percent' : 'flat',
    lateFeeValue: feeIsPercent
      ? (row.read('lateFee', (cell) => readPercent(cell, locale)) ?? 0)
      : readAmount('lateFee'),
    deposit: readAmount('deposit'),
    openingBalance: readAmount('balance') - Math.abs(readAmount('prepaid')),
  };

  if (!row.text('rent')) row.refuse('rent', 'Enter the rent.');
  if (!row.text('startDate') && !context.startDate) row.refuse('startDate', 'Enter the day the lease began.');
  if (lease.endDate && lease.endDate < lease.startDate)
    row.refuse('endDate', 'This is before the lease starts.');
  if (lease.frequency === 'once' && !lease.endDate)
    row.refuse('endDate', 'Rent paid once needs an end date.');
  if (row.text('moveOutDate'))
    row.notes.push(`Moves out ${row.text('moveOutDate')}. Record that on the lease, or rent goes on.`);
  return lease;
}

/** Reads one row. Its result counts only if `row.problems` stays empty. */
export function readEntry(row: RowCells, name: string, context: Context): RollEntry {
  const fields = rollPropertySchema.entries;
  const jurisdiction =
    row.read('place', (cell) => readPlace(cell, context.jurisdiction)) ?? context.jurisdiction;
  const place = placeOf(jurisdiction);
  const findCurrency = (text: string) => currencyNamedIn(text, context.currency ?? place.currency);
  const currency =
    findCurrency(row.text('currency')) ??
    findCurrency(row.text('rent')) ??
    context.currency ??
    place.currency;
  if (row.text('currency') && !findCurrency(row.text('currency')))
    row.refuse('currency', 'Use a code, such as USD or EUR.');

  const spelledType = assetTypeIn(row.text('assetType'));
  const assetType = spelledType ?? context.assetType;
  if (row.text('assetType') && !spelledType) {
    row.notes.push(`Its type is not one we know, so it comes in as “${ASSET_WORDS[assetType].name}”.`);
  }

  const street = row.text('address').replaceAll(';', ',');
  const region = `${row.text('place')} ${row.text('postcode')}`.trim();
  const address =
    street && row.text('city') ? [street, row.text('city'), region].filter(Boolean).join(', ') : street;
  const marketRentField = isVacant(row) && !row.text('marketRent') ? 'rent' : 'marketRent';

  return {
    property: {
      name: row.accept('property', checked(fields.name, name)) ?? '',
      assetType,
      address: row.accept('address', checked(fields.address, address)) ?? '',
      identifier:
        row.read(
          'identifier',
          (cell) => understood(checkIdentifier(assetType, cell).value),
          fields.identifier,
        ) ?? '',
      jurisdiction,
      timeZone: jurisdiction === context.jurisdiction ? context.timeZone : place.timeZone,
      currency,
    },
    unit: {
      label: row.read('unit', readUnitLabel, unitDetailsSchema.entries.label) ?? '',
      marketRent: readAmountCell(row, marketRentField, currency, context.locale) || null,
    },
    lease: isVacant(row) ? null : readLease(row, currency, context),
  };
}
