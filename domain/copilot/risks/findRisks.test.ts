import { describe, expect, it } from 'vitest';
import { builtInReview } from '../builtInReview';
import type { Known } from '../facts/facts';

const risksIn = (text: string, known: Known = {}) =>
  builtInReview(`The rent is $1,000 per month. ${text}`, { assetType: 'apartment', ...known }).risks;
const kindsIn = (text: string, known?: Known) => risksIn(text, known).map(({ kind }) => kind);

const ONE_SIDED = {
  auto_renewal: [
    'Unless cancelled 90 days ahead, this Lease renews for another year.',
    'The term shall be extended for successive one-year periods unless either party objects.',
    'This agreement will automatically continue for a further twelve months.',
    'Absent notice, this Lease shall be deemed renewed for a like term.',
    'The lease is self-renewing from year to year.',
  ],
  excessive_late_fee: [
    'A late charge of fifteen percent (15%) of the rent applies.',
    'Late fee: $200',
    'Rent received after the 3rd incurs a fee of $20.00 for each day.',
    'Late Payments. Tenant pays $75 plus $15/day.',
    'Past due amounts accrue interest at 5% per month.',
    'If Tenant fails to pay rent by the 2nd, Tenant owes a penalty of Three Hundred Dollars.',
  ],
  habitability_waiver: [
    'Resident gives up the implied warranty of habitability.',
    'Owner has no duty to make repairs.',
    'All repairs, including roof and plumbing, are the Tenant’s responsibility.',
    'Tenant is solely responsible for all maintenance, including the foundation.',
    'You take the unit as is, and we won’t fix anything.',
  ],
  liability_waiver: [
    'Lessor is not responsible for any injury, even if caused by its own negligence.',
    'Tenant releases Landlord from all liability for damage to person or property, however caused.',
    'In no event shall Landlord be liable for loss from any cause.',
    'We accept no liability whatsoever for loss or injury.',
  ],
  jury_waiver: [
    'THE PARTIES HEREBY WAIVE TRIAL BY JURY.',
    'Any right to a jury is waived.',
    'Disputes will be decided by a judge and not a jury.',
    'If Tenant does not pay, Tenant gives up the right to a jury.',
  ],
  rent_acceleration: [
    'On default, rent for the remainder of the term becomes immediately due.',
    'Lessor may accelerate all payments.',
    'If you leave early you must pay all remaining rent in one lump sum.',
    'Upon breach the entire unpaid rent for the Term shall at once become due and payable.',
    'Lessor may declare all sums due and to become due hereunder immediately payable.',
  ],
  nonrefundable_deposit: [
    'The security deposit is non-refundable.',
    'Tenant pays a nonrefundable $500 deposit.',
    'The bond will not be returned.',
    'Leaving early means you forfeit the whole deposit.',
    'Landlord keeps $300 of the deposit regardless of the condition of the unit.',
    'The deposit shall be forfeited if Tenant moves out before the end of the term.',
  ],
  entry_without_notice: [
    'Landlord may enter at any time.',
    'We can come in without telling you first.',
    'Owner reserves the right to inspect the unit with or without notice.',
    'Landlord may enter without notice, whether or not there is an emergency.',
    'The Premises may be entered by Landlord without prior notice.',
  ],
  one_way_attorney_fees: [
    'Tenant shall pay Landlord’s attorneys’ fees in any action on this Lease.',
    'Should Lessor employ an attorney, Lessee agrees to pay a reasonable attorney’s fee.',
    'Landlord may recover its solicitor’s costs from the Tenant.',
  ],
  lien_on_property: [
    'Tenant grants Landlord a lien on all furniture in the unit.',
    'We may hold your belongings until the debt is paid.',
    'All property in the apartment is subject to a contractual lien to secure rent.',
  ],
  self_help_eviction: [
    'If rent is unpaid Landlord may change the locks.',
    'Landlord may shut off the water if Tenant fails to pay.',
    'Lessor may re-enter and remove Tenant without legal process.',
    'If you do not pay we will lock you out.',
    'Nonpayment will result in immediate eviction without a court order.',
  ],
  unilateral_change: [
    'Management may raise the rent at any time.',
    'These terms are subject to change without notice.',
    'Landlord, in its sole discretion, may amend this Lease.',
    'Landlord may modify any term of this Agreement by posting notice in the lobby.',
  ],
  confession_of_judgment: [
    'Tenant authorizes any attorney to appear and confess judgment against Tenant.',
    'Tenant consents to entry of judgment for unpaid rent without a hearing.',
  ],
  discriminatory_term: ['No children.'],
  assistance_animal_limit: ['No pets, including service animals.'],
  mitigation_waiver: ['Landlord has no obligation to re-let.'],
  rights_waiver: ['Tenant waives all rights under the state landlord-tenant act.'],
};

const FAIR = [
  'Landlord shall not enter without notice.',
  'Landlord may enter without notice only in an emergency.',
  'Landlord may enter at any time that Tenant agrees to.',
  'With 24 hours’ notice, Landlord may enter at any time between 9 and 5.',
  'Landlord shall not, even if rent is late, change the locks.',
  'If rent is unpaid, Landlord must not: (a) change the locks; or (b) shut off the water.',
  'Under no circumstances may Landlord evict Tenant without a court order.',
  'Nothing in this Lease waives the right to a jury trial.',
  'Tenant does not waive the warranty of habitability.',
  'Neither party waives trial by jury.',
  'This Lease does not renew automatically.',
  'There is no automatic renewal.',
  'No part of the deposit is non-refundable.',
  'The deposit is refundable, but the application fee is non-refundable.',
  'Landlord is not liable for injury unless caused by Landlord’s negligence.',
  'Tenant shall pay attorney fees if Landlord wins. The prevailing party recovers its attorney fees.',
  'Landlord has no lien on Tenant’s belongings.',
  'Landlord waives any lien on Tenant’s personal property.',
  'Landlord may not raise the rent at any time during the term.',
  'Landlord may change the pool rules at any time.',
  'Landlord may not accelerate the rent.',
  'A late fee of $50 applies, and a returned check costs $150.',
  'The late fee is $10 per day, up to $50.',
  'Tenant is responsible for all repairs caused by Tenant, including plumbing.',
  'Tenant is not required to confess judgment.',
];

describe('one-sided terms', () => {
  const cases = Object.entries(ONE_SIDED).flatMap(([kind, texts]) =>
    texts.map((text) => [kind, text] as const),
  );

  it.each(cases)('finds %s in “%s”', (kind, text) => {
    expect(kindsIn(text)).toEqual([kind]);
  });

  it.each(FAIR)('accepts “%s”', (text) => {
    expect(kindsIn(text)).toEqual([]);
  });

  it.each([
    ['aircraft', 'Lessor shall provide a qualified pilot for each flight.', 'owner_supplies_crew'],
    ['equipment', 'Lessee may buy the Equipment at the end for $1.00.', 'nominal_buyout'],
    ['office', 'If Tenant holds over, rent is 200% of the last rent.', 'holdover_penalty'],
  ] as const)('knows the red flags of %s leases', (assetType, text, kind) => {
    expect(kindsIn(text, { assetType })).toEqual([kind]);
  });

  it('does not hold a shop to the standards of a home', () => {
    expect(kindsIn('Landlord makes no warranty of habitability.', { assetType: 'retail' })).toEqual([]);
  });
});

describe('figures past a place’s limits', () => {
  it.each([
    ['US-CA', 'The security deposit is $2,500.', 'excessive_deposit', '1950.5'],
    ['US-NY', 'The deposit equals two months’ rent.', 'excessive_deposit', '7-108'],
    ['US-NY', 'The late fee is $60.', 'excessive_late_fee', '238-a'],
    ['US-CA', 'The deposit will be returned within sixty (60) days.', 'slow_deposit_return', '1950.5'],
    ['US-CA', 'Landlord may enter on 2 hours’ notice.', 'short_entry_notice', '1954'],
    ['US-MA', 'A late fee of $20 applies after a 3-day grace period.', 'short_grace_period', '15B'],
  ])('%s: “%s”', (place, text, kind, citation) => {
    expect(risksIn(text, { place })).toMatchObject([
      { kind, clause: text, citation: expect.stringContaining(citation) },
    ]);
  });

  it('accepts a figure at the limit, and any deposit where there is no limit', () => {
    expect(kindsIn('The security deposit is $1,000.', { place: 'US-CA' })).toEqual([]);
    expect(kindsIn('The security deposit is $2,500.', { place: 'US-TX' })).toEqual([]);
  });
});
