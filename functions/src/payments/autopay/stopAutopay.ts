import * as operations from '@/domain/payments/operations';
import { autopayIdOf, autopaySetups } from '@/domain/payments/records';
import { handle } from '../../core/job';
import { rentedLease } from '../paying/payer';
import { dropSetup, endAutopay } from './ending';

export const stopAutopay = handle(operations.stopAutopay, ({ leaseId }, { store, uid, now }) =>
  store.transact(async (tx) => {
    await rentedLease(tx, leaseId, uid);
    const id = autopayIdOf(leaseId, uid);
    const setup = await tx.get(autopaySetups, id);
    if (setup) dropSetup(tx, setup, now);
    await endAutopay(tx, id, null, now);
  }),
);
