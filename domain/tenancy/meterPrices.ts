import type { MeteredCharge } from '../leases/terms';
import { inputsOf, wholeMonthsBetween } from '../places/tenancy';
import { ratesOf, type Book } from '../rent/book';
import { formatsOf } from '../rent/leaseFormats';
import { daysFromTo } from '../rent/periods';
import { priceOf } from '../rent/schedule';
import { addDays, addMonths, earlier, later, type CalendarDate } from '../values/dates';
import { percentOf, share, sumOf, type Minor } from '../values/money';
import { plural } from '../values/text';
import type { MeterReading } from './records';

type Meter<Kind> = Extract<MeteredCharge, { kind: Kind }>;
type Figure = Pick<MeterReading, 'date' | 'value'>;

/** What is owed in all for the stretch that a reading falls in, and the earlier readings in that stretch. */
interface Tally {
  total: Minor;
  steps: string[];
  counted: MeterReading[];
}

/** A year in parts small enough that both a month and a day are a whole number of them. */
const YEAR = 12 * 365;

/** The lease year that holds `date`, cut short where the tenancy ends. */
function leaseYear({ lease, arrangement: { lastDay } }: Book, date: CalendarDate) {
  const index = Math.floor(wholeMonthsBetween(lease.startDate, earlier(date, lastDay ?? date)) / 12);
  const from = addMonths(lease.startDate, 12 * index);
  const wholeTo = addDays(addMonths(lease.startDate, 12 * (index + 1)), -1);
  const to = earlier(wholeTo, lastDay ?? wholeTo);
  const months = wholeMonthsBetween(from, addDays(to, 1));
  const oddDays = daysFromTo(addMonths(from, months), to);
  return { index, from, to, length: Math.min(YEAR, months * 365 + oddDays * 12) };
}

function tallyMileage(book: Book, meter: Meter<'mileage'>, figure: Figure, counted: MeterReading[]): Tally {
  const { money, number, date } = formatsOf(book.lease);
  const distance = (value: number) => `${number(value)} ${meter.unit}`;
  const year = leaseYear(book, figure.date);
  const driven = figure.value - meter.startReading;
  const allowance = Math.round(meter.allowancePerYear * (year.index + year.length / YEAR));
  const excess = Math.max(0, driven - allowance);
  const total = share(meter.rate, excess, 1);
  const steps = [
    `${number(figure.value)} − ${number(meter.startReading)} at the start = ${distance(driven)} driven`,
    `${distance(allowance)} allowed through ${date(year.to)}`,
    `${distance(excess)} over × ${money(meter.rate)} = ${money(total)}`,
  ];
  return { total, steps, counted };
}

function tallyHours(book: Book, meter: Meter<'hours'>, figure: Figure, readings: MeterReading[]): Tally {
  const { money, number } = formatsOf(book.lease);
  const { lastDay, billFrom, openedOn } = book.arrangement;
  // A reading on the first day of a lease month closes the month before it.
  const getMonthIndex = ({ date }: Figure) =>
    wholeMonthsBetween(book.lease.startDate, earlier(addDays(date, -1), lastDay ?? date));
  // The meter of a lease added mid-term starts on the day it was added, so earlier months carry no minimum.
  const meterStartDate = later(book.lease.startDate, earlier(billFrom, openedOn));
  const firstMonthIndex = wholeMonthsBetween(book.lease.startDate, meterStartDate);
  const previousReading = readings.filter((reading) => getMonthIndex(reading) < getMonthIndex(figure)).at(-1);
  const monthCount = Math.max(
    1,
    getMonthIndex(figure) - (previousReading ? getMonthIndex(previousReading) : firstMonthIndex - 1),
  );
  const startValue = previousReading?.value ?? meter.startReading;
  const usedHours = figure.value - startValue;
  const minimum = meter.minimumPerMonth * monthCount;
  const included = meter.includedPerMonth * monthCount;
  const billableHours = Math.max(0, Math.max(usedHours, minimum) - included);
  const total = share(meter.rate, billableHours, 1);
  const steps = [
    `${number(figure.value)} − ${number(startValue)} = ${number(usedHours)} hours`,
    ...(minimum > usedHours
      ? [`Minimum of ${number(minimum)} hours for ${plural(monthCount, 'month')}`]
      : []),
    ...(included > 0 ? [`${number(included)} hours included for ${plural(monthCount, 'month')}`] : []),
    `${number(billableHours)} hours × ${money(meter.rate)} = ${money(total)}`,
  ];
  return {
    total,
    steps,
    counted: readings.filter((reading) => getMonthIndex(reading) === getMonthIndex(figure)),
  };
}

function tallySales(book: Book, meter: Meter<'sales'>, figure: Figure, readings: MeterReading[]): Tally {
  const { lease, arrangement } = book;
  const { money, number, date } = formatsOf(lease);
  const { from, to, length } = leaseYear(book, figure.date);
  const counted = readings.filter((reading) => reading.date >= from);
  const sales = sumOf([...counted, figure], (reading) => reading.value);

  const yearly = (rentAmount: Minor) => Math.round(inputsOf({ ...lease, rentAmount }).yearlyRent);
  const { rentAmount, rentSteps } = ratesOf(lease, arrangement);
  const baseRent = priceOf(
    {
      rentAmount: yearly(rentAmount),
      rentSteps: rentSteps.map((step) => ({ ...step, amount: yearly(step.amount) })),
    },
    { from, to, wholeDays: daysFromTo(from, to), perRent: 1 },
  ).amount;
  const breakpoint = share(meter.breakpoint ?? share(baseRent, 100, meter.percent), length, YEAR);
  const over = Math.max(0, sales - breakpoint);
  const total = percentOf(over, meter.percent);
  const percent = `${number(meter.percent)}%`;
  const source = meter.breakpoint === null ? ` (${money(baseRent)} yearly rent ÷ ${percent})` : '';
  const steps = [
    `${money(sales)} gross sales since ${date(from)}`,
    `${money(breakpoint)} breakpoint${length < YEAR ? ' for the part year' : ''}${source}`,
    `${money(over)} over × ${percent} = ${money(total)}`,
  ];
  return { total, steps, counted };
}

function tally(book: Book, meter: MeteredCharge, figure: Figure, readings: MeterReading[]): Tally {
  if (meter.kind === 'mileage') return tallyMileage(book, meter, figure, readings);
  if (meter.kind === 'hours') return tallyHours(book, meter, figure, readings);
  return tallySales(book, meter, figure, readings);
}

/** Mileage accumulates over the whole lease. Sales reset each lease year, so only the opening year is affected. */
function getPreviouslyBilled(book: Book, meter: MeteredCharge, readingDate: CalendarDate): Minor {
  if (meter.kind === 'hours') return 0;
  const isOpeningYear =
    leaseYear(book, readingDate).index === leaseYear(book, book.arrangement.openedOn).index;
  return meter.kind === 'mileage' || isOpeningYear ? (meter.previouslyBilled ?? 0) : 0;
}

/** Prices a reading as the running total of its period, less the amounts already charged for that period. */
export function priceReading(book: Book, meter: MeteredCharge, figure: Figure, readings: MeterReading[]) {
  const { total, steps, counted } = tally(book, meter, figure, readings);
  const charged = sumOf(counted, (reading) => reading.amount) + getPreviouslyBilled(book, meter, figure.date);
  const deduction = charged > 0 ? [`Less ${formatsOf(book.lease).money(charged)} already charged`] : [];
  return { amount: Math.max(0, total - charged), working: [...steps, ...deduction].join('\n') };
}
