import type Stripe from 'stripe';

/** What charging a card or account leads to. */
export interface Fate {
  words: string;
  /** A card fails at once; a debit fails when it is settled. */
  failure?: Stripe.PaymentIntent.LastPaymentError.Code;
  /** Fails only when its holder is not there to approve. */
  needsHolder?: boolean;
  disputedAs?: string;
}

const succeeds: Fate = { words: 'Succeeds' };
const noFunds: Fate = { words: 'Not enough funds', failure: 'insufficient_funds' };
const closed: Fate = { words: 'Account closed', failure: 'account_closed' };
const disputed: Fate = { words: 'Succeeds, then disputed', disputedAs: 'debit_not_authorized' };

interface MethodForm {
  label: string;
  /** The bank's own code, where the country has one. */
  bank?: { label: string; code: string };
  numbers: Record<string, Fate>;
}

/** Stripe's published test numbers, by payment method type. */
export const TEST_NUMBERS: Record<string, MethodForm> = {
  card: {
    label: 'Card number',
    numbers: {
      '4242424242424242': succeeds,
      '4000000000000002': { words: 'Declined', failure: 'card_declined' },
      '4000000000009995': noFunds,
      '4000002760003184': { words: 'Needs its holder, so autopay fails', needsHolder: true },
      '4000000000000259': { ...disputed, disputedAs: 'fraudulent' },
    },
  },
  us_bank_account: {
    label: 'Account number',
    bank: { label: 'Routing number', code: '110000000' },
    numbers: {
      '000123456789': succeeds,
      '000222222227': noFunds,
      '000111111113': closed,
      '000555555559': disputed,
    },
  },
  acss_debit: {
    label: 'Account number',
    bank: { label: 'Institution and transit number', code: '000-11000' },
    numbers: { '000123456789': succeeds, '000222222227': noFunds },
  },
  bacs_debit: {
    label: 'Account number',
    bank: { label: 'Sort code', code: '10-88-00' },
    numbers: { '00012345': succeeds, '22222227': noFunds, '55555559': disputed },
  },
  sepa_debit: {
    label: 'IBAN',
    numbers: {
      DE89370400440532013000: succeeds,
      DE62370400440532013001: noFunds,
      DE35370400440532013002: disputed,
    },
  },
  au_becs_debit: {
    label: 'Account number',
    bank: { label: 'BSB', code: '000-000' },
    numbers: { '000123456': succeeds, '111111113': closed },
  },
};
