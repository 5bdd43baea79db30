import { router } from 'expo-router';
import { OptionSheet } from '@/components/forms';
import { EmptyState, Sheet, toast } from '@/components/ui';
import type { LeaseStatus } from '@/domain/leases/records';
import { useLeaseOptions } from '../useLeaseOptions';

interface Props {
  title: string;
  status?: LeaseStatus[];
  onChoose: (leaseId: string) => Promise<unknown>;
  onClose: () => void;
}

export function LeaseSheet({ status, onChoose, ...sheet }: Props) {
  const { hasNoLeases, optionProps } = useLeaseOptions(status);

  function openWizard() {
    sheet.onClose();
    router.push('/leases/new');
  }

  if (hasNoLeases) {
    return (
      <Sheet {...sheet}>
        <EmptyState
          compact
          icon="document-text-outline"
          title={status ? 'You have no drafts' : 'You have no leases yet'}
          hint="Write one, then come back. This review stays under Past reviews."
          action={{ label: 'Write a lease', onPress: openWizard }}
        />
      </Sheet>
    );
  }
  return (
    <OptionSheet
      {...sheet}
      {...optionProps}
      onChange={(leaseId) => void onChoose(leaseId).catch(toast.error)}
    />
  );
}
