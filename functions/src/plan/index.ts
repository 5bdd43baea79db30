import type { Job } from '../core/job';
import { checkPurchases } from './checkPurchases';
import { redeemReceipt } from './redeemReceipt';

export const planJob: Job = { handlers: [redeemReceipt], tasks: [checkPurchases] };
