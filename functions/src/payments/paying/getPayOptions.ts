import * as operations from '@/domain/payments/operations';
import { payoutAccounts } from '@/domain/payments/records';
import { lessors } from '@/domain/properties/records';
import { handle } from '../../core/job';
import { railsOpen, rentedLease } from './payer';

export const getPayOptions = handle(
  operations.getPayOptions,
  async ({ leaseId }, { store, services, uid }) => {
    const lease = await rentedLease(store, leaseId, uid);
    const [owner, account] = await Promise.all([
      store.get(lessors, lease.lessorId),
      store.get(payoutAccounts, lease.lessorId),
    ]);
    const rails =
      services.payments && lease.billing?.onlinePayments !== 'off' ? railsOpen(account, lease) : [];
    return owner && rails.length > 0 ? { ownerName: owner.name, rails } : null;
  },
);
