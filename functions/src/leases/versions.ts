import { isDeepStrictEqual } from 'node:util';
import { writeDocument } from '@/domain/document/writeDocument';
import type { Answers } from '@/domain/drafting/answers';
import { obstaclesOf } from '@/domain/drafting/findings';
import { STEP_TITLES } from '@/domain/drafting/question';
import { partiesOf, termsOf } from '@/domain/drafting/termsOf';
import { AppError } from '@/domain/errors/AppError';
import type { Composed, Drafted } from '@/domain/leases/compose';
import { finished } from '@/domain/leases/finished';
import { fieldsFromVersion, versionId } from '@/domain/leases/newLease';
import {
  draftings,
  leases,
  leaseVersions,
  MAX_BODY_CHARACTERS,
  type Lease,
  type LeaseVersion,
} from '@/domain/leases/records';
import { isEditable } from '@/domain/leases/status';
import type { Instant } from '@/domain/values/dates';
import { sha256 } from '../core/hashes';
import type { CallContext } from '../core/job';
import type { Transaction } from '../core/transaction';

const MOST_VERSIONS = 200;

export function requireComplete(given: Answers) {
  const answers = finished(given);
  const [obstacle] = obstaclesOf(answers);
  if (obstacle)
    throw new AppError('invalid', { problem: `${STEP_TITLES[obstacle.step]}: ${obstacle.message}` });
  return answers;
}

export function addVersion(
  tx: Transaction,
  lease: Lease,
  { summary, document, drafting }: Composed,
  now: Instant,
) {
  const [body, number] = [writeDocument(document), lease.latestVersionNumber + 1];
  if (body.length > MAX_BODY_CHARACTERS)
    throw new AppError('lease_too_long', { limit: MAX_BODY_CHARACTERS.toLocaleString('en-US') });
  if (number > MOST_VERSIONS) throw new AppError('too_many_versions', { limit: MOST_VERSIONS });

  const identity = { id: versionId(lease.id, number), managerId: lease.managerId, leaseId: lease.id };
  const version: LeaseVersion = {
    ...identity,
    number,
    body,
    sha256: sha256(body),
    source: number === 1 ? 'generated' : 'edited',
    frozen: false,
    terms: termsOf(drafting.answers),
    parties: partiesOf(drafting.answers),
    jurisdiction: drafting.answers.jurisdiction,
    summary,
    createdAt: now,
  };
  tx.create(leaseVersions, version);
  tx.create(draftings, { ...drafting, ...identity });
  tx.update(leases, lease.id, {
    // While an earlier version is out for signature, the lease keeps that version's terms.
    ...(lease.status === 'draft' && fieldsFromVersion(lease.title, version)),
    latestVersionId: version.id,
    latestVersionNumber: number,
    updatedAt: now,
  });
  return { versionId: version.id };
}

/** Makes the next version from the latest. A repeat, or a change that changes nothing, makes none. */
export const revise = (
  { store, uid, now }: CallContext<'manager'>,
  baseId: string,
  change: (base: Drafted, tx: Transaction) => Composed | Promise<Composed>,
) =>
  store.transact(async (tx) => {
    const base = await tx.owned(leaseVersions, baseId, uid);
    const lease = await tx.require(leases, base.leaseId);
    if (!isEditable(lease)) throw new AppError('lease_locked');
    const next = await change({ body: base.body, drafting: await tx.require(draftings, baseId) }, tx);

    const latestId = versionId(lease.id, lease.latestVersionNumber);
    const latest = latestId === baseId ? base : await tx.require(leaseVersions, latestId);
    const { answers } = next.drafting;
    const unchanged = isDeepStrictEqual(
      [writeDocument(next.document), termsOf(answers), partiesOf(answers)],
      [latest.body, latest.terms, latest.parties],
    );
    if (latest !== base && !unchanged) throw new AppError('newer_version');
    if (!unchanged) return addVersion(tx, lease, next, now);
    // Some answers change only the checklist or the reminders.
    if (latest === base) tx.update(draftings, baseId, { answers });
    return { versionId: latest.id };
  });
