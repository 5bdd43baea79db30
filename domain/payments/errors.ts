import type { ErrorWords } from '../errors/words';

export const paymentsErrors = {
  payments_not_offered: 'Online payment is not available. Cash and checks can still be recorded.',
  payments_unavailable: 'The payment service is not answering. Please try again in a few minutes.',
  payments_refused: 'The payment service turned that request down. Nothing was charged.',
  country_not_served:
    'The payment service does not pay out to this owner’s country. Cash and checks can still be recorded.',
  payouts_not_ready: 'The owner cannot take online payments right now. Ask your manager how to pay.',
  payouts_already_ready: 'Payouts are already set up.',
  payout_link_expired: 'This link has expired. Ask the person who manages your property to send a new one.',
  online_payment_off: 'Online payment is turned off for this lease. Ask your manager how to pay.',
  no_rent_to_come: 'This lease has no more rent to come, so there is nothing for autopay to do.',
  payment_replaced: 'You started another payment, so this one was canceled. Nothing was charged.',
  nothing_to_pay: 'There is nothing left to pay.',
  full_payment_only: 'This lease takes only the full amount online.',
  more_than_payable: ({ most }) => `The most you can pay right now is ${most}.`,
  payment_under_way: ({ name, amount }) =>
    `${name} is paying ${amount} right now. If that is not finished, you can pay it in about half an hour.`,
  amount_outside_limits: ({ problem }) =>
    String(problem ?? 'The payment service cannot take that amount this way. Try another amount or method.'),
} satisfies ErrorWords;
