import * as operations from '@/domain/tenants/operations';
import { tenants } from '@/domain/tenants/records';
import { handle } from '../core/job';
import { setTenantAccount } from './setTenantAccount';

export const revokeAccess = handle(operations.revokeAccess, ({ tenantId }, { store, uid }) =>
  store.transact(async (tx) => setTenantAccount(tx, await tx.owned(tenants, tenantId, uid), null)),
);
