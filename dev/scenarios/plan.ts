import type { ProductId } from '@/domain/plan/catalogue';
import { redeemReceipt } from '@/domain/plan/operations';
import type { Outcome, SaleChange } from '../standIns/appStore';
import type { Actor, World } from '../world/world';

/** Buys at the store, and returns the receipt without showing it to the server. */
export async function receiptFor(world: World, buyer: Actor, productId: ProductId, outcome: Outcome = 'pay') {
  const sold = await world.desk<{ receipt: string }>('/store/buy', {
    accountId: buyer.uid,
    productId,
    outcome,
  });
  return sold.receipt;
}

export async function buy(world: World, buyer: Actor, productId: ProductId) {
  const receipt = await receiptFor(world, buyer, productId);
  await buyer.call(redeemReceipt, { receipt });
  await changeSale(world, receipt, 'finish');
  return receipt;
}

export const makePro = (world: World, manager: Actor) => buy(world, manager, 'pro_yearly');

export const changeSale = (world: World, receipt: string, change: SaleChange) =>
  world.desk('/store/change', { receipt, change });
