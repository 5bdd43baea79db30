import type { AnswerValues } from '@/domain/drafting/answers';
import type { LeasedUnit } from '@/domain/leases/knownFacts';
import { assetValues } from '@/domain/leases/lastingAnswers';
import { draftedForUnit } from '@/domain/leases/queries';
import { draftings } from '@/domain/leases/records';
import { useRead } from '@/hooks/useRecords';
import { readRecord, readRows } from '@/lib/records';

async function readFacts({ property, unit, lessor }: LeasedUnit): Promise<AnswerValues> {
  const [last] = await readRows(
    draftedForUnit({ managerId: unit.ownerId, unitId: unit.id, lessorId: lessor.id, signedElsewhere: false }),
    1,
  );
  const drafting = last?.latestVersionId ? await readRecord(draftings, last.latestVersionId) : null;
  if (drafting?.answers.assetType !== property.assetType) return {};
  const { address, identifier } = property;
  return {
    ...assetValues(drafting.answers),
    unitLabel: unit.label,
    ...(address && { address }),
    ...(identifier && { identifier }),
  };
}

export const useRememberedFacts = (leased: LeasedUnit | null) =>
  useRead(['rememberedFacts', leased?.unit.id], leased && (() => readFacts(leased)));
