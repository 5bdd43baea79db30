import { newLease, versionId } from '@/domain/leases/newLease';
import { leases, leaseVersions, type Party } from '@/domain/leases/records';
import { lessors, properties, units } from '@/domain/properties/records';
import * as operations from '@/domain/rent/operations';
import { derivedId, sha256 } from '../core/hashes';
import { handle } from '../core/job';
import { requireUnitFree } from '../signing/requireUnitFree';
import { admitTenants } from '../tenants/admitTenants';
import { bringInLease } from './bringInLease';

export const addExistingLease = handle(operations.addExistingLease, (input, { store, uid, now }) =>
  store.transact(async (tx) => {
    const { requestId, unitId, tenants, terms, body, ...opening } = input;
    const unit = await tx.owned(units, unitId, uid);
    const leaseId = derivedId('existingLease', uid, requestId);
    if (await tx.get(leases, leaseId)) return { leaseId };

    const property = await tx.require(properties, unit.propertyId);
    const { name, email, phone } = await tx.require(lessors, property.lessorId);
    const parties: Party[] = [
      ...tenants.map((tenant) => ({ role: 'tenant' as const, ...tenant })),
      { role: 'lessor', name, email, phone },
    ];
    const record = newLease({ id: leaseId, property, unit, terms, parties, now });
    const lease = bringInLease(tx, { ...record, ...(await admitTenants(tx, record, now)) }, opening, now);
    await requireUnitFree(tx, lease);

    if (body) {
      const id = versionId(leaseId, 1);
      const text = { body, sha256: sha256(body), source: 'uploaded', frozen: true } as const;
      tx.create(leaseVersions, {
        id,
        managerId: uid,
        leaseId,
        number: 1,
        ...text,
        terms,
        parties,
        createdAt: now,
      });
      tx.update(leases, leaseId, { latestVersionId: id, latestVersionNumber: 1, signedVersionId: id });
    }
    return { leaseId };
  }),
);
