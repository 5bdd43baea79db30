import { AppError } from '@/domain/errors/AppError';
import * as operations from '@/domain/tenants/operations';
import { invites, tenants } from '@/domain/tenants/records';
import { handle } from '../core/job';
import { invitationMail } from './invitationMail';

export const inviteTenant = handle(operations.inviteTenant, ({ tenantId }, { store, uid, now }) =>
  store.transact(async (tx) => {
    const { userId, email } = await tx.owned(tenants, tenantId, uid);
    if (userId) throw new AppError('tenant_joined');
    if (!email) throw new AppError('tenant_has_no_email');
    tx.delete(invites, tenantId);
    tx.update(tenants, tenantId, { invitation: { state: 'sending', email, at: now } });
    tx.send(invitationMail, { tenantId, at: now });
  }),
);
