import { isDeepStrictEqual } from 'node:util';
import { decide, isAdverseAction } from '@/domain/applications/decide';
import * as operations from '@/domain/applications/operations';
import { applications } from '@/domain/applications/records';
import { decisionLetter } from '@/domain/applications/wording';
import { handle } from '../core/job';
import { keepRecord } from './keepRecord';
import { decisionMail } from './mail';

export const decideApplication = handle(
  operations.decideApplication,
  ({ applicationId, ...decision }, context) =>
    context.store.transact(async (tx) => {
      const application = await tx.owned(applications, applicationId, context.uid);
      if (isDeepStrictEqual(application.decision, decision)) return;
      tx.set(applications, decide(application, decision));
      tx.send(decisionMail, { applicationId });
      if (!isAdverseAction(decision)) return;
      const { applicantName: name, email, offer, result } = application;
      const wording = decisionLetter(offer, decision, result).paragraphs.join('\n');
      keepRecord(tx, context, application, { kind: 'notice', name, email, wording });
    }),
);
