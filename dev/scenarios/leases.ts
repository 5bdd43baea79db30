import { randomUUID } from 'node:crypto';
import { users } from '@/domain/account/records';
import { withValues, type AnswerValues } from '@/domain/drafting/answers';
import { checklistOf } from '@/domain/drafting/checklist';
import { termsOf, valuesFromTerms } from '@/domain/drafting/termsOf';
import { versionId } from '@/domain/leases/newLease';
import * as operations from '@/domain/leases/operations';
import { draftings, leases, leaseVersions } from '@/domain/leases/records';
import type { LeaseTerms } from '@/domain/leases/terms';
import { lessors, properties, units } from '@/domain/properties/records';
import type { Actor, World } from '../world/world';
import { uniqueEmail } from './account';
import { sampleAnswers } from './answers';
import { addProperty } from './properties';

type Person = { name: string; email: string };

export interface DraftDetails {
  /** Left out, a property is added from `property`. */
  unitId?: string;
  property?: Parameters<typeof addProperty>[2];
  tenants?: Person[];
  guarantors?: Person[];
  /** Metered charges follow from an asset's own answers, so they go in `values`. */
  terms?: Partial<Omit<LeaseTerms, 'metered' | 'currency'>>;
  values?: AnswerValues;
  useAi?: boolean;
  templateId?: string;
  renewsLeaseId?: string;
  /** False leaves "Before you send" open. */
  ready?: boolean;
}

export const allowAi = ({ store }: World, { uid }: Actor) =>
  store.transact((tx) => Promise.resolve(tx.update(users, uid, { aiConsent: true })));

export async function answersFor({ store }: World, unitId: string, details: DraftDetails = {}) {
  const unit = await store.require(units, unitId);
  const { assetType, jurisdiction, currency, address, identifier, lessorId } = await store.require(
    properties,
    unit.propertyId,
  );
  const lessor = await store.require(lessors, lessorId);
  const {
    tenants = [{ name: 'Jordan Ellis', email: uniqueEmail('jordan') }],
    guarantors = [],
    terms = {},
  } = details;
  const given = (values: Partial<AnswerValues>) =>
    Object.fromEntries(Object.entries(values).filter(([, value]) => value)) as AnswerValues;
  const sample = sampleAnswers(assetType, jurisdiction, {
    ...given({
      address,
      identifier,
      lessorAddress: lessor.noticeAddress,
      startDate: terms.startDate,
      rentAmount: terms.rentAmount,
    }),
    unitLabel: unit.label,
    lessorName: lessor.name,
    lessorEmail: lessor.email,
    ...details.values,
  });
  return withValues(
    { ...sample, currency },
    {
      ...(details.terms &&
        valuesFromTerms({ ...termsOf(sample), extras: [], signingCharges: [], ...terms }, [])),
      tenants: tenants.map((tenant) => ({ address: '77 Cedar Lane, Fairview', ...tenant })),
      guarantors,
      ...details.values,
    },
  );
}

/** A lease with its latest version. */
export async function latestOf({ store }: World, leaseId: string) {
  const lease = await store.require(leases, leaseId);
  const id = versionId(leaseId, lease.latestVersionNumber);
  const [version, drafting] = await Promise.all([
    store.require(leaseVersions, id),
    store.require(draftings, id),
  ]);
  return { lease, version, drafting };
}

export async function draftLease(world: World, manager: Actor, details: DraftDetails = {}) {
  const { useAi = false, ready = true, templateId, renewsLeaseId } = details;
  const unitId = details.unitId ?? (await addProperty(world, manager, details.property)).unit.id;
  const answers = await answersFor(world, unitId, details);
  const { leaseId } = await manager.call(operations.draftLease, {
    requestId: randomUUID(),
    unitId,
    answers,
    useAi,
    templateId,
    renewsLeaseId,
  });
  for (const { id } of ready ? checklistOf(answers) : []) {
    await manager.call(operations.confirmBeforeSending, {
      versionId: versionId(leaseId, 1),
      itemId: id,
      confirmed: true,
    });
  }
  return latestOf(world, leaseId);
}
