import { useMemo } from 'react';
import { beforeSending } from '@/domain/leases/beforeSending';
import type { Lease } from '@/domain/leases/records';
import { useLeaseText } from '../useLeaseText';

/** Where "Before you send" stands for a lease's latest version. */
export function useReadiness(lease: Lease) {
  const { data, error, refetch } = useLeaseText(lease.id);
  const checks = useMemo(
    () =>
      data?.drafting && {
        version: data.version,
        ...beforeSending({ ...data.version, drafting: data.drafting }),
      },
    [data],
  );
  return { data: checks, error, refetch, ready: checks?.open.length === 0 };
}
