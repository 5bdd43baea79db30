import type Stripe from 'stripe';
import { AppError } from '@/domain/errors/AppError';
import type { Rail } from '@/domain/payments/rails';
import type { Visit } from '../payments';
import { METHOD_TYPES } from './vocabulary';

type Params = Stripe.Checkout.SessionCreateParams;
type Mode = 'payment' | 'setup';

// Microdeposits would leave a payment neither submitted nor cancellable for up to ten days.
const VERIFIED_AT_ONCE = { verification_method: 'instant' } as const;

function methodOptions(rail: Rail, mode: Mode): Params['payment_method_options'] {
  if (rail === 'ach') return { us_bank_account: VERIFIED_AT_ONCE };
  if (rail !== 'acss') return undefined;
  const schedule =
    mode === 'setup'
      ? { payment_schedule: 'interval', interval_description: 'On each rent due date' }
      : { payment_schedule: 'sporadic' };
  return {
    acss_debit: {
      ...VERIFIED_AT_ONCE,
      currency: mode === 'setup' ? 'cad' : undefined,
      mandate_options: { transaction_type: 'personal', ...schedule },
    },
  };
}

/** What a page that takes a payment and one that saves a method have in common. */
export const pageParams = (mode: Mode, rail: Rail, visit: Visit): Params => ({
  mode,
  ui_mode: 'hosted_page',
  allowed_payment_method_types: [METHOD_TYPES[rail]],
  payment_method_options: methodOptions(rail, mode),
  expires_at: Math.floor(Date.parse(visit.expiresAt) / 1000),
  success_url: visit.returnUrl,
  cancel_url: visit.returnUrl,
});

export function pageOf({ id, url }: Stripe.Checkout.Session) {
  if (!url) throw new AppError('payments_refused');
  return { ref: id, url };
}
