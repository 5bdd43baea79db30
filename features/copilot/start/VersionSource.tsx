import { SelectInput } from '@/components/forms';
import { Banner } from '@/components/ui';
import { versionId } from '@/domain/leases/newLease';
import type { Lease } from '@/domain/leases/records';
import { useLeaseOptions } from '../useLeaseOptions';

interface Props {
  lease: Lease | null | undefined;
  leaseVersionId: string | null | undefined;
  onChange: (choice: { leaseId: string; leaseVersionId?: string }) => void;
}

export function VersionSource({ lease, leaseVersionId, onChange }: Props) {
  const { hasNoLeases, optionProps } = useLeaseOptions();
  const latest = lease?.latestVersionNumber ?? 0;
  const numbers = Array.from({ length: latest }, (_, index) => latest - index);
  if (hasNoLeases) return <Banner message="You have no leases here yet. Paste or upload one instead." />;
  return (
    <>
      <SelectInput
        label="Lease"
        {...optionProps}
        value={lease?.id}
        selectedLabel={lease?.title}
        onChange={(leaseId) => onChange({ leaseId })}
      />
      {lease && latest > 0 && (
        <SelectInput
          label="Version"
          options={numbers.map((number) => ({
            value: versionId(lease.id, number),
            label: `v${number}${number === latest ? ' (latest)' : ''}`,
          }))}
          value={leaseVersionId}
          onChange={(chosen) => onChange({ leaseId: lease.id, leaseVersionId: chosen })}
        />
      )}
      {lease && latest === 0 && (
        <Banner message="This lease was signed elsewhere, so its text is not here. Paste or upload it instead." />
      )}
    </>
  );
}
