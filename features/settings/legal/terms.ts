export const TERMS = {
  'What Leasemoor is': [
    'Leasemoor is a tool for writing, signing and running leases. It is not a party to any lease, nor anyone’s agent, broker or attorney. By using it you accept these terms.',
  ],
  'Not legal advice': [
    'Generated leases, reviews, local limits and calculations are a starting point. They can be incomplete or out of date, and wording from the AI service can be wrong. Check local rules or consult an attorney before you sign.',
  ],
  'Your account': [
    'You must be old enough to make a contract. Anyone who can read your e-mail can sign in as you, so keep it secure.',
    'Enter other people’s details only when you have the right to. Do not use Leasemoor to deceive, harass or unlawfully discriminate, or to reach records that are not yours.',
  ],
  'Electronic signatures': [
    'When you sign in Leasemoor you mean to be bound, as you would be on paper. Each signature is tied to one exact version of the lease. You may decline, and ask the sender for a paper copy instead.',
  ],
  'Rent payments': [
    'Online rent goes through Stripe to the owner’s own account, under Stripe’s terms and fees. Leasemoor never holds the money. Refunds, deposits and disputes are between the owner and the tenant.',
  ],
  Screening: [
    'A manager may screen an applicant only with their consent and only to decide on a lease, and must give the notices that the law requires.',
  ],
  'Plans and extras': [
    'Pro is billed by your app store, and renews until you cancel it there. Packs do not expire. Refunds follow the store’s rules. When Pro ends nothing is lost or locked: only new properties past the free limit, and Pro actions, stop.',
  ],
  'Your content': [
    'What you enter stays yours. You let us store it and show it to the people you share it with. You can download it, or leave, at any time.',
  ],
  'Our responsibility': [
    'Leasemoor is provided as it is. As far as the law allows, we are not liable for losses that arise from a lease, from a decision about an applicant, or from the service being unavailable. Nothing here limits rights that the law does not let you give up.',
  ],
};
