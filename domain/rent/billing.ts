import * as v from 'valibot';
import { dateSchema, instantSchema } from '../values/dates';
import { amountSchema, minorSchema } from '../values/money';
import { idSchema } from '../values/text';

/** What a tenant may pay online: any amount, the full balance only, or nothing. */
export const ONLINE_PAYMENT_MODES = ['any', 'full', 'off'] as const;

/** How a lease is billed, beyond what was signed. */
const arrangementSchema = v.object({
  /** The day the lease was signed or brought in. */
  openedOn: dateSchema,
  /** Rent that fell due before this day was billed elsewhere. */
  billFrom: dateSchema,
  /** Whether its terms or the place's law carry it on until someone ends it. */
  continues: v.boolean(),
  /** The last day of the tenancy. Null while it runs until someone ends it. */
  lastDay: v.nullable(dateSchema),
  movingOut: v.boolean(),
  /** The renewed lease whose balance and deposit have yet to move here. */
  takesOverFrom: v.nullable(idSchema),
  depositSettledOn: v.nullable(dateSchema),
  /** `reason` says why a change was kept past a local limit. */
  rentChanges: v.array(
    v.object({ from: dateSchema, amount: amountSchema, madeOn: dateSchema, reason: v.string() }),
  ),
  onlinePayments: v.picklist(ONLINE_PAYMENT_MODES),
  /** Set when the manager deletes their account. From then on no rent, fee or reminder is generated. */
  stoppedOn: v.nullable(dateSchema),
  postedThrough: dateSchema,
  remindedThrough: dateSchema,
});
export type Arrangement = v.InferOutput<typeof arrangementSchema>;

/** Where a lease's ledger stands. It is written in the transaction that appends the entries. */
export const billingSchema = v.object({
  ...arrangementSchema.entries,
  /** Negative when the tenant is in credit. */
  balance: minorSchema,
  /** When the oldest part of the balance is, or was, due. */
  dueDate: v.nullable(dateSchema),
  overdue: minorSchema,
  overdue1To30: minorSchema,
  overdue31To60: minorSchema,
  overdue61To90: minorSchema,
  overdueOver90: minorSchema,
  /** Bank debits on their way. The balance is already lower by this much. */
  processing: minorSchema,
  depositHeld: minorSchema,
  /** The rent for a whole period today, after steps and changes. */
  rent: minorSchema,
  /** That rent as a monthly figure while the lease is active, else 0. */
  monthlyRent: minorSchema,
  /** The next rent, with its extras, that is not posted yet. */
  next: v.nullable(v.object({ dueDate: dateSchema, amount: minorSchema })),
  /** The coming end of the term or tenancy. Null once it has passed or the lease is renewed. */
  endsOn: v.nullable(dateSchema),
  /** When the scheduled job next has work on this lease. */
  attendAt: v.nullable(instantSchema),
});
export type Billing = v.InferOutput<typeof billingSchema>;
