import type { closeBook } from '@/domain/rent/closing';
import { monthlyIncome } from '@/domain/rent/records';
import { derivedId, sha256 } from '../core/hashes';
import type { Transaction } from '../core/transaction';

export function incrementMonthlyIncome(
  tx: Transaction,
  { lease, monthlyDeltas }: ReturnType<typeof closeBook>,
) {
  const { managerId, lessorId, currency } = lease;
  // One hexadecimal digit gives 16 shards.
  const shard = sha256(lease.id).charAt(0);
  for (const [date, deltas] of monthlyDeltas) {
    const id = derivedId('monthlyIncome', managerId, lessorId, currency, date, shard);
    tx.increment(monthlyIncome, { id, managerId, lessorId, currency, date }, deltas);
  }
}
