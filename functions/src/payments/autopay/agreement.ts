import { AppError } from '@/domain/errors/AppError';
import type { Lease } from '@/domain/leases/records';
import { autopayWording } from '@/domain/payments/autopay';
import { railProblem, type Rail } from '@/domain/payments/rails';
import type { Autopay } from '@/domain/payments/records';
import { lessors } from '@/domain/properties/records';
import type { Instant } from '@/domain/values/dates';
import type { Minor } from '@/domain/values/money';
import type { Reader } from '../../core/reader';

export async function agreementTo(
  reader: Reader,
  { lessorId, currency }: Lease,
  { rail, limit }: { rail: Rail; limit: Minor },
  agreedAt: Instant,
): Promise<Autopay['agreement']> {
  const problem = railProblem(rail, limit, currency);
  if (problem) throw new AppError('amount_outside_limits', { problem });
  const { name: owner } = await reader.require(lessors, lessorId);
  return { rail, limit, agreedAt, wording: autopayWording({ owner, rail, limit, currency }) };
}
