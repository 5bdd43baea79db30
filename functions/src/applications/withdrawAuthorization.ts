import * as operations from '@/domain/applications/operations';
import { applications } from '@/domain/applications/records';
import { WITHDRAWAL } from '@/domain/applications/wording';
import { handle } from '../core/job';
import { keepRecord } from './keepRecord';
import { openedByApplicant } from './links';

export const withdrawAuthorization = handle(operations.withdrawAuthorization, ({ token }, context) =>
  context.store.transact(async (tx) => {
    const { application } = await openedByApplicant(tx, token, context.now);
    const { id, applicantName: name, email, consent } = application;
    if (!consent) return;
    tx.update(applications, id, { consent: false });
    keepRecord(tx, context, application, { kind: 'withdrawal', name, email, wording: WITHDRAWAL });
  }),
);
