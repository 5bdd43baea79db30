import type { Stack } from '../../stack/stack';

export const SECRET_KEY = 'sk_test_stand_in';
export const WEBHOOK_SECRET = 'whsec_stand_in';

/** Aims the production adapter at the desk. */
export const stripeSettings = ({ deskUrl }: Stack) => ({
  STRIPE_SECRET_KEY: SECRET_KEY,
  STRIPE_WEBHOOK_SECRET: WEBHOOK_SECRET,
  STRIPE_API_URL: deskUrl,
});

export const webhookUrlOf = ({ functionsUrl }: Stack) => `${functionsUrl}/hooks/payments`;
