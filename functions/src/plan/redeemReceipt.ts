import { standingOf } from '@/domain/plan/grant';
import * as operations from '@/domain/plan/operations';
import { handle } from '../core/job';
import { recordPurchase } from './recordPurchase';

export const redeemReceipt = handle(operations.redeemReceipt, async ({ receipt }, context) => {
  const purchase = await recordPurchase(context, context.uid, receipt);
  return { productId: purchase.productId, standing: standingOf(purchase, context.now) };
});
