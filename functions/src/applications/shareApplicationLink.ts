import * as operations from '@/domain/applications/operations';
import { applicationLinks } from '@/domain/applications/records';
import { AppError } from '@/domain/errors/AppError';
import { handle } from '../core/job';
import { issueLink } from './links';

export const shareApplicationLink = handle(operations.shareApplicationLink, async ({ linkId }, context) => {
  const { open } = await context.store.owned(applicationLinks, linkId, context.uid);
  if (!open) throw new AppError('applications_closed');
  return { url: await issueLink(context, linkId, null) };
});
