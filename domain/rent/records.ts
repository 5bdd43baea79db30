import * as v from 'valibot';
import { defineCollection } from '../data/collection';
import { meterReadingSchema, settlementSchema } from '../tenancy/records';
import { dateSchema } from '../values/dates';
import { currencySchema, minorSchema } from '../values/money';
import { idSchema } from '../values/text';
import { adjustmentEntrySchema, chargeEntrySchema, entrySchema, paymentEntrySchema } from './entries';

const scope = {
  managerId: idSchema,
  lessorId: idSchema,
  propertyId: idSchema,
  leaseId: idSchema,
  currency: currencySchema,
};

export const charges = defineCollection('charges', v.object({ ...chargeEntrySchema.entries, ...scope }), {
  unindexed: ['label', 'period', 'working'],
});

const paymentSchema = v.object({ ...paymentEntrySchema.entries, ...scope });
export type Payment = v.InferOutput<typeof paymentSchema>;
export const payments = defineCollection('payments', paymentSchema, { unindexed: ['memo'] });

export const adjustments = defineCollection(
  'adjustments',
  v.object({ ...adjustmentEntrySchema.entries, ...scope }),
  { unindexed: ['reason'] },
);

/** A lease's entries gathered under the lease's id, so that replaying them costs one read at any age. */
const ledgerSchema = v.object({
  id: idSchema,
  managerId: idSchema,
  leaseId: idSchema,
  entries: v.array(entrySchema),
  readings: v.array(meterReadingSchema),
  settlement: v.nullable(settlementSchema),
});
export type Ledger = v.InferOutput<typeof ledgerSchema>;
export const ledgers = defineCollection('ledgers', ledgerSchema, {
  unindexed: ['entries', 'readings', 'settlement'],
});

/** Cash received less cash refunded, deposits apart. `income` is the sum of the other three. */
const incomeSchema = v.object({
  income: minorSchema,
  rentIncome: minorSchema,
  feeIncome: minorSchema,
  otherIncome: minorSchema,
});
export type Income = v.InferOutput<typeof incomeSchema>;
export const INCOME_FIELDS = v.keyof(incomeSchema).options;

/** One lease's income on one day, so that any month or date range is a sum. A day without any has no record. */
const incomeTotalSchema = v.object({ id: idSchema, ...scope, date: dateSchema, ...incomeSchema.entries });
export type IncomeTotal = v.InferOutput<typeof incomeTotalSchema>;
export const incomeTotals = defineCollection('incomeTotals', incomeTotalSchema);

/**
 * One shard of an owner's income in the month that starts on `date`. Shards spread concurrent payments over
 * several documents, and a month's sum reads a bounded number of them at any portfolio size.
 */
const monthlyIncomeSchema = v.omit(incomeTotalSchema, ['propertyId', 'leaseId']);
export const monthlyIncome = defineCollection('monthlyIncome', monthlyIncomeSchema);
