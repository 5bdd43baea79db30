import type { AssetType } from '../assets/assetType';
import { checkIdentifier } from '../assets/identifiers';
import { ASSET_WORDS } from '../assets/words';
import { termsSchema } from '../leases/terms';
import { placeOf } from '../places/place';
import { unitDetailsSchema } from '../properties/records';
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

/** What holds for a row that does not say otherwise. */
export interface Assumptions {
  assetType: AssetType;
  jurisdiction: string;
  timeZone: string;
  dateOrder: DateOrder | null;
  /** How numbers are written. */
  locale: string;
}

/** The assumptions, with what the rest of the file says. */
type Context = Assumptions & { rentHeading: string; currency?: string };

function amountIn(row: RowCells, field: Field, currency: string, locale: string) {
  return row.read(field, (cell) => {
    const reading = readMoney(splitRent(cell).amount, currency, locale);
    if (!reading.ok || (reading.value === 0 && (field !== 'rent' || isVacant(row)))) return reading;
    const problem = amountProblem(field === 'balance' ? Math.abs(reading.value) : reading.value, currency);
    return problem ? unreadable(problem) : reading;
  });
}

function readPercent(cell: string, locale: string) {
  const reading = readNumber(cell, locale);
  return reading.ok && (reading.value < 0 || reading.value > 100) ? unreadable('Enter 0 to 100%.') : reading;
}

function readLease(row: RowCells, currency: string, { locale, dateOrder, rentHeading }: Context): RollLease {
  const amount = (field: Field) => amountIn(row, field, currency, locale) ?? 0;
  const date = (field: Field) => row.read(field, (cell) => readDate(cell, dateOrder));
  const days = (field: 'dueDay' | 'graceDays') =>
    row.read(
      field,
      (cell) => readNumber(cell.replace(/(st|nd|rd|th| days?)\b\D*$/i, ''), locale, 0),
      termsSchema.entries[field],
    );

  const feeIsPercent = row.text('lateFee').includes('%');
  const lease: RollLease = {
    tenants: readTenants(row),
    startDate: date('startDate') ?? '',
    endDate: /^(m[t2-]?m|month|periodic|ongoing|rolling|open)/i.test(row.text('endDate'))
      ? null
      : (date('endDate') ?? null),
    rentAmount: amount('rent'),
    frequency:
      row.read('frequency', readFrequency) ??
      frequencyIn(splitRent(row.text('rent')).period || rentHeading) ??
      'monthly',
    dueDay: days('dueDay') ?? 1,
    graceDays: days('graceDays') ?? 0,
    lateFeeType: feeIsPercent ? 'percent' : 'flat',
    lateFeeValue: feeIsPercent
      ? (row.read('lateFee', (cell) => readPercent(cell, locale)) ?? 0)
      : amount('lateFee'),
    deposit: amount('deposit'),
    openingBalance: amount('balance'),
  };

  if (!row.text('rent')) row.refuse('rent', 'Enter the rent.');
  if (!row.text('startDate')) row.refuse('startDate', 'Enter the day the lease began.');
  if (lease.endDate && lease.endDate < lease.startDate)
    row.refuse('endDate', 'This is before the lease starts.');
  if (lease.frequency === 'once' && !lease.endDate)
    row.refuse('endDate', 'Rent paid once needs an end date.');
  return lease;
}

/** Reads one row. Its result counts only if `row.problems` stays empty. */
export function readEntry(row: RowCells, name: string, assumed: Context): RollEntry {
  const fields = rollPropertySchema.entries;
  const jurisdiction =
    row.read('place', (cell) => readPlace(cell, assumed.jurisdiction)) ?? assumed.jurisdiction;
  const place = placeOf(jurisdiction);
  const named = (text: string) => currencyNamedIn(text, assumed.currency ?? place.currency);
  const currency =
    named(row.text('currency')) ?? named(row.text('rent')) ?? assumed.currency ?? place.currency;
  if (row.text('currency') && !named(row.text('currency')))
    row.refuse('currency', 'Use a code, such as USD or EUR.');

  const spelledType = assetTypeIn(row.text('assetType'));
  const assetType = spelledType ?? assumed.assetType;
  if (row.text('assetType') && !spelledType) {
    row.notes.push(`Its type is not one we know, so it comes in as “${ASSET_WORDS[assetType].name}”.`);
  }

  const street = row.text('address').replaceAll(';', ',');
  const region = `${row.text('place')} ${row.text('postcode')}`.trim();
  const address =
    street && row.text('city') ? [street, row.text('city'), region].filter(Boolean).join(', ') : street;
  const asking = isVacant(row) && !row.text('marketRent') ? 'rent' : 'marketRent';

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
      timeZone: jurisdiction === assumed.jurisdiction ? assumed.timeZone : place.timeZone,
      currency,
    },
    unit: {
      label: row.read('unit', understood, unitDetailsSchema.entries.label) ?? '',
      marketRent: amountIn(row, asking, currency, assumed.locale) || null,
    },
    lease: isVacant(row) ? null : readLease(row, currency, assumed),
  };
}
