import { ListCard, ListRow, Section } from '@/components/ui';
import { ASSET_WORDS } from '@/domain/assets/words';
import type { Lease } from '@/domain/leases/records';
import { isEditable, isSigned } from '@/domain/leases/status';

export function LeaseLinks({ lease }: { lease: Lease }) {
  const { id, latestVersionId, renewsLeaseId } = lease;
  const noun = ASSET_WORDS[lease.assetType].lease;
  const [editable, signed] = [isEditable(lease), isSigned(lease)];
  return (
    <Section title={`This ${noun}`}>
      <ListCard>
        {latestVersionId && (
          <ListRow icon="document-text-outline" title={`Read the ${noun}`} href={`/leases/${id}/document`} />
        )}
        {editable && (
          <ListRow
            icon="options-outline"
            title="Change answers"
            subtitle="Parties, dates, amounts and rules"
            href={`/leases/${id}/answers`}
          />
        )}
        {editable && (
          <ListRow
            icon="create-outline"
            title="Edit text"
            subtitle="Reword, add or remove sections"
            href={`/leases/${id}/edit`}
          />
        )}
        {signed && <ListRow icon="chatbubbles-outline" title="Messages" href={`/leases/${id}/messages`} />}
        {signed && (
          <ListRow icon="construct-outline" title="Maintenance" href={`/maintenance?leaseId=${id}`} />
        )}
        {renewsLeaseId && (
          <ListRow
            icon="time-outline"
            title={`The ${noun} that this renews`}
            href={`/leases/${renewsLeaseId}`}
          />
        )}
      </ListCard>
    </Section>
  );
}
