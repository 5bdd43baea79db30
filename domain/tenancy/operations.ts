import * as v from 'valibot';
import { defineOperation, fileSchema, noOutput } from '../data/operation';
import { dateSchema } from '../values/dates';
import { amountOrZeroSchema, amountSchema, minorSchema } from '../values/money';
import { idSchema, lineUpTo, requestIdSchema, requiredLine } from '../values/text';

export const rentChangeFormSchema = v.object({
  from: dateSchema,
  amount: amountSchema,
  /** Why the change stands although it is past the place's notice period or cap. */
  reason: v.optional(lineUpTo(200), ''),
});

export const changeRent = defineOperation({
  name: 'changeRent',
  access: 'manager',
  perHour: 500,
  input: v.object({ leaseId: idSchema, ...rentChangeFormSchema.entries }),
  output: noOutput,
});

export const cancelRentChange = defineOperation({
  name: 'cancelRentChange',
  access: 'manager',
  perHour: 100,
  input: v.object({ leaseId: idSchema, from: dateSchema }),
  output: noOutput,
});

export const readingFormSchema = v.object({
  date: dateSchema,
  value: v.pipe(
    v.number('Enter the figure.'),
    v.minValue(0, 'Enter 0 or more.'),
    v.maxValue(1e12, 'That is too large.'),
  ),
});

export const recordReading = defineOperation({
  name: 'recordReading',
  access: 'manager',
  perHour: 500,
  input: v.object({
    requestId: requestIdSchema,
    leaseId: idSchema,
    kind: v.picklist(['mileage', 'hours', 'sales']),
    ...readingFormSchema.entries,
  }),
  output: noOutput,
});

export const undoReading = defineOperation({
  name: 'undoReading',
  access: 'manager',
  input: v.object({ leaseId: idSchema, requestId: requestIdSchema }),
  output: noOutput,
});

export const recordMoveOut = defineOperation({
  name: 'recordMoveOut',
  access: 'manager',
  perHour: 200,
  /** A null last day calls the move-out off. */
  input: v.object({ leaseId: idSchema, lastDay: v.nullable(dateSchema) }),
  output: noOutput,
});

export const callOffLease = defineOperation({
  name: 'callOffLease',
  access: 'manager',
  perHour: 100,
  input: v.object({ leaseId: idSchema }),
  output: noOutput,
});

export const MAX_DEDUCTIONS = 40;

export const settlementFormSchema = v.object({
  deductions: v.pipe(
    v.array(v.object({ label: requiredLine(200, 'Say what this is for.'), amount: amountSchema })),
    v.maxLength(MAX_DEDUCTIONS),
  ),
  interest: amountOrZeroSchema,
});

export const settleDeposit = defineOperation({
  name: 'settleDeposit',
  access: 'manager',
  heavy: true,
  perHour: 200,
  input: v.object({
    leaseId: idSchema,
    ...settlementFormSchema.entries,
    /** What the manager confirmed goes back to the tenant; negative when the tenant still owes. */
    expectedReturn: minorSchema,
  }),
  output: noOutput,
});

export const makeDepositStatement = defineOperation({
  name: 'makeDepositStatement',
  access: 'member',
  heavy: true,
  input: v.object({ leaseId: idSchema }),
  output: fileSchema,
});
