import * as v from 'valibot';
import { dateSchema } from '../values/dates';
import { amountOrZeroSchema, amountSchema, currencySchema, minorSchema } from '../values/money';
import { requiredLine } from '../values/text';

export const RENT_FREQUENCIES = ['monthly', 'weekly', 'quarterly', 'yearly', 'once'] as const;
export type RentFrequency = (typeof RENT_FREQUENCIES)[number];

const wholeNumber = (min: number, max: number) => {
  const problem = `Enter a whole number from ${min} to ${max}.`;
  return v.pipe(v.number(problem), v.integer(problem), v.minValue(min, problem), v.maxValue(max, problem));
};

const QUANTITY_ERROR = 'Enter a number from 0 to 10,000,000.';
const quantity = v.pipe(
  v.number(QUANTITY_ERROR),
  v.minValue(0, QUANTITY_ERROR),
  v.maxValue(10_000_000, QUANTITY_ERROR),
);

const PERCENT_ERROR = 'Enter a share above 0, up to 100%.';

const namedAmounts = v.pipe(
  v.array(v.object({ label: requiredLine(60, 'Say what this is for.'), amount: amountSchema })),
  v.maxLength(20),
);

/** For an existing lease: the part of the meter's running total that was billed before the lease was added. */
const previouslyBilled = v.nullish(amountOrZeroSchema);

/** A charge that follows from a figure entered later: an odometer, an hour meter or gross sales. */
const meteredChargeSchema = v.variant('kind', [
  v.object({
    kind: v.literal('mileage'),
    unit: v.picklist(['mi', 'km']),
    startReading: quantity,
    allowancePerYear: quantity,
    /** For each mile or kilometre past the allowance. */
    rate: amountSchema,
    previouslyBilled,
  }),
  v.object({
    kind: v.literal('hours'),
    /** "Hourly rent", "Engine reserve", "Excess hours". */
    label: requiredLine(60, 'Say what this is for.'),
    startReading: quantity,
    includedPerMonth: quantity,
    minimumPerMonth: quantity,
    rate: amountSchema,
  }),
  v.object({
    kind: v.literal('sales'),
    percent: v.pipe(v.number(PERCENT_ERROR), v.gtValue(0, PERCENT_ERROR), v.maxValue(100, PERCENT_ERROR)),
    /** Yearly sales above which the percentage applies. Null is the natural breakpoint. */
    breakpoint: v.nullable(v.pipe(minorSchema, v.minValue(0, 'Enter an amount of 0 or more.'))),
    previouslyBilled,
  }),
]);
export type MeteredCharge = v.InferOutput<typeof meteredChargeSchema>;

/** Everything that the ledger bills from. A version carries these, and its key terms are written from them. */
export const termsSchema = v.object({
  startDate: dateSchema,
  /** Null for a periodic lease, which runs until someone ends it. */
  endDate: v.nullable(dateSchema),
  afterEnd: v.picklist(['ends', 'month_to_month']),
  currency: currencySchema,
  rentAmount: amountSchema,
  frequency: v.picklist(RENT_FREQUENCIES),
  dueDay: wholeNumber(1, 28),
  /** Monthly periods run from `dueDay` instead of following the calendar. */
  monthsRunFromDueDay: v.boolean(),
  graceDays: wholeNumber(0, 60),
  lateFeeType: v.picklist(['flat', 'percent']),
  /** Minor units when flat, a percentage otherwise. 0 means no late fee. */
  lateFeeValue: v.pipe(v.number(), v.minValue(0), v.maxValue(1_000_000_000)),
  lateFeeCap: v.nullable(amountSchema),
  /** Where the law requires it, a late fee is at most `percent` of the unpaid rent, or `floor` if greater. */
  lateFeeUnpaidLimit: v.nullish(v.object({ percent: v.number(), floor: amountOrZeroSchema })),
  returnedPaymentFee: amountOrZeroSchema,
  deposit: amountOrZeroSchema,
  /** The rent from each later date on, in date order. */
  rentSteps: v.pipe(v.array(v.object({ from: dateSchema, amount: amountSchema })), v.maxLength(100)),
  /** Billed with every rent period: parking, pet rent, expense estimates. */
  extras: namedAmounts,
  /** Billed once, with the first rent: a move-in fee, a down payment. */
  signingCharges: namedAmounts,
  metered: v.pipe(v.array(meteredChargeSchema), v.maxLength(5)),
});
export type LeaseTerms = v.InferOutput<typeof termsSchema>;
