export const FAILURES = [
  'declined',
  'insufficient_funds',
  'needs_approval',
  'over_limit',
  'card_expired',
  'account_closed',
  'not_authorized',
  'owner_unavailable',
  'owner_changed',
] as const;
export type Failure = (typeof FAILURES)[number];

export const FAILURE_WORDS: Record<Failure, string> = {
  declined: 'The bank declined the payment.',
  insufficient_funds: 'The account did not have enough funds.',
  needs_approval: 'The bank wants the cardholder to approve the payment.',
  over_limit: 'The amount is outside the payment service’s limits.',
  card_expired: 'The card has expired.',
  account_closed: 'The account is closed or could not be found.',
  not_authorized: 'Permission to charge the account was withdrawn.',
  owner_unavailable: 'The owner cannot take online payments right now.',
  owner_changed: 'Rent now goes to a new account, so autopay must be set up again.',
};

const LASTING: Failure[] = ['card_expired', 'account_closed', 'not_authorized', 'owner_changed'];

/** Whether charging the same card or account again next time is pointless. */
export const isLasting = (failure: Failure) => LASTING.includes(failure);
