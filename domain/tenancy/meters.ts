import { AppError } from '../errors/AppError';
import type { MeteredCharge } from '../leases/terms';
import { append, entryId, type Book } from '../rent/book';
import { adjustmentsOf } from '../rent/cancellations';
import { applyCorrection } from '../rent/corrections';
import { newCharge } from '../rent/entries';
import { formatsOf } from '../rent/leaseFormats';
import { refuse, requireWithin, type DateRange } from '../rent/refusals';
import { addDays } from '../values/dates';
import { maxAmount } from '../values/money';
import { priceReading } from './meterPrices';
import type { MeterReading } from './records';

export const DAYS_TO_PAY_METERED = 10;
const MAX_READINGS = 500;

export type MeterKind = MeteredCharge['kind'];
type NewReading = Pick<MeterReading, 'date' | 'value'> & { kind: MeterKind };

const meterName = (meter: MeteredCharge) =>
  meter.kind === 'hours' ? meter.label : { mileage: 'Excess mileage', sales: 'Percentage rent' }[meter.kind];

/** A meter's readings in order. One whose charge was reversed as a mistake no longer counts. */
export const readingsOf = ({ lease, readings, entries }: Book, kind: MeterKind) =>
  readings.filter(
    (reading) =>
      lease.metered[reading.meter]?.kind === kind &&
      !adjustmentsOf(reading, entries).some(({ type }) => type === 'reversal'),
  );

/** The last figure on an odometer or hour meter. Sales are reported afresh each time, so they have none. */
export function lastFigure(book: Book, kind: MeterKind): number | null {
  const meter = book.lease.metered.find((each) => each.kind === kind);
  if (!meter) throw new AppError('not_found');
  return meter.kind === 'sales' ? null : (readingsOf(book, kind).at(-1)?.value ?? meter.startReading);
}

export const readingDates = (book: Book, kind: MeterKind): DateRange => ({
  min: readingsOf(book, kind).at(-1)?.date ?? book.lease.startDate,
  max: book.today,
});

export function figureProblem(book: Book, kind: MeterKind, value: number): string | null {
  const lowest = lastFigure(book, kind) ?? 0;
  return value < lowest
    ? `The meter already read ${formatsOf(book.lease).number(lowest)}. Enter that or more.`
    : null;
}

/** What a reading adds to the ledger under each signed charge that its meter drives, with the working. */
export const quoteReading = (book: Book, reading: NewReading) =>
  book.lease.metered.flatMap((terms, meter) => {
    if (terms.kind !== reading.kind) return [];
    const before = readingsOf(book, terms.kind).filter((each) => each.meter === meter);
    return [{ meter, label: meterName(terms), ...priceReading(book, terms, reading, before) }];
  });

export function addReading(book: Book, requestId: string, reading: NewReading): Book {
  if (book.readings.some((each) => each.requestId === requestId)) return book;
  if (book.readings.length >= MAX_READINGS) refuse(`A lease holds at most ${MAX_READINGS} readings.`);
  refuse(figureProblem(book, reading.kind, reading.value));
  requireWithin(book, reading.date, readingDates(book, reading.kind));

  const { kind, date, value } = reading;
  const type = kind === 'sales' ? 'rent' : 'other';
  const dueDate = addDays(book.today, DAYS_TO_PAY_METERED);
  return quoteReading(book, reading).reduce((before, { meter, label, ...price }) => {
    if (price.amount > maxAmount(book.lease.currency))
      refuse('That would charge over 1,000,000. Check the figure.');
    const id = entryId(book.lease, `${requestId}_${meter}`);
    const readings = [...before.readings, { id, requestId, meter, date, value, ...price }];
    return append({ ...before, readings }, [
      newCharge({ id, type, label, date: book.today, dueDate, ...price }),
    ]);
  }, book);
}

/** Takes back a meter's latest reading, and reverses whatever it charged. */
export function removeReading(book: Book, requestId: string): Book {
  const reason = 'The reading was entered by mistake';
  const mistaken = book.readings.filter((each) => each.requestId === requestId);
  return mistaken.reduce((before, reading) => {
    const latest = before.readings.filter((each) => each.meter === reading.meter).at(-1);
    if (latest !== reading) refuse('Only the latest reading can be removed.');
    const without = { ...before, readings: before.readings.filter((each) => each !== reading) };
    if (reading.amount === 0) return without;
    return applyCorrection(without, { entryId: reading.id, correction: 'reverse', reason, chargeFee: false });
  }, book);
}
