import { AppError } from '@/domain/errors/AppError';
import { leases } from '@/domain/leases/records';
import * as operations from '@/domain/signing/operations';
import { handle } from '../core/job';
import { signedPdf } from './leasePdf';

export const getSignedPdf = handle(operations.getSignedPdf, async ({ leaseId }, context) => {
  const { managerId, memberIds, signedVersionId, signatureRequestId } = await context.store.require(
    leases,
    leaseId,
  );
  if (![managerId, ...memberIds].includes(context.uid)) throw new AppError('not_found');
  if (!signedVersionId || !signatureRequestId) throw new AppError('no_signed_copy');
  return signedPdf(context, signatureRequestId);
});
