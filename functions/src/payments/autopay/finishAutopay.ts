import * as operations from '@/domain/payments/operations';
import { autopayIdOf, autopaySetups } from '@/domain/payments/records';
import { handle } from '../../core/job';
import { rentedLease } from '../paying/payer';
import { completeSetup } from './completeSetup';

export const finishAutopay = handle(operations.finishAutopay, async ({ leaseId }, context) => {
  const { store, uid } = context;
  await rentedLease(store, leaseId, uid);
  const setup = await store.get(autopaySetups, autopayIdOf(leaseId, uid));
  if (setup) await completeSetup(context, setup);
});
