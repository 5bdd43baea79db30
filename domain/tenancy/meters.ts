import { AppError } from '../errors/AppError';
import type { MeteredCharge } from '../leases/terms';
import { append, entryId, type Book } from '../rent/book';
import { adjustmentsOf } from '../rent/cancellations';
import { applyCorrection } from '../rent/corrections';
import { newCharge } from '../rent/entries';
import { formatsOf } from '../rent/leaseFormats';
import { refuse } from '../rent/manualEntries';
import { addDays } from '../values/dates';
import { maxAmount } from '../values/money';
import { priceReading } from './meterPrices';
import type { MeterReading } from './records';

const DAYS_TO_PAY = 10;

export type NewReading = Pick<MeterReading, 'meter' | 'date' | 'value'>;

export const meterName = (meter: MeteredCharge) =>
  meter.kind === 'hours' ? meter.label : { mileage: 'Excess mileage', sales: 'Percentage rent' }[meter.kind];

/** A meter's readings in order. One whose charge was reversed as a mistake no longer counts. */
export const readingsOf = ({ readings, entries }: Book, meter: number) =>
  readings.filter(
    (reading) =>
      reading.meter === meter && !adjustmentsOf(reading, entries).some(({ type }) => type === 'reversal'),
  );

function meterOf({ lease }: Book, index: number) {
  const meter = lease.metered[index];
  if (!meter) throw new AppError('not_found');
  return meter;
}

/** Why a reading cannot follow those before it, and which field is at fault; or null. */
export function readingProblem(book: Book, reading: NewReading) {
  const meter = meterOf(book, reading.meter);
  const { date, number } = formatsOf(book.lease);
  const last = readingsOf(book, reading.meter).at(-1);
  const earliest = last?.date ?? book.lease.startDate;
  if (reading.date < earliest)
    return { field: 'date', problem: `Choose ${date(earliest)} or later.` } as const;
  if (reading.date > book.today) return { field: 'date', problem: 'Choose today or earlier.' } as const;
  const lowest = meter.kind === 'sales' ? 0 : (last?.value ?? meter.startReading);
  if (reading.value >= lowest) return null;
  return {
    field: 'value',
    problem: `The meter already read ${number(lowest)}. Enter that or more.`,
  } as const;
}

/** What a reading adds to the ledger under the signed terms, and the working. */
export const quoteReading = (book: Book, reading: NewReading) =>
  priceReading(book, meterOf(book, reading.meter), reading, readingsOf(book, reading.meter));

export function addReading(book: Book, requestId: string, { meter, date, value }: NewReading): Book {
  const id = entryId(book.lease, requestId);
  if (book.readings.some((reading) => reading.id === id)) return book;
  refuse(readingProblem(book, { meter, date, value })?.problem ?? null);
  const price = quoteReading(book, { meter, date, value });
  if (price.amount > maxAmount(book.lease.currency))
    refuse('That would charge more than 1,000,000. Check the figure.');

  const terms = meterOf(book, meter);
  const charge = newCharge({
    id,
    type: terms.kind === 'sales' ? 'rent' : 'other',
    label: meterName(terms),
    date: book.today,
    dueDate: addDays(book.today, DAYS_TO_PAY),
    ...price,
  });
  return append({ ...book, readings: [...book.readings, { id, meter, date, value, ...price }] }, [charge]);
}

/** Takes back a meter's latest reading, and reverses its charge if it made one. */
export function removeReading(book: Book, id: string): Book {
  const reading = book.readings.find((each) => each.id === id);
  if (!reading) return book;
  if (readingsOf(book, reading.meter).at(-1) !== reading) refuse('Only the latest reading can be removed.');
  const without = { ...book, readings: book.readings.filter((each) => each !== reading) };
  if (reading.amount === 0) return without;
  const reason = 'The reading was entered by mistake';
  return applyCorrection(without, { entryId: id, correction: 'reverse', reason, chargeFee: false });
}
