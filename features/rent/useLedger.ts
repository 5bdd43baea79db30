import { useEffect } from 'react';
import { leases, type Lease } from '@/domain/leases/records';
import { ledgers } from '@/domain/rent/records';
import { sumOf } from '@/domain/values/money';
import { useRecord } from '@/hooks/useRecords';
import { queryClient } from '@/lib/queryClient';

/** Reads the lease's ledger, and listens to it while a bank debit is pending. */
export function useLedger({ id, billing }: Lease) {
  const leasePendingAmount = billing?.processing ?? 0;
  const ledgerQuery = useRecord(ledgers, id, { live: leasePendingAmount > 0 });
  const ledgerPendingAmount = ledgerQuery.data
    ? sumOf(ledgerQuery.data.entries, (entry) =>
        entry.kind === 'payment' && entry.status === 'pending' ? entry.amount : 0,
      )
    : leasePendingAmount;

  // The balance is stored on the lease, which has no listener, so a settled debit must refetch it.
  useEffect(() => {
    if (ledgerPendingAmount !== leasePendingAmount)
      void queryClient.invalidateQueries({ queryKey: [leases.name] });
  }, [ledgerPendingAmount, leasePendingAmount]);

  return ledgerQuery;
}
