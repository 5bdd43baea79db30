import { leaseVersions } from '@/domain/leases/records';
import * as operations from '@/domain/signing/operations';
import { handle } from '../core/job';
import { unsignedPdf } from './leasePdf';

export const getUnsignedPdf = handle(operations.getUnsignedPdf, async ({ versionId }, { store, uid }) =>
  unsignedPdf(store, await store.owned(leaseVersions, versionId, uid)),
);
