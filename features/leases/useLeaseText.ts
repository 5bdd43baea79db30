import { hasCode } from '@/domain/errors/AppError';
import { versionId } from '@/domain/leases/newLease';
import { draftings, leases, leaseVersions } from '@/domain/leases/records';
import { useRead } from '@/hooks/useRecords';
import { queryClient } from '@/lib/queryClient';
import { readRecord } from '@/lib/records';

async function readLeaseText(leaseId: string, number?: number) {
  const lease = await readRecord(leases, leaseId);
  const id = number ? versionId(leaseId, number) : (lease?.signedVersionId ?? lease?.latestVersionId);
  if (!lease || !id) return null;
  const [version, drafting] = await Promise.all([
    readRecord(leaseVersions, id),
    lease.signedElsewhere ? null : readRecord(draftings, id),
  ]);
  return version && { lease, version, drafting };
}
export type LeaseText = NonNullable<Awaited<ReturnType<typeof readLeaseText>>>;

const getQueryKey = (leaseId: string, number?: number) => ['leaseText', leaseId, number];

/** Caches a new draft for `useLeaseText` in one round trip: its version number is known to be 1. */
export const prefetchNewDraft = (leaseId: string) =>
  queryClient.prefetchQuery({
    queryKey: getQueryKey(leaseId),
    async queryFn(): Promise<LeaseText | null> {
      const [lease, version, drafting] = await Promise.all([
        readRecord(leases, leaseId),
        readRecord(leaseVersions, versionId(leaseId, 1)),
        readRecord(draftings, versionId(leaseId, 1)),
      ]);
      return lease && version && { lease, version, drafting };
    },
  });

/**
 * A lease with one version: the one numbered, else the signed one, else the latest. They are one read, so
 * that the page keeps its place when an edit makes a new version.
 */
export const useLeaseText = (leaseId: string, number?: number) =>
  useRead(getQueryKey(leaseId, number), () =>
    readLeaseText(leaseId, number).catch((error: unknown) => {
      if (hasCode(error, 'forbidden')) return null;
      throw error;
    }),
  );
