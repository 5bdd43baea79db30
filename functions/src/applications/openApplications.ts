import { requireOwnFormAllowed } from '@/domain/applications/localRules';
import * as operations from '@/domain/applications/operations';
import { linksOfUnit } from '@/domain/applications/queries';
import { applicationLinks } from '@/domain/applications/records';
import { AppError } from '@/domain/errors/AppError';
import { lessors, properties, units, unitTitle } from '@/domain/properties/records';
import { amountProblem } from '@/domain/values/money';
import { derivedId } from '../core/hashes';
import { handle } from '../core/job';

export const openApplications = handle(
  operations.openApplications,
  async ({ requestId, unitId, rent }, { store, uid, user, now }) => {
    const id = derivedId('applicationLink', uid, requestId);
    await store.transact(async (tx) => {
      const unit = await tx.owned(units, unitId, uid);
      if (await tx.get(applicationLinks, id)) return;
      const property = await tx.require(properties, unit.propertyId);
      const { address, assetType, jurisdiction, timeZone, currency } = property;
      const problem = amountProblem(rent, currency);
      if (problem) throw new AppError('invalid', { problem });
      requireOwnFormAllowed(property);
      const [open] = await tx.list(linksOfUnit({ unitId, open: true }), { limit: 1 });
      if (open) throw new AppError('applications_already_open');

      const lessor = await tx.require(lessors, property.lessorId);
      const people = { lessorName: lessor.name, manager: { name: user.name, email: user.email } };
      const title = unitTitle(property, unit);
      const offer = { title, address, assetType, jurisdiction, timeZone, rent, currency, ...people };
      tx.create(applicationLinks, {
        id,
        managerId: uid,
        propertyId: property.id,
        unitId,
        offer,
        open: true,
        received: 0,
        createdAt: now,
      });
    });
    return { linkId: id };
  },
);
