import type { Lease } from './records';

export const isEditable = ({ status }: Lease) => status === 'draft' || status === 'out_for_signature';

export const isSigned = ({ status }: Lease) =>
  status === 'signed' || status === 'active' || status === 'ended';

export const isRenewable = (lease: Lease) => isSigned(lease) && !lease.renewedByLeaseId;
