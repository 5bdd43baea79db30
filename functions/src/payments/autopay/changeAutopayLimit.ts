import { AppError } from '@/domain/errors/AppError';
import { scheduleFor } from '@/domain/payments/autopay';
import * as operations from '@/domain/payments/operations';
import { autopayIdOf, autopays } from '@/domain/payments/records';
import { handle } from '../../core/job';
import { rentedLease } from '../paying/payer';
import { agreementTo } from './agreement';
import { tellPayer } from './ending';

export const changeAutopayLimit = handle(
  operations.changeAutopayLimit,
  ({ leaseId, limit }, { store, uid, now }) =>
    store.transact(async (tx) => {
      const lease = await rentedLease(tx, leaseId, uid);
      const autopay = await tx.get(autopays, autopayIdOf(leaseId, uid));
      if (!autopay?.saved) throw new AppError('not_found');
      const agreement = await agreementTo(tx, lease, { rail: autopay.agreement.rail, limit }, now);
      const schedule = autopay.next && scheduleFor(autopay.next.dueDate, lease.timeZone);
      tx.update(autopays, autopay.id, { agreement, ...schedule });
      tellPayer(tx, autopay, {
        title: 'Your autopay limit has changed',
        body: `You agreed: “${agreement.wording}”`,
      });
    }),
);
