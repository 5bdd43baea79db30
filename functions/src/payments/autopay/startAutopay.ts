import { AppError } from '@/domain/errors/AppError';
import { pageExpiry } from '@/domain/payments/attemptProgress';
import * as operations from '@/domain/payments/operations';
import { autopayIdOf, autopaySetups } from '@/domain/payments/records';
import { handle } from '../../core/job';
import { rentedLease, requireAccountTaking } from '../paying/payer';
import { paymentService, returnUrl } from '../service';
import { agreementTo } from './agreement';
import { dropSetup } from './ending';

export const startAutopay = handle(operations.startAutopay, async (input, context) => {
  const { leaseId, rail, returnTo } = input;
  const { store, user, now } = context;
  const lease = await rentedLease(store, leaseId, user.id);
  if (!lease.billing?.next) throw new AppError('no_rent_to_come');
  const accountRef = await requireAccountTaking(context, lease, rail);
  const agreement = await agreementTo(store, lease, input, now);

  const id = autopayIdOf(leaseId, user.id);
  const expiresAt = pageExpiry(now);
  const { url, ...refs } = await paymentService(context).openSetup(
    { id, accountRef, rail, currency: lease.currency },
    {
      email: user.email,
      description: `Autopay for ${lease.title}`,
      expiresAt,
      returnUrl: returnUrl(context, returnTo, `/leases/${leaseId}/autopay?returned=1`),
    },
  );

  await store.transact(async (tx) => {
    const earlier = await tx.get(autopaySetups, id);
    if (earlier) dropSetup(tx, earlier, now);
    const parties = { managerId: lease.managerId, leaseId, payerId: user.id };
    tx.set(autopaySetups, { ...parties, ...refs, id, accountRef, agreement, checkAt: expiresAt });
  });
  return { url };
});
