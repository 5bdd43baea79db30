import { router, useLocalSearchParams } from 'expo-router';
import { SelectInput } from '@/components/forms';
import { Grid, QueryBoundary, QueryScreen, Screen } from '@/components/ui';
import { versionId } from '@/domain/leases/newLease';
import { leases, leaseVersions, type Lease } from '@/domain/leases/records';
import { useRecord } from '@/hooks/useRecords';
import { Redline } from './Redline';

function Comparison({ lease }: { lease: Lease }) {
  const params = useLocalSearchParams<{ from?: string; to?: string }>();
  const to = Number(params.to) || lease.latestVersionNumber;
  const from = Number(params.from) || Math.max(1, to - 1);
  const earlier = useRecord(leaseVersions, versionId(lease.id, from));
  const later = useRecord(leaseVersions, versionId(lease.id, to));
  const options = Array.from({ length: lease.latestVersionNumber }, (_, index) => ({
    value: index + 1,
    label: `Version ${index + 1}`,
  })).reverse();

  return (
    <Screen title="Compare versions" subtitle={lease.title} back={`/leases/${lease.id}`} width="form">
      <Grid columns={2}>
        <SelectInput
          label="From"
          options={options}
          value={from}
          onChange={(number) => router.setParams({ from: number, to })}
        />
        <SelectInput
          label="To"
          options={options}
          value={to}
          onChange={(number) => router.setParams({ from, to: number })}
        />
      </Grid>
      <QueryBoundary query={earlier}>
        {(before) => (
          <QueryBoundary query={later}>
            {(after) => <Redline from={before.body} to={after.body} />}
          </QueryBoundary>
        )}
      </QueryBoundary>
    </Screen>
  );
}

export function CompareScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title="Compare versions" width="form" back={`/leases/${id}`} query={useRecord(leases, id)}>
      {(lease) => <Comparison lease={lease} />}
    </QueryScreen>
  );
}
