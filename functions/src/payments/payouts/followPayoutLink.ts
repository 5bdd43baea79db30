import * as operations from '@/domain/payments/operations';
import { handle } from '../../core/job';
import { returnUrl } from '../service';
import { ownerHolding } from './linkHolder';
import { onboardingPage } from './onboarding';

export const followPayoutLink = handle(operations.followPayoutLink, async ({ token }, context) =>
  onboardingPage(
    context,
    await ownerHolding(token, context),
    returnUrl(context, 'web', `/payout-setup#${token}`),
  ),
);
