import type { IncomingHttpHeaders } from 'node:http';
import type { AttemptFacts } from '@/domain/payments/facts';
import type { Rail } from '@/domain/payments/rails';
import type { Attempt, Payout, PayoutAccount, SavedMethod } from '@/domain/payments/records';
import type { Lessor } from '@/domain/properties/records';
import type { Instant } from '@/domain/values/dates';

/** A page of the service's own, where someone enters details that never reach us. */
interface HostedPage {
  ref: string;
  url: string;
}

/** What a hosted page says, and to whom. */
export interface Visit {
  email: string;
  description: string;
  expiresAt: Instant;
  /** Where it leads whether it is finished or left. Arriving there proves nothing. */
  returnUrl: string;
}

export type StartedAttempt = Attempt & { ref: string };
export type AccountStanding = Pick<PayoutAccount, 'state' | 'debit'>;

/** Events come late, twice and out of order, so one says only what to ask the service about. */
export type EventSubject =
  | { about: 'attempt'; attemptId: string }
  | { about: 'payment'; paymentRef: string }
  | { about: 'setup'; autopayId: string }
  | { about: 'withdrawnMethod'; methodRef: string }
  | { about: 'failedPayout'; payout: Payout }
  | { about: 'account' };
export type PaymentEvent = EventSubject & { accountRef: string };

export interface OwnerAccounts {
  /** The same `key` gives the same account. */
  openAccount(owner: Lessor, key: string): Promise<string>;
  /** Works once, for a few minutes. */
  onboardingUrl(accountRef: string, returnUrl: string): Promise<string>;
  /** `not_started` once the owner has closed or disconnected the account. */
  standingOf(accountRef: string): Promise<AccountStanding>;
  payoutsOf(accountRef: string, after: string | null): Promise<{ payouts: Payout[]; more: boolean }>;
}

export interface Collecting {
  /** The same attempt gives the same page. */
  openCheckout(attempt: Attempt, visit: Visit): Promise<HostedPage>;
  /** Moves no money, so that its ref can be stored before `confirmDebit` does. */
  prepareDebit(attempt: Attempt, saved: SavedMethod, description: string): Promise<string>;
  /** A decline is no error: `factsOf` reports it. */
  confirmDebit(attempt: StartedAttempt, saved: SavedMethod): Promise<void>;
  /** Stops an attempt that has not been paid, and leaves alone one that has. */
  cancel(attempt: StartedAttempt): Promise<void>;
  factsOf(attempt: StartedAttempt): Promise<AttemptFacts>;
}

export interface SavedMethods {
  openSetup(
    setup: { id: string; accountRef: string; rail: Rail; currency: string },
    visit: Visit,
  ): Promise<HostedPage & { customerRef: string }>;
  /** Null until the tenant has finished the page. */
  savedMethodOf(accountRef: string, setupRef: string): Promise<SavedMethod | null>;
  /** Removes the payer and all they saved. Safe to repeat. */
  forgetCustomer(accountRef: string, customerRef: string): Promise<void>;
}

/** Collects rent straight into each owner's own account. A call that fails rejects with an AppError. */
export interface PaymentService extends OwnerAccounts, Collecting, SavedMethods {
  /** Null for a genuine event that does not concern us. Rejects with `forbidden` if it is forged. */
  readEvent(rawBody: Buffer, headers: IncomingHttpHeaders): Promise<PaymentEvent | null>;
}
