import { AppError } from '@/domain/errors/AppError';
import * as operations from '@/domain/tenants/operations';
import { tenants } from '@/domain/tenants/records';
import { handle } from '../core/job';
import { issueInvite } from './issueInvite';

export const createInviteCode = handle(operations.createInviteCode, ({ tenantId }, { store, uid, now }) =>
  store.transact(async (tx) => {
    const tenant = await tx.owned(tenants, tenantId, uid);
    if (tenant.userId) throw new AppError('tenant_joined');
    tx.update(tenants, tenantId, { invitation: { state: 'by_hand', email: tenant.email, at: now } });
    return { code: issueInvite(tx, tenant, now) };
  }),
);
