import { applications, type Application } from '@/domain/applications/records';
import { requireScreenable } from '@/domain/applications/screening';
import { purposeCertification } from '@/domain/applications/wording';
import type { CallContext } from '../core/job';
import { requirePro } from '../plan/gates';
import { keepRecord } from './keepRecord';

/** The gate before any report, ordered or recorded: the owning manager, on Pro, with consent, having certified. */
export const beginScreening = (
  context: CallContext<'manager'>,
  applicationId: string,
  change: (application: Application) => Application,
) =>
  context.store.transact(async (tx) => {
    const application = await tx.owned(applications, applicationId, context.uid);
    requireScreenable(application);
    await requirePro(context, 'screening');
    if (application.status === 'submitted') {
      const { name, email } = context.user;
      keepRecord(tx, context, application, {
        kind: 'certification',
        name,
        email,
        wording: purposeCertification(application),
      });
    }
    const changed = change(application);
    tx.set(applications, changed);
    return changed;
  });
