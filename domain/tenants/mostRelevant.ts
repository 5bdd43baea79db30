import type { Lease } from '../leases/records';

/** Of a tenant's leases, the one to open on: where money is owed, else where they are now, else the latest. */
export const mostRelevant = (held: Lease[]) =>
  held.find(({ billing }) => billing && billing.balance > 0) ??
  held.find(({ status }) => status === 'active') ??
  held[0];
