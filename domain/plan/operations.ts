import * as v from 'valibot';
import { defineOperation } from '../data/operation';
import { PRODUCT_IDS } from './catalogue';

/** Checks a store's receipt and brings the plan in line with it. Safe to repeat. */
export const redeemReceipt = defineOperation({
  name: 'redeemReceipt',
  access: 'manager',
  perHour: 120,
  input: v.object({ receipt: v.pipe(v.string(), v.nonEmpty(), v.maxLength(20_000)) }),
  output: v.object({
    productId: v.picklist(PRODUCT_IDS),
    standing: v.picklist(['active', 'pending', 'over']),
  }),
});
