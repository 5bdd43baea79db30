import type { Job } from '../core/job';
import { changeAutopayLimit } from './autopay/changeAutopayLimit';
import { finishAutopay } from './autopay/finishAutopay';
import { startAutopay } from './autopay/startAutopay';
import { stopAutopay } from './autopay/stopAutopay';
import { finishPayment } from './paying/finishPayment';
import { getPayOptions } from './paying/getPayOptions';
import { startPayment } from './paying/startPayment';
import { emailPayoutLink, payoutLinkMail } from './payouts/emailPayoutLink';
import { followPayoutLink } from './payouts/followPayoutLink';
import { getPayoutPrompt } from './payouts/getPayoutPrompt';
import { getPayoutStatus } from './payouts/getPayoutStatus';
import { listPayouts } from './payouts/listPayouts';
import { readPayoutLink } from './payouts/readPayoutLink';
import { failedPayoutMail } from './payouts/reportFailedPayout';
import { startPayoutSetup } from './payouts/startPayoutSetup';
import { paymentEvents } from './receiveEvent';
import { paymentTasks } from './tasks';

export const paymentsJob: Job = {
  handlers: [
    getPayoutStatus,
    getPayoutPrompt,
    startPayoutSetup,
    emailPayoutLink,
    readPayoutLink,
    followPayoutLink,
    listPayouts,
    getPayOptions,
    startPayment,
    finishPayment,
    startAutopay,
    finishAutopay,
    changeAutopayLimit,
    stopAutopay,
  ],
  deliveries: [payoutLinkMail, failedPayoutMail],
  tasks: paymentTasks,
  webhooks: [paymentEvents],
};
