import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryScreen } from '@/components/ui';
import { leases } from '@/domain/leases/records';
import type { BilledLease } from '@/domain/rent/closing';
import { useRecord } from '@/hooks/useRecords';

/** The route's lease, kept live because a roommate may be paying at the same time. */
export function WithBilledLease({
  title,
  children,
}: {
  title: string;
  children: (lease: BilledLease) => ReactNode;
}) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: lease, error, refetch } = useRecord(leases, id, { live: true });
  const data = lease && (lease.billing ? { ...lease, billing: lease.billing } : null);
  return (
    <QueryScreen title={title} back="/" width="form" query={{ data, error, refetch }}>
      {children}
    </QueryScreen>
  );
}
