import type { ProductId } from '@/domain/plan/catalogue';
import type { Minor } from '@/domain/values/money';

export interface StorePrice {
  /** As the store writes it for this buyer. */
  label: string;
  amount: Minor;
  currency: string;
}

export interface StoreReceipt {
  /** The store's proof, which only the server can judge. */
  receipt: string;
  /** Tells the store that the purchase was delivered. Until then `getPlan` keeps returning it. */
  finish(): Promise<void>;
}

export interface StorePlan {
  /** Lacks any product that the store does not sell to this buyer. */
  prices: Partial<Record<ProductId, StorePrice>>;
  /** Paid for and not yet delivered: the app closed first, or a pending purchase was approved since. */
  unfinished: StoreReceipt[];
  /** The store's own page for changing or cancelling a subscription. */
  manageUrl: string;
}

export type PurchaseResult = ({ status: 'purchased' } & StoreReceipt) | { status: 'pending' | 'cancelled' };

/** An app store's billing. `accountId` goes to the store with a purchase, which ties the receipt to it. */
export interface Billing {
  getPlan(accountId: string): Promise<StorePlan>;
  purchase(productId: ProductId, accountId: string): Promise<PurchaseResult>;
  /** Everything that the device's store account has bought. */
  restore(accountId: string): Promise<StoreReceipt[]>;
}
