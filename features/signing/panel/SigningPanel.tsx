import { useState } from 'react';
import { QueryBoundary } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { requestsOfLease } from '@/domain/signing/queries';
import { useRows } from '@/hooks/useRecords';
import { RequestProgress } from './RequestProgress';

/** A lease's latest signature request, kept live while it is out. Nothing, for a lease that was never sent. */
export function SigningPanel({ lease }: { lease: Lease }) {
  // The lease may hear of the last signature first, so listening goes on for as long as the screen is open.
  const [live] = useState(!lease.signedAt);
  const latest = useRows(requestsOfLease({ managerId: lease.managerId, leaseId: lease.id }), {
    limit: 1,
    live,
  });
  if (!lease.signatureRequestId && !latest.data) return null;
  return (
    <QueryBoundary query={latest}>
      {([request]) => request && <RequestProgress key={request.id} request={request} live={live} />}
    </QueryBoundary>
  );
}
