import * as operations from '@/domain/applications/operations';
import { applications } from '@/domain/applications/records';
import { AppError } from '@/domain/errors/AppError';
import { leases } from '@/domain/leases/records';
import { addDays, addMonths } from '@/domain/values/dates';
import { derivedId } from '../core/hashes';
import { handle } from '../core/job';
import { draftFromDefaults } from '../leases/draftFromDefaults';
import { ensureTenant } from '../tenants/admitTenants';

export const convertApplication = handle(
  operations.convertApplication,
  async ({ applicationId }, context) => {
    const { store, uid, now } = context;
    const leaseId = derivedId('leaseOfApplication', applicationId);
    await store.transact(async (tx) => {
      const { status, form, email, unitId, offer } = await tx.owned(applications, applicationId, uid);
      if (status !== 'approved' || !form) throw new AppError('application_not_approved');
      if (await tx.get(leases, leaseId)) return;

      const { name, phone, addresses, startDate, termMonths } = form;
      const values = {
        tenants: [{ name, email, phone, address: addresses[0]?.address ?? '' }],
        startDate,
        endDate: addDays(addMonths(startDate, termMonths), -1),
        rentAmount: offer.rent,
        frequency: 'monthly',
      };
      await ensureTenant(tx, uid, { name, email, phone }, now);
      await draftFromDefaults(tx, context, { leaseId, unitId, values });
      tx.update(applications, applicationId, { leaseId });
    });
    return { leaseId };
  },
);
