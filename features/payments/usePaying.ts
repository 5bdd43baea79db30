import type { Lease } from '@/domain/leases/records';
import { getPayOptions } from '@/domain/payments/operations';
import { autopayIdOf, autopays } from '@/domain/payments/records';
import { useRead, useRecord } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { call } from '@/lib/call';

/** `data` is null while this tenant cannot pay this lease online. */
export function usePayOptions({ id: leaseId, memberIds }: Lease) {
  const isTenant = memberIds.includes(useUser().id);
  return useRead(['payOptions', leaseId], async () => (isTenant ? call(getPayOptions, { leaseId }) : null));
}

export const useAutopay = (leaseId: string) => useRecord(autopays, autopayIdOf(leaseId, useUser().id));
