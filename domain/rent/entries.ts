import * as v from 'valibot';
import { dateSchema, instantSchema } from '../values/dates';
import { minorSchema } from '../values/money';
import { idSchema } from '../values/text';

export const chargeEntrySchema = v.object({
  kind: v.literal('charge'),
  id: idSchema,
  type: v.picklist(['rent', 'late_fee', 'deposit', 'other']),
  label: v.string(),
  amount: minorSchema,
  /** The day it joined the balance, which is the same however late the job ran. */
  date: dateSchema,
  dueDate: dateSchema,
  prorated: v.boolean(),
  /** The days that scheduled rent, or an extra billed with it, pays for. */
  period: v.nullable(v.object({ from: dateSchema, to: dateSchema })),
  /** How the amount was arrived at. */
  working: v.string(),
});
export type ChargeEntry = v.InferOutput<typeof chargeEntrySchema>;

export const paymentEntrySchema = v.object({
  kind: v.literal('payment'),
  id: idSchema,
  chargeId: v.nullable(idSchema),
  amount: minorSchema,
  method: v.picklist(['card', 'bank', 'cash', 'check']),
  status: v.picklist(['pending', 'succeeded', 'failed', 'refunded']),
  providerRef: v.nullable(v.string()),
  /** The day of `receivedAt` at the property. */
  date: dateSchema,
  receivedAt: instantSchema,
  payerName: v.string(),
  memo: v.string(),
  photoKey: v.nullable(v.string()),
  /** Given when the payment first succeeds. */
  receiptNumber: v.nullable(v.string()),
});
export type PaymentEntry = v.InferOutput<typeof paymentEntrySchema>;

/** These take their amount off the entry that they name, as though it had always been that much smaller. */
export const CANCELLATIONS = ['reversal', 'waiver', 'withdrawal', 'reduction'] as const;

export const adjustmentEntrySchema = v.object({
  kind: v.literal('adjustment'),
  id: idSchema,
  type: v.picklist([
    ...CANCELLATIONS,
    'credit',
    'write_off',
    'return',
    'refund',
    'debt_moved',
    'credit_moved',
    'deposit_brought',
    'deposit_applied',
    'deposit_returned',
    'deposit_moved',
  ]),
  /** The entry that this one corrects or settles. */
  targetId: v.nullable(idSchema),
  amount: minorSchema,
  date: dateSchema,
  reason: v.string(),
});
export type AdjustmentEntry = v.InferOutput<typeof adjustmentEntrySchema>;

export const entrySchema = v.variant('kind', [chargeEntrySchema, paymentEntrySchema, adjustmentEntrySchema]);
/** A line of a ledger. Its amount is always positive: its kind and type say which way it counts. */
export type Entry = v.InferOutput<typeof entrySchema>;

type Given<Whole, Needed extends keyof Whole> = Pick<Whole, Needed> & Partial<Whole>;

export const newCharge = (
  given: Given<ChargeEntry, 'id' | 'type' | 'label' | 'amount' | 'date'>,
): ChargeEntry => ({
  kind: 'charge',
  dueDate: given.date,
  prorated: false,
  period: null,
  working: '',
  ...given,
});

export const newAdjustment = (
  given: Given<AdjustmentEntry, 'id' | 'type' | 'amount' | 'date' | 'reason'>,
): AdjustmentEntry => ({ kind: 'adjustment', targetId: null, ...given });
