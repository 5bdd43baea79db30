import * as operations from '@/domain/payments/operations';
import { lessors } from '@/domain/properties/records';
import { handle } from '../../core/job';
import { currentAccountOf } from './payoutAccount';

export const getPayoutStatus = handle(operations.getPayoutStatus, async ({ lessorId }, context) => {
  const owner = await context.store.owned(lessors, lessorId, context.uid);
  if (!context.services.payments) return null;
  const { state, debit, invitation } = await currentAccountOf(context, owner);
  return { state, debit, invitation };
});
