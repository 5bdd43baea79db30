import { requireUndecided } from '@/domain/applications/decide';
import * as operations from '@/domain/applications/operations';
import { applications } from '@/domain/applications/records';
import { consentWording } from '@/domain/signing/consent';
import { handle } from '../core/job';
import { keepRecord } from './keepRecord';
import { openedByApplicant } from './links';

export const authorizeScreening = handle(operations.authorizeScreening, ({ token, signedName }, context) =>
  context.store.transact(async (tx) => {
    const { application } = await openedByApplicant(tx, token, context.now);
    const { id, email, consent, authorization } = application;
    if (consent) return;
    requireUndecided(application);
    tx.update(applications, id, { consent: true });
    keepRecord(tx, context, application, {
      kind: 'consent',
      name: signedName,
      email,
      wording: consentWording(authorization),
    });
  }),
);
