import * as operations from '@/domain/payments/operations';
import { lessors } from '@/domain/properties/records';
import { handle } from '../../core/job';
import { paymentService } from '../service';
import { payoutAccountOf } from './payoutAccount';

export const listPayouts = handle(operations.listPayouts, async ({ lessorId, after }, context) => {
  const { store, uid } = context;
  const { accountRef, state } = await payoutAccountOf(store, await store.owned(lessors, lessorId, uid));
  if (!accountRef || state === 'not_started') return { payouts: [], more: false };
  return paymentService(context).payoutsOf(accountRef, after);
});
