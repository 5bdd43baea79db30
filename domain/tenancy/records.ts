import * as v from 'valibot';
import { dateSchema } from '../values/dates';
import { minorSchema } from '../values/money';
import { idSchema } from '../values/text';

/** An odometer or hour-meter reading, or a report of gross sales. Its charge, if any, has the same id. */
export const meterReadingSchema = v.object({
  id: idSchema,
  /** Shared by the charges that one figure drives, such as an aircraft's hourly rent and engine reserve. */
  requestId: idSchema,
  /** The position of its metered charge in the lease's terms. */
  meter: v.number(),
  date: dateSchema,
  /** Miles, kilometers or hours on the meter; for sales, minor units since the last report. */
  value: v.number(),
  amount: minorSchema,
  working: v.string(),
});
export type MeterReading = v.InferOutput<typeof meterReadingSchema>;

const linesSchema = v.array(v.object({ label: v.string(), amount: minorSchema }));

/** The deposit's account as it was given to the tenant. */
export const settlementSchema = v.object({
  date: dateSchema,
  held: minorSchema,
  interest: minorSchema,
  credit: minorSchema,
  unpaid: linesSchema,
  deductions: linesSchema,
  returned: minorSchema,
  stillOwed: minorSchema,
});
export type Settlement = v.InferOutput<typeof settlementSchema>;
