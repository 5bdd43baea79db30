import * as operations from '@/domain/applications/operations';
import { applicationDrafts } from '@/domain/applications/records';
import { AppError } from '@/domain/errors/AppError';
import { handle } from '../core/job';
import { openedByApplicant } from './links';

export const saveApplication = handle(operations.saveApplication, ({ token, form }, { store, now }) =>
  store.transact(async (tx) => {
    const { id, managerId, email, status } = (await openedByApplicant(tx, token, now)).application;
    if (status !== 'invited') throw new AppError('application_submitted');
    tx.set(applicationDrafts, { id, managerId, email, form });
  }),
);
