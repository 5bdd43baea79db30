import { QueryBoundary } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { requestsOfLease } from '@/domain/signing/queries';
import { useRows } from '@/hooks/useRecords';
import { RequestProgress } from './RequestProgress';

/** A lease's latest signature request, kept live. Nothing, for a lease that was never sent. */
export function SigningPanel({ lease }: { lease: Lease }) {
  const latest = useRows(requestsOfLease({ managerId: lease.managerId, leaseId: lease.id }), {
    limit: 1,
    live: true,
  });
  if (!lease.signatureRequestId && !latest.data) return null;
  return (
    <QueryBoundary query={latest}>
      {([request]) => request && <RequestProgress key={request.id} request={request} />}
    </QueryBoundary>
  );
}
