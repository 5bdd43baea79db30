import * as operations from '@/domain/applications/operations';
import { AppError } from '@/domain/errors/AppError';
import { handle } from '../core/job';
import { openedBy } from './links';
import { sendPrivateLink } from './sendPrivateLink';

export const startApplication = handle(
  operations.startApplication,
  async ({ token, ...applicant }, context) => {
    const { link } = await openedBy(context.store, token, context.now);
    if (!link.open) throw new AppError('applications_closed');
    await sendPrivateLink(context, link, applicant);
  },
);
