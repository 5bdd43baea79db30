import { defineQuery } from '../data/query';
import { leases } from '../leases/records';
import { invites, tenants } from './records';

export const tenantsByName = defineQuery(tenants, {
  where: { managerId: '==', userId: '==?', searchTerms: 'array-contains?' },
  orderBy: ['sortName', 'asc'],
});

export const tenantsAmong = defineQuery(tenants, { where: { managerId: '==', id: 'in' } });

export const tenantsByEmail = defineQuery(tenants, { where: { managerId: '==', email: 'in' } });

export const leasesOfTenant = defineQuery(leases, {
  where: { managerId: '==', tenantIds: 'array-contains' },
  orderBy: ['startDate', 'desc'],
});

/** The leases that an account holds as a tenant. */
export const leasesHeldBy = defineQuery(leases, {
  where: { memberIds: 'array-contains' },
  orderBy: ['startDate', 'desc'],
});

export const invitesWithCode = defineQuery(invites, { where: { codeHash: '==' } });

export const invitesByExpiry = defineQuery(invites, { where: {}, orderBy: ['expiresAt', 'asc'] });
