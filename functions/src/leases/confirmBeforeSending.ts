import { AppError } from '@/domain/errors/AppError';
import { withConfirmation } from '@/domain/leases/beforeSending';
import { confirmBeforeSending } from '@/domain/leases/operations';
import { draftings, leases } from '@/domain/leases/records';
import { isEditable } from '@/domain/leases/status';
import { handle } from '../core/job';

export const confirmBeforeSendingHandler = handle(
  confirmBeforeSending,
  ({ versionId, itemId, confirmed }, { store, uid }) =>
    store.transact(async (tx) => {
      const drafting = await tx.owned(draftings, versionId, uid);
      const lease = await tx.require(leases, drafting.leaseId);
      if (!isEditable(lease)) throw new AppError('lease_locked');
      if (lease.latestVersionId !== versionId) throw new AppError('newer_version');
      tx.update(draftings, versionId, withConfirmation(drafting, itemId, confirmed));
    }),
);
