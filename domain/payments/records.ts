import * as v from 'valibot';
import { defineCollection } from '../data/collection';
import { dateSchema, instantSchema } from '../values/dates';
import { amountSchema, currencySchema, minorSchema } from '../values/money';
import { idSchema } from '../values/text';
import { FAILURES } from './failures';
import { DEBIT_RAILS, RAILS } from './rails';

export const railSchema = v.picklist(RAILS, 'Choose how to pay.');

export const payoutStateSchema = v.picklist([
  'not_started',
  'needs_information',
  'in_review',
  'ready',
  'restricted',
  'not_served',
]);
export type PayoutState = v.InferOutput<typeof payoutStateSchema>;

export const invitationSchema = v.object({
  email: v.string(),
  sentAt: instantSchema,
  delivery: v.picklist(['delivered', 'delayed', 'undeliverable']),
});

/** An owner's account with the payment service. Its id is the lessor's. */
const payoutAccountSchema = v.object({
  id: idSchema,
  managerId: idSchema,
  /** Null until onboarding starts. */
  accountRef: v.nullable(v.string()),
  state: payoutStateSchema,
  /** The bank debit that the account can take now. */
  debit: v.nullable(v.picklist(DEBIT_RAILS)),
  /** The latest setup link e-mailed to the owner. Earlier ones are dead. */
  invitation: v.nullable(invitationSchema),
  linkHash: v.nullable(v.string()),
  /** Failed payouts that have been told of, so that a repeated event tells nobody twice. */
  reportedPayoutIds: v.array(idSchema),
  changedAt: instantSchema,
  checkAt: v.nullable(instantSchema),
});
export type PayoutAccount = v.InferOutput<typeof payoutAccountSchema>;
export const payoutAccounts = defineCollection('payoutAccounts', payoutAccountSchema);

/** A transfer from the owner's balance to their bank. It is read from the service, never stored. */
export const payoutSchema = v.object({
  id: idSchema,
  amount: minorSchema,
  currency: currencySchema,
  status: v.picklist(['on_its_way', 'paid', 'failed']),
  arrivalDate: dateSchema,
  failure: v.nullable(v.string()),
});
export type Payout = v.InferOutput<typeof payoutSchema>;

/** One checkout or autopay debit. It is no payment: while open it only keeps others off its amount. */
const attemptSchema = v.object({
  id: idSchema,
  managerId: idSchema,
  leaseId: idSchema,
  payerId: idSchema,
  payerName: v.string(),
  kind: v.picklist(['checkout', 'autopay']),
  /** The rent day that an autopay debit is for. */
  dueDate: v.nullable(dateSchema),
  rail: railSchema,
  amount: amountSchema,
  currency: currencySchema,
  status: v.picklist(['open', 'pending', 'succeeded', 'failed', 'abandoned']),
  failure: v.nullable(v.picklist(FAILURES)),
  /** The ledger's payment for the latest try. */
  paymentId: v.nullable(idSchema),
  accountRef: v.string(),
  /** The service's id for the checkout or debit. No money can move before this is stored. */
  ref: v.nullable(v.string()),
  paymentRef: v.nullable(v.string()),
  createdAt: instantSchema,
  /** When reconciliation next asks the service about it. */
  checkAt: v.nullable(instantSchema),
});
export type Attempt = v.InferOutput<typeof attemptSchema>;
export const paymentAttempts = defineCollection('paymentAttempts', attemptSchema);

const savedMethodSchema = v.object({
  customerRef: v.string(),
  methodRef: v.string(),
  mandateRef: v.nullable(v.string()),
  source: v.string(),
});
export type SavedMethod = v.InferOutput<typeof savedMethodSchema>;

/** What the tenant agreed to, in the words they were shown. */
const agreementSchema = v.object({
  rail: railSchema,
  limit: amountSchema,
  wording: v.string(),
  agreedAt: instantSchema,
});

const tenantOnLease = { id: idSchema, managerId: idSchema, leaseId: idSchema, payerId: idSchema };

/** An agreement that waits for its card or account to be saved. It has the id of the autopay to come. */
const autopaySetupSchema = v.object({
  ...tenantOnLease,
  accountRef: v.string(),
  customerRef: v.string(),
  ref: v.string(),
  agreement: agreementSchema,
  checkAt: instantSchema,
});
export type AutopaySetup = v.InferOutput<typeof autopaySetupSchema>;
export const autopaySetups = defineCollection('autopaySetups', autopaySetupSchema, {
  unindexed: ['agreement'],
});

const autopaySchema = v.object({
  ...tenantOnLease,
  payerName: v.string(),
  accountRef: v.string(),
  agreement: agreementSchema,
  /** Null once autopay has stopped. */
  saved: v.nullable(savedMethodSchema),
  /** Why it stopped, unless the tenant stopped it. */
  stoppedBecause: v.nullable(v.string()),
  /** The next rent day and, once the tenant has been told, the most that will be taken on it. */
  next: v.nullable(v.object({ dueDate: dateSchema, announced: v.nullable(minorSchema) })),
  lastDebitAt: v.nullable(instantSchema),
  attendAt: v.nullable(instantSchema),
});
export type Autopay = v.InferOutput<typeof autopaySchema>;
export const autopays = defineCollection('autopays', autopaySchema, { unindexed: ['agreement'] });

/** Each roommate has their own, so each can pay a share. */
export const autopayIdOf = (leaseId: string, payerId: string) => `${leaseId}_${payerId}`;

/** A saved card or account that waits to be removed from the service. Its id is the service's customer id. */
const retiredMethodSchema = v.object({ id: idSchema, accountRef: v.string(), removeAt: instantSchema });

export const retiredMethods = defineCollection('retiredMethods', retiredMethodSchema);
