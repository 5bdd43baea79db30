import type { PaymentService } from '../payments';
import { requiredSetting, type Settings } from '../settings';
import { stripeCaller } from './client';
import { collecting } from './collecting';
import { eventOf } from './events';
import { ownerAccounts } from './ownerAccounts';
import { savedMethods } from './savedMethods';

/** Stripe Connect. Without a key there is no online payment, and rent is recorded by hand. */
export function paymentsFromSettings(settings: Settings): PaymentService | null {
  const secretKey = settings.STRIPE_SECRET_KEY;
  if (!secretKey) return null;
  const webhookSecret = requiredSetting(settings, 'STRIPE_WEBHOOK_SECRET');
  const call = stripeCaller(secretKey, settings.STRIPE_API_URL ?? 'https://api.stripe.com');

  return {
    ...ownerAccounts(call),
    ...collecting(call),
    ...savedMethods(call),
    readEvent: (rawBody, headers) =>
      call((stripe) => {
        const event = stripe.webhooks.constructEvent(
          rawBody,
          headers['stripe-signature'] ?? '',
          webhookSecret,
        );
        return eventOf(event, secretKey.includes('_live_'));
      }),
  };
}
