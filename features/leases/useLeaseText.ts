import { hasCode } from '@/domain/errors/AppError';
import { versionId } from '@/domain/leases/newLease';
import { draftings, leases, leaseVersions } from '@/domain/leases/records';
import { useRead } from '@/hooks/useRecords';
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

/**
 * A lease with one version: the one numbered, else the signed one, else the latest. They are one read, so
 * that the page keeps its place when an edit makes a new version.
 */
export const useLeaseText = (leaseId: string, number?: number) =>
  useRead(['leaseText', leaseId, number], () =>
    readLeaseText(leaseId, number).catch((error: unknown) => {
      if (hasCode(error, 'forbidden')) return null;
      throw error;
    }),
  );
