import * as operations from '@/domain/applications/operations';
import { applicationLinks } from '@/domain/applications/records';
import { handle } from '../core/job';
import { sendPrivateLink } from './sendPrivateLink';

export const inviteApplicant = handle(operations.inviteApplicant, async ({ linkId, ...applicant }, context) =>
  sendPrivateLink(context, await context.store.owned(applicationLinks, linkId, context.uid), applicant),
);
