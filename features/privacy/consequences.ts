const SIGNED_LEASES =
  'Signed leases and their audit trails, exactly as signed, with the details written in them';
const SCREENING_RECORDS = 'Screening consents and notices, which the law requires';

/** What a deletion does, in the words that people see before they ask for one. */
export const CONSEQUENCES = {
  manager: {
    goes: [
      'Your sign-in, profile and contact details',
      'Properties, owners, tenant contacts, drafts, templates, reviews and expenses',
      'Applications and screening results',
      'Messages, maintenance requests and photos',
      'Payout connections and saved payment methods',
    ],
    stays: [SIGNED_LEASES, 'Each tenant’s ledger, with the names on the lease', SCREENING_RECORDS],
    follows: [
      'Billing and autopay stop, and your tenants are told. Their leases don’t end, and deposits are still yours to return.',
      'Leases that are out for signature are withdrawn.',
      'A Pro subscription goes on until you cancel it in your app store.',
    ],
  },
  tenant: {
    goes: [
      'Your sign-in, profile and contact details',
      'Saved cards and bank accounts',
      'Your messages, maintenance requests and photos',
      'Your applications and screening results',
    ],
    stays: [SIGNED_LEASES, 'Your manager’s ledger, with your name as it is on the lease', SCREENING_RECORDS],
    follows: [
      'Autopay stops. Your lease doesn’t end, so arrange another way to pay any rent.',
      'A lease that is still waiting for signatures is withdrawn.',
    ],
  },
};
