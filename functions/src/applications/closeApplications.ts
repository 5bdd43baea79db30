import * as operations from '@/domain/applications/operations';
import { applicationLinks } from '@/domain/applications/records';
import { handle } from '../core/job';

export const closeApplications = handle(operations.closeApplications, ({ linkId }, { store, uid }) =>
  store.transact(async (tx) => {
    await tx.owned(applicationLinks, linkId, uid);
    tx.update(applicationLinks, linkId, { open: false });
  }),
);
