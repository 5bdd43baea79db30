import type { Job } from '../core/job';
import { addCharge } from './addCharge';
import { addExistingLease } from './addExistingLease';
import { adjustBalance } from './adjustBalance';
import { attendLeases } from './attendLeases';
import { chargeReturnFee } from './chargeReturnFee';
import { correctEntry } from './correctEntry';
import { makeReceipt } from './makeReceipt';
import { recordPayment } from './recordPayment';
import { setOnlinePayments } from './setOnlinePayments';
import { tenantMail } from './tellTenants';

export const rentJob: Job = {
  handlers: [
    recordPayment,
    addCharge,
    adjustBalance,
    correctEntry,
    chargeReturnFee,
    setOnlinePayments,
    makeReceipt,
    addExistingLease,
  ],
  deliveries: [tenantMail],
  tasks: [attendLeases],
};
