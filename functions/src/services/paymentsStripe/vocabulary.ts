import type Stripe from 'stripe';
import type { Failure } from '@/domain/payments/failures';
import { DEBIT_RAILS, type DebitRail, type Rail } from '@/domain/payments/rails';
import { minorDigits, share, type Minor } from '@/domain/values/money';
import { capitalized } from '@/domain/values/text';

export const METHOD_TYPES = {
  card: 'card',
  ach: 'us_bank_account',
  acss: 'acss_debit',
  bacs: 'bacs_debit',
  sepa: 'sepa_debit',
  becs: 'au_becs_debit',
} as const satisfies Record<Rail, Stripe.PaymentMethod.Type>;

export const CAPABILITIES = {
  ach: 'ach_debit_payments',
  acss: 'acss_debit_payments',
  bacs: 'bacs_debit_payments',
  sepa: 'sepa_debit_payments',
  becs: 'au_becs_debit_payments',
} as const satisfies Record<DebitRail, string>;

const WHOLE_CURRENCIES = 'BIF CLP DJF GNF JPY KMF KRW MGA PYG RWF VND VUV XAF XOF XPF'.split(' ');
const THOUSANDTH_CURRENCIES = 'BHD JOD KWD OMR TND'.split(' ');

// Stripe counts some currencies that have no minor unit, such as ISK, in hundredths all the same.
function stripeUnits(currency: string) {
  if (WHOLE_CURRENCIES.includes(currency)) return 1;
  return THOUSANDTH_CURRENCIES.includes(currency) ? 1000 : 100;
}

interface Money {
  amount: Minor;
  currency: string;
}

export const toStripeMoney = ({ amount, currency }: Money): Money => ({
  amount: share(amount, stripeUnits(currency), 10 ** minorDigits(currency)),
  currency: currency.toLowerCase(),
});

export function fromStripeMoney(money: Money): Money {
  const currency = money.currency.toUpperCase();
  return { amount: share(money.amount, 10 ** minorDigits(currency), stripeUnits(currency)), currency };
}

const FAILURE_CODES: Record<string, Failure> = {
  insufficient_funds: 'insufficient_funds',
  authentication_required: 'needs_approval',
  charge_exceeds_source_limit: 'over_limit',
  charge_exceeds_transaction_limit: 'over_limit',
  expired_card: 'card_expired',
  account_closed: 'account_closed',
  no_account: 'account_closed',
  invalid_account_number: 'account_closed',
  incorrect_account_details: 'account_closed',
  debit_not_authorized: 'not_authorized',
  payment_intent_mandate_invalid: 'not_authorized',
};

/** The first of Stripe's codes that says more than "declined". */
export const failureOf = (...codes: (string | null | undefined)[]): Failure =>
  codes.map((code) => FAILURE_CODES[code ?? '']).find(Boolean) ?? 'declined';

export function sourceOf(method: Stripe.PaymentMethod | Stripe.Charge.PaymentMethodDetails | null) {
  const account = method?.card ?? DEBIT_RAILS.map((rail) => method?.[METHOD_TYPES[rail]]).find(Boolean);
  const name = method?.card ? capitalized(method.card.brand ?? 'card') : 'Bank account';
  return account?.last4 ? `${name} ending ${account.last4}` : name;
}
