import type { StoreFacts } from '@/domain/plan/records';

export interface CheckedReceipt extends StoreFacts {
  /** The store's id for the purchase, the same in every receipt for it and across renewals. */
  transactionId: string;
  /** The account that the app named when buying. Null if it was bought outside the app, as with a code. */
  accountId: string | null;
}

/** Asks the store that issued a receipt how its purchase stands now. */
export interface ReceiptChecker {
  /** Null for a receipt that the store does not vouch for. Rejects when the store cannot be reached. */
  check(receipt: string): Promise<CheckedReceipt | null>;
}
