import type { Query } from '@/domain/data/query';
import { AppError } from '@/domain/errors/AppError';
import { listOf } from '@/domain/values/text';
import type { Transaction } from '../core/transaction';

/** Refuses a deletion while any of the queries finds a record, and says what kinds were found. */
export async function requireUnused(tx: Transaction, name: string, uses: Record<string, Query>) {
  const found = await Promise.all(
    Object.entries(uses).map(async ([kind, query]) => (await tx.list(query, { limit: 1 })).map(() => kind)),
  );
  const dependents = listOf(found.flat());
  if (dependents) throw new AppError('still_in_use', { name, dependents });
}
