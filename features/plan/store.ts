import { AppError, hasCode } from '@/domain/errors/AppError';
import type { ProductId } from '@/domain/plan/catalogue';
import { redeemReceipt } from '@/domain/plan/operations';
import type { Billing, StoreReceipt } from '@/lib/billing';
import { call } from '@/lib/call';
import { services } from '@/lib/services';

export async function askStore<Answer>(ask: (billing: Billing) => Promise<Answer>) {
  const { billing } = services();
  const answer = billing && (await ask(billing).catch(() => null));
  if (!answer) throw new AppError('store_unreachable');
  return answer;
}

/** The store hears that a purchase was delivered only after the server has granted it, so none is lost. */
export async function deliver({ receipt, finish }: StoreReceipt) {
  const delivered = await call(redeemReceipt, { receipt });
  // Should the store miss this, it offers the receipt again, and a repeat grants nothing.
  if (delivered.standing !== 'pending') await finish().catch(() => undefined);
  return delivered;
}

/** One store account may have bought for several of ours, so a refused receipt does not stop the rest. */
export async function deliverAll(receipts: StoreReceipt[]) {
  const active: ProductId[] = [];
  let refusal: AppError | null = null;
  for (const receipt of receipts) {
    try {
      const { productId, standing } = await deliver(receipt);
      if (standing === 'active') active.push(productId);
    } catch (error) {
      if (!hasCode(error, 'receipt_taken', 'receipt_refused')) throw error;
      refusal = error;
    }
  }
  return { active, refusal };
}
