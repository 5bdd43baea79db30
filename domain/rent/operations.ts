import * as v from 'valibot';
import { defineOperation, fileSchema, noOutput } from '../data/operation';
import { MAX_BODY_CHARACTERS, partySchema } from '../leases/records';
import { termsSchema } from '../leases/terms';
import { mediaKeySchema } from '../media/mediaStore';
import { dateSchema } from '../values/dates';
import { amountOrZeroSchema, amountSchema, minorSchema } from '../values/money';
import { idSchema, lineUpTo, nameSchema, requestIdSchema, requiredLine, textUpTo } from '../values/text';
import { ONLINE_PAYMENT_MODES } from './billing';
import { CORRECTIONS } from './corrections';
import { BALANCE_ADJUSTMENTS } from './manualEntries';

const newEntry = { requestId: requestIdSchema, leaseId: idSchema };
const reasonSchema = requiredLine(200, 'Give a reason.');

export const paymentFormSchema = v.object({
  amount: amountSchema,
  date: dateSchema,
  method: v.picklist(['cash', 'check', 'bank']),
  payerName: nameSchema,
  memo: v.optional(lineUpTo(200), ''),
  chargeId: v.optional(v.nullable(idSchema), null),
  photoKey: v.optional(v.nullable(mediaKeySchema), null),
});

export const recordPayment = defineOperation({
  name: 'recordPayment',
  access: 'manager',
  perHour: 1000,
  input: v.object({ ...newEntry, ...paymentFormSchema.entries }),
  output: v.object({ paymentId: idSchema }),
});

export const chargeFormSchema = v.object({
  type: v.picklist(['other', 'rent', 'deposit']),
  label: requiredLine(60, 'Say what this is for.'),
  amount: amountSchema,
  dueDate: dateSchema,
});

export const addCharge = defineOperation({
  name: 'addCharge',
  access: 'manager',
  perHour: 500,
  input: v.object({ ...newEntry, ...chargeFormSchema.entries }),
  output: noOutput,
});

export const adjustBalance = defineOperation({
  name: 'adjustBalance',
  access: 'manager',
  input: v.object({
    ...newEntry,
    type: v.picklist(BALANCE_ADJUSTMENTS),
    amount: amountSchema,
    reason: reasonSchema,
  }),
  output: noOutput,
});

export const correctEntry = defineOperation({
  name: 'correctEntry',
  access: 'manager',
  perHour: 500,
  input: v.object({
    leaseId: idSchema,
    entryId: idSchema,
    correction: v.picklist(CORRECTIONS),
    reason: reasonSchema,
    chargeFee: v.optional(v.boolean(), false),
  }),
  output: noOutput,
});

export const chargeReturnFee = defineOperation({
  name: 'chargeReturnFee',
  access: 'manager',
  perHour: 200,
  input: v.object({ leaseId: idSchema, paymentId: idSchema }),
  output: noOutput,
});

export const setOnlinePayments = defineOperation({
  name: 'setOnlinePayments',
  access: 'manager',
  input: v.object({ leaseId: idSchema, mode: v.picklist(ONLINE_PAYMENT_MODES) }),
  output: noOutput,
});

export const makeReceipt = defineOperation({
  name: 'makeReceipt',
  access: 'member',
  heavy: true,
  input: v.object({ leaseId: idSchema, paymentId: idSchema }),
  output: fileSchema,
});

/** Where the books stood when a tenancy was brought in. */
export const openingSchema = v.object({
  billFrom: dateSchema,
  /** Negative when the tenant has paid ahead. */
  openingBalance: minorSchema,
  depositHeld: amountOrZeroSchema,
});
export type Opening = v.InferOutput<typeof openingSchema>;

export const addExistingLease = defineOperation({
  name: 'addExistingLease',
  access: 'manager',
  input: v.object({
    requestId: requestIdSchema,
    unitId: idSchema,
    tenants: v.pipe(
      v.array(v.omit(partySchema, ['role'])),
      v.minLength(1, 'Name at least one tenant.'),
      v.maxLength(10, 'A lease can name at most 10 tenants.'),
    ),
    terms: termsSchema,
    ...openingSchema.entries,
    /** The lease's text, if the manager has it. */
    body: v.optional(textUpTo(MAX_BODY_CHARACTERS), ''),
  }),
  output: v.object({ leaseId: idSchema }),
});
