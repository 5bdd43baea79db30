import * as operations from '@/domain/applications/operations';
import { applicationDrafts, applicationLinks, applications } from '@/domain/applications/records';
import { AppError } from '@/domain/errors/AppError';
import { handle } from '../core/job';
import { openedByApplicant } from './links';
import { tellManager } from './tellManager';

export const submitApplication = handle(operations.submitApplication, ({ token, form }, { store, now }) =>
  store.transact(async (tx) => {
    const { link, application } = await openedByApplicant(tx, token, now);
    if (application.status !== 'invited') return;
    if (!link.open) throw new AppError('applications_closed');
    const answers = { form, applicantName: form.name, income: form.income };
    tx.update(applications, application.id, { ...answers, status: 'submitted', submittedAt: now });
    tx.update(applicationLinks, link.id, { received: link.received + 1 });
    tx.delete(applicationDrafts, application.id);
    tellManager(tx, application, `${form.name} has applied`);
  }),
);
