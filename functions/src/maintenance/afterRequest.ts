import { leases } from '@/domain/leases/records';
import { maintenanceRequests, type MaintenanceRequest } from '@/domain/maintenance/records';
import { excerptOf } from '@/domain/messages/thread';
import type { Trigger } from '../core/job';
import { mayNotify } from '../notifications/notify';
import { tellOthers } from './tellOthers';

const NOTICES_PER_HOUR = 30;

export const afterRequest: Trigger<MaintenanceRequest> = {
  collection: maintenanceRequests,
  on: 'create',
  async follow({ id, leaseId, requesterId }, context) {
    const withinLimit = await mayNotify(context, 'maintenance', requesterId, NOTICES_PER_HOUR);
    if (!withinLimit) return;
    await context.store.transact(async (tx) => {
      const [request, lease] = await Promise.all([tx.get(maintenanceRequests, id), tx.get(leases, leaseId)]);
      if (!request || !lease || request.announced) return;
      tx.update(maintenanceRequests, id, { announced: true });
      tellOthers(tx, lease, {
        maintenanceId: id,
        authorId: requesterId,
        title: `${request.urgency === 'emergency' ? 'Emergency' : 'New request'}: ${request.title}`,
        body: [lease.title, excerptOf(request.description)].filter(Boolean).join(': '),
      });
    });
  },
};
