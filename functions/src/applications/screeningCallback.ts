import { applications } from '@/domain/applications/records';
import { afterUpdate } from '@/domain/applications/screening';
import { AppError } from '@/domain/errors/AppError';
import type { Webhook } from '../core/job';
import { tellManager } from './tellManager';

const NEWS = { complete: 'is ready', delayed: 'is delayed', failed: 'failed' };

export const screeningCallback: Webhook = {
  name: 'screening',
  async receive({ rawBody, headers }, { store, services }) {
    const update = services.screening?.readCallback(rawBody, headers);
    if (!update) throw new AppError('forbidden');
    await store.transact(async (tx) => {
      const application = await tx.get(applications, update.orderId);
      const updated = application && afterUpdate(application, update);
      if (!updated) return;
      tx.set(applications, updated);
      tellManager(tx, updated, `Screening of ${updated.applicantName} ${NEWS[update.state]}`);
    });
  },
};
