import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, QueryScreen, Screen } from '@/components/ui';
import type { Drafting } from '@/domain/leases/drafting';
import { isEditable } from '@/domain/leases/status';
import { useLeaseText, type LeaseText } from './useLeaseText';

export type Editable = Omit<LeaseText, 'drafting'> & { drafting: Drafting };

/** A screen that changes the latest version of the lease in the address. */
export function EditableLease({
  title,
  children,
}: {
  title: string;
  children: (editable: Editable) => ReactNode;
}) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const back = `/leases/${id}` as const;
  return (
    <QueryScreen title={title} back={back} query={useLeaseText(id)}>
      {({ lease, version, drafting }) =>
        drafting && isEditable(lease) ? (
          children({ lease, version, drafting })
        ) : (
          <Screen title={title} back={back}>
            <EmptyState
              icon="lock-closed-outline"
              title="This lease can no longer be changed"
              hint="It is signed or voided. To agree on new terms, renew it or write a new lease."
              action={{ label: 'Open the lease', href: back }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
