import { AppError } from '@/domain/errors/AppError';
import { leases } from '@/domain/leases/records';
import * as operations from '@/domain/maintenance/operations';
import { applyChange, detailOf, headlineOf } from '@/domain/maintenance/progress';
import { maintenanceRequests } from '@/domain/maintenance/records';
import { participantIdsOf } from '@/domain/messages/thread';
import { handle } from '../core/job';
import { tellOthers } from './tellOthers';

export const updateMaintenance = handle(operations.updateMaintenance, (input, { store, uid, now }) =>
  store.transact(async (tx) => {
    const { requestId, maintenanceId, ...change } = input;
    const request = await tx.require(maintenanceRequests, maintenanceId);
    const lease = await tx.require(leases, request.leaseId);
    if (!participantIdsOf(lease).includes(uid)) throw new AppError('not_found');

    const by = uid === lease.managerId ? 'manager' : 'tenant';
    const result = applyChange(request, change, { id: requestId, by, at: now });
    if (!result) return;
    tx.update(maintenanceRequests, maintenanceId, result.changes);
    tellOthers(tx, lease, {
      maintenanceId,
      authorId: uid,
      title: `${headlineOf(result.update)}: ${request.title}`,
      body: detailOf(result.update) || lease.title,
    });
  }),
);
