import * as operations from '@/domain/payments/operations';
import { lessors } from '@/domain/properties/records';
import { handle } from '../../core/job';
import { returnUrl } from '../service';
import { onboardingPage } from './onboarding';

export const startPayoutSetup = handle(
  operations.startPayoutSetup,
  async ({ lessorId, returnTo }, context) => {
    const owner = await context.store.owned(lessors, lessorId, context.uid);
    return onboardingPage(context, owner, returnUrl(context, returnTo, `/payouts/${lessorId}`));
  },
);
