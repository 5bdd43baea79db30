import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, QueryScreen, Screen } from '@/components/ui';
import { leases } from '@/domain/leases/records';
import type { Book } from '@/domain/rent/book';
import { bookOn } from '@/domain/rent/catchUp';
import type { BilledLease } from '@/domain/rent/closing';
import { ledgers } from '@/domain/rent/records';
import { todayIn } from '@/domain/values/dates';
import { useRecord } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { now } from '@/lib/services';

interface Props<Loaded> {
  title: string;
  tenantsToo?: boolean;
  children: (loaded: Loaded) => ReactNode;
}

const useLeaseId = () => useLocalSearchParams<{ id: string }>().id;

/** Stands in for a screen until the route's lease is there, and says so if it has no ledger yet. */
export function LeaseGate({ title, tenantsToo, children }: Props<BilledLease>) {
  const user = useUser();
  const { data, error, refetch } = useRecord(leases, useLeaseId());
  const allowed = tenantsToo || data?.managerId === user.id;
  return (
    <QueryScreen title={title} query={{ data: data && (allowed ? data : null), error, refetch }}>
      {({ billing, ...lease }) =>
        billing ? (
          children({ ...lease, billing })
        ) : (
          <Screen title={title} subtitle={lease.title}>
            <EmptyState
              icon="receipt-outline"
              title="No ledger yet"
              hint="The first rent and the deposit are posted once everyone has signed."
              action={{ label: 'Open the lease', href: `/leases/${lease.id}` }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

/** For a screen that previews a change: it works on the same book as the server will. */
export function BookGate({ children, ...gate }: Props<Book>) {
  const ledger = useRecord(ledgers, useLeaseId());
  return (
    <LeaseGate {...gate}>
      {(lease) => (
        <QueryScreen title={gate.title} query={ledger} width="form">
          {(stored) => children(bookOn(lease, stored, todayIn(lease.timeZone, now())))}
        </QueryScreen>
      )}
    </LeaseGate>
  );
}
