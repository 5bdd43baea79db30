import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { leasesHeldBy } from '@/domain/tenants/queries';
import { usePaged } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';

/** The leases on which the user is a tenant, latest first. */
export const useHeldLeases = () => usePaged(leasesHeldBy({ memberIds: useUser().id }));

export const NO_HELD_LEASE: EmptyStateProps = {
  icon: 'key-outline',
  title: 'No lease here yet',
  hint: 'A lease appears once it is signed and you have accepted your manager’s invitation.',
  action: { label: 'Enter an invite code', href: '/welcome' },
  compact: false,
};
