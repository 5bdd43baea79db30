import { ownApplicationOf } from '@/domain/applications/applicantView';
import * as operations from '@/domain/applications/operations';
import { applicationDrafts } from '@/domain/applications/records';
import { handle } from '../core/job';
import { openedBy } from './links';

export const openApplicationLink = handle(
  operations.openApplicationLink,
  async ({ token }, { store, now }) => {
    const { link, application } = await openedBy(store, token, now);
    const draft = application && (await store.get(applicationDrafts, application.id));
    return {
      offer: link.offer,
      open: link.open,
      application: application && ownApplicationOf(application, draft?.form),
    };
  },
);
