import { purchasesToCheck } from '@/domain/plan/queries';
import { forEachMatching } from '../core/forEachMatching';
import type { Task } from '../core/job';
import { recordPurchase } from './recordPurchase';

/** Learns of approvals, renewals, lapses and refunds without the app being opened. */
export const checkPurchases: Task = (context) =>
  forEachMatching(context.store, purchasesToCheck({}, { to: context.now }), ({ ownerId, receipt }) =>
    recordPurchase(context, ownerId, receipt),
  );
