import { leaseVersions } from '@/domain/leases/records';
import * as operations from '@/domain/signing/operations';
import { requirePending } from '@/domain/signing/signing';
import { handle } from '../core/job';
import { signedPdf, unsignedPdf } from './leasePdf';
import { seatOfLink } from './links';

export const getPdfByLink = handle(operations.getPdfByLink, async ({ token }, context) => {
  const { store, now } = context;
  const { request } = (await seatOfLink(store, token, now)).signing;
  if (request.status === 'completed') return signedPdf(context, request.id);
  requirePending(request, now);
  return unsignedPdf(store, await store.require(leaseVersions, request.leaseVersionId));
});
