import type { Instant } from '../values/dates';
import type { Minor } from '../values/money';
import type { Failure } from './failures';

/** Money taken back from the owner after a charge succeeded. */
export interface Clawback {
  ref: string;
  kind: 'refund' | 'dispute' | 'returned';
  amount: Minor;
  /** The owner has the money again: the refund failed, or the dispute was won. */
  undone: boolean;
}

/** One try at a card or bank account. A decline and then a success are two of these. */
export interface ChargeFacts {
  ref: string;
  status: 'pending' | 'succeeded' | 'failed';
  at: Instant;
  /** "Visa ending 1234". */
  source: string;
  /** Why it failed, or why the bank returned it after it succeeded. */
  failure: Failure | null;
  clawbacks: Clawback[];
}

/** All that the payment service knows of one checkout or autopay debit. */
export interface AttemptFacts {
  amount: Minor;
  currency: string;
  paymentRef: string | null;
  /** False once it is certain that no further charge can come of it. */
  live: boolean;
  /** Why the latest try failed. A bank can refuse before there is any charge. */
  failure: Failure | null;
  /** Oldest first. */
  charges: ChargeFacts[];
}
