import * as logger from 'firebase-functions/logger';
import { checksFor } from '@/domain/applications/localRules';
import * as operations from '@/domain/applications/operations';
import { applications } from '@/domain/applications/records';
import { afterOrder, awaitingReport } from '@/domain/applications/screening';
import { purposeCertification } from '@/domain/applications/wording';
import { AppError } from '@/domain/errors/AppError';
import { handle } from '../core/job';
import { beginScreening } from './beginScreening';

export const orderScreening = handle(operations.orderScreening, async ({ applicationId }, context) => {
  const { store, services, user, now } = context;
  if (!services.screening) throw new AppError('no_screening_service');
  const application = await beginScreening(context, applicationId, (found) => awaitingReport(found, now));
  if (application.result) return;

  const placed = await services.screening
    .order({
      orderId: applicationId,
      applicant: {
        name: application.applicantName,
        email: application.email,
        phone: application.form?.phone ?? '',
      },
      endUser: { name: user.name, email: user.email, certification: purposeCertification(application) },
      checks: checksFor(application.offer),
    })
    .catch((error: unknown) => logger.warn(`Could not place a screening order: ${String(error)}`));

  await store.transact(async (tx) =>
    tx.set(applications, afterOrder(await tx.require(applications, applicationId), placed?.reference)),
  );
});
