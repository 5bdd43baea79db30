import { useLocalSearchParams } from 'expo-router';
import { QueryScreen } from '@/components/ui';
import { leases, leaseVersions } from '@/domain/leases/records';
import { useRead } from '@/hooks/useRecords';
import { readRecord } from '@/lib/records';
import { SendForm } from './SendForm';

// One read, so that the form stays as it is while settling the checklist makes a newer version.
async function readLatest(leaseId: string) {
  const lease = await readRecord(leases, leaseId);
  const version = lease?.latestVersionId ? await readRecord(leaseVersions, lease.latestVersionId) : null;
  return lease && version && { lease, version };
}

export function SendScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(['leaseToSend', id], () => readLatest(id));
  return (
    <QueryScreen title="Send for signature" back={`/leases/${id}`} width="form" query={query}>
      {(latest) => <SendForm key={JSON.stringify(latest.version.parties)} {...latest} />}
    </QueryScreen>
  );
}
