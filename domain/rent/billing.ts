import * as v from 'valibot';
import { instantSchema } from '../values/dates';
import { minorSchema } from '../values/money';

/** Where a lease's ledger stands. It is written in the transaction that appends the entries. */
export const billingSchema = v.object({
  balance: minorSchema,
  overdue: minorSchema,
  depositHeld: minorSchema,
  /** When the scheduled job next has work on this lease. */
  attendAt: v.nullable(instantSchema),
});
