import { Banner, type Action } from '@/components/ui';
import type { WordingFlag } from '@/domain/leases/beforeSending';
import { confirmBeforeSending } from '@/domain/leases/operations';
import type { LeaseVersion } from '@/domain/leases/records';
import { useOperation } from '@/hooks/useOperation';
import { useEdit } from '../text/useEdit';

const TITLES: Record<WordingFlag['kind'], string> = {
  figure: 'The text differs from what will be billed',
  reference: 'A cross-reference leads nowhere',
  outdated: 'Check your wording',
  removed: 'A required section is missing',
};

export function FlagNote({
  version,
  flag: { id, kind, sectionId, message },
}: {
  version: LeaseVersion;
  flag: WordingFlag;
}) {
  const confirmation = useOperation(confirmBeforeSending);
  const save = useEdit(version);
  const mend: Action =
    kind === 'removed'
      ? { label: 'Restore it', needsConnection: true, onPress: () => save({ kind: 'restore', sectionId }) }
      : { label: 'Edit section', href: `/leases/${version.leaseId}/edit?section=${sectionId}` };
  const keep = () => confirmation.mutateAsync({ versionId: version.id, itemId: id, confirmed: true });
  return (
    <Banner
      tone="warning"
      title={TITLES[kind]}
      message={message}
      action={mend}
      secondaryAction={{ label: 'Leave as is', needsConnection: true, onPress: keep }}
    />
  );
}
