import { AppError } from '@/domain/errors/AppError';
import { versionId } from '@/domain/leases/newLease';
import { discardDraft } from '@/domain/leases/operations';
import { frozenVersionsOf } from '@/domain/leases/queries';
import { draftings, leases, leaseVersions } from '@/domain/leases/records';
import { handle } from '../core/job';

export const discardDraftHandler = handle(discardDraft, ({ leaseId }, { store, uid, now }) =>
  store.transact(async (tx) => {
    const lease = await tx.owned(leases, leaseId, uid);
    if (lease.status !== 'draft' && lease.status !== 'voided') throw new AppError('not_a_draft');
    const [sent] = await tx.list(frozenVersionsOf({ leaseId, frozen: true }), { limit: 1 });
    if (sent) {
      tx.update(leases, leaseId, { status: 'voided', updatedAt: now });
      return { deleted: false };
    }
    for (let number = 1; number <= lease.latestVersionNumber; number++) {
      tx.delete(leaseVersions, versionId(leaseId, number));
      tx.delete(draftings, versionId(leaseId, number));
    }
    tx.delete(leases, leaseId);
    return { deleted: true };
  }),
);
