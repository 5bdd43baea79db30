import type { User } from '@/domain/account/records';
import type { AnswerValues } from '@/domain/drafting/answers';
import { startAnswers } from '@/domain/drafting/startAnswers';
import { partiesOf, termsOf } from '@/domain/drafting/termsOf';
import { compose } from '@/domain/leases/compose';
import { finished } from '@/domain/leases/finished';
import { knownFacts } from '@/domain/leases/knownFacts';
import { newLease } from '@/domain/leases/newLease';
import { leases } from '@/domain/leases/records';
import { lessors, properties, units } from '@/domain/properties/records';
import type { Instant } from '@/domain/values/dates';
import type { Transaction } from '../core/transaction';
import { keptTextsFor } from './keptTexts';
import { addVersion } from './versions';

interface Request {
  leaseId: string;
  unitId: string;
  /** At least `tenants` and `rentAmount`. */
  values: AnswerValues;
}

/** A draft made without the wizard or the AI service. "Before you send" asks for any answer that it lacks. */
export async function draftFromDefaults(
  tx: Transaction,
  { user, now }: { user: User; now: Instant },
  { leaseId, unitId, values }: Request,
) {
  const unit = await tx.owned(units, unitId, user.id);
  const property = await tx.require(properties, unit.propertyId);
  const lessor = await tx.require(lessors, property.lessorId);
  const answers = finished(startAnswers(knownFacts({ property, unit, lessor }, user, now), values));
  const officialTexts = await keptTextsFor(tx, user.id, answers);

  const lease = newLease({
    id: leaseId,
    property,
    unit,
    terms: termsOf(answers),
    parties: partiesOf(answers),
    now,
  });
  const summary = 'Drafted with the usual terms';
  tx.create(leases, lease);
  return addVersion(
    tx,
    lease,
    compose({ summary, answers, aiClauses: null, officialTexts, wording: null }),
    now,
  );
}
