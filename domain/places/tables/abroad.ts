import type { Formula } from '../formula';
import type { Disclosure, Topics } from '../rules';

const weeks = (count: number): Formula => ({ percent: count * 100, of: 'weeklyRent' });
const months = (count: number): Formula => ({ percent: count * 100, of: 'rent' });

const RENTERS_RIGHTS = 'Renters’ Rights Act 2025';
const ONTARIO = 'Residential Tenancies Act, 2006 (Ont.)';
const BC = 'Residential Tenancy Act (B.C.)';
const QUEBEC = 'Civil Code of Québec';
const NSW = 'Residential Tenancies Act 2010 (NSW)';
const VICTORIA = 'Residential Tenancies Act 1997 (Vic)';
const QUEENSLAND = 'Residential Tenancies and Rooming Accommodation Act 2008 (Qld)';
const NZ = 'Residential Tenancies Act 1986 (NZ)';
const IRELAND = 'Residential Tenancies Act 2004 (Ireland)';

export const ABROAD_TOPICS: Record<string, Topics> = {
  'GB-ENG': {
    scope: 'These rules are for assured tenancies from 1 May 2026.',
    depositCap: {
      max: {
        by: 'yearlyRent',
        bands: [
          [49_999.99, weeks(5)],
          [null, weeks(6)],
        ],
      },
      cite: 'Tenant Fees Act 2019, Sch. 1',
      basis: 'secondary',
    },
    depositLodging: {
      holder: 'a government-approved tenancy deposit scheme',
      days: 30,
      cite: 'Housing Act 2004, s. 213',
      basis: 'recalled',
    },
    lateFee: {
      type: 'banned',
      max: 0,
      cite: 'Tenant Fees Act 2019, Sch. 1',
      basis: 'secondary',
      note: 'A lease may charge only interest, at 3% a year above base rate, once rent is 14 days overdue.',
    },
    returnedPaymentFee: {
      max: 0,
      rentalSpecific: true,
      cite: 'Tenant Fees Act 2019, s. 1',
      basis: 'recalled',
    },
    entryNotice: {
      type: 'fixed',
      hours: 24,
      cite: 'Landlord and Tenant Act 1985, s. 11(6)',
      basis: 'recalled',
    },
    endNotice: { days: null, justCause: 'yes', cite: RENTERS_RIGHTS, basis: 'secondary' },
    increaseNotice: {
      days: 62,
      cite: 'Housing Act 1988, s. 13',
      basis: 'recalled',
      note: 'Two months, on the prescribed form, once a year.',
    },
    fixedTerm: { effect: 'not_allowed', cite: RENTERS_RIGHTS, basis: 'secondary' },
    rentStepsBanned: { cite: RENTERS_RIGHTS, basis: 'secondary' },
    advanceRentLimited: { cite: RENTERS_RIGHTS, basis: 'secondary' },
  },
  'CA-ON': {
    depositCap: {
      max: { min: [months(1), { percent: 100, of: 'overdue' }] },
      lastRentOnly: true,
      cite: `${ONTARIO}, ss. 105–106`,
      basis: 'secondary',
      note: 'It may be used only for the last period’s rent. Damage and pet deposits are not allowed.',
    },
    depositInterest: { required: 'yes', cite: `${ONTARIO}, s. 106(6)`, basis: 'recalled' },
    lateFee: { type: 'banned', max: 0, cite: `${ONTARIO}, s. 134`, basis: 'secondary' },
    returnedPaymentFee: {
      max: { sum: [20, 'cost'] },
      rentalSpecific: true,
      cite: 'O. Reg. 516/06, s. 17',
      basis: 'secondary',
    },
    entryNotice: { type: 'fixed', hours: 24, cite: `${ONTARIO}, s. 27`, basis: 'recalled' },
    endNotice: { days: null, justCause: 'yes', cite: `${ONTARIO}, s. 37`, basis: 'recalled' },
    increaseNotice: {
      days: 90,
      cite: `${ONTARIO}, s. 116`,
      basis: 'recalled',
      note: 'A yearly guideline limits most increases.',
    },
    fixedTerm: { effect: 'continues', cite: `${ONTARIO}, s. 38`, basis: 'recalled' },
    officialForm: {
      name: 'Residential Tenancy Agreement (Standard Form of Lease, 2229E)',
      cite: `${ONTARIO}, s. 12.1`,
      basis: 'secondary',
    },
  },
  'CA-BC': {
    depositCap: {
      max: months(0.5),
      exceptions: [{ when: 'pet', effect: 'add', amount: months(0.5), condition: 'The tenant keeps a pet.' }],
      cite: `${BC}, s. 19`,
      basis: 'secondary',
    },
    depositReturn: { days: 15, cite: `${BC}, s. 38`, basis: 'recalled' },
    depositInterest: { required: 'yes', cite: `${BC}, s. 38`, basis: 'recalled' },
    lateFee: {
      type: 'cap',
      max: 25,
      cite: 'Residential Tenancy Regulation (B.C.), s. 7',
      basis: 'secondary',
    },
    returnedPaymentFee: {
      max: { sum: [25, 'cost'] },
      rentalSpecific: true,
      cite: 'Residential Tenancy Regulation (B.C.), s. 7',
      basis: 'recalled',
    },
    entryNotice: { type: 'fixed', hours: 24, cite: `${BC}, s. 29`, basis: 'recalled' },
    endNotice: { days: null, justCause: 'yes', cite: `${BC}, s. 44`, basis: 'recalled' },
    increaseNotice: {
      days: 92,
      cite: `${BC}, s. 42`,
      basis: 'recalled',
      note: 'Three whole months. A yearly limit applies.',
    },
    fixedTerm: { effect: 'continues', cite: `${BC}, s. 44(3)`, basis: 'recalled' },
  },
  'CA-QC': {
    scope: 'The lease must be in French unless both parties expressly choose another language.',
    depositCap: { max: 0, cite: `${QUEBEC}, art. 1904`, basis: 'statute' },
    lateFee: {
      type: 'banned',
      max: 0,
      cite: `${QUEBEC}, art. 1617`,
      basis: 'recalled',
      note: 'Only interest may be charged.',
    },
    entryNotice: { type: 'fixed', hours: 24, cite: `${QUEBEC}, art. 1931`, basis: 'recalled' },
    endNotice: { days: null, justCause: 'yes', cite: `${QUEBEC}, art. 1936`, basis: 'recalled' },
    fixedTerm: { effect: 'continues', cite: `${QUEBEC}, art. 1941`, basis: 'recalled' },
    officialForm: {
      name: 'lease form of the Tribunal administratif du logement',
      cite: `${QUEBEC}, art. 1895`,
      basis: 'secondary',
    },
  },
  'AU-NSW': {
    depositCap: {
      max: weeks(4),
      cite: `${NSW}, s. 159`,
      basis: 'secondary',
      note: 'No pet bond is allowed.',
    },
    depositLodging: { holder: 'NSW Fair Trading', days: null, cite: `${NSW}, s. 162`, basis: 'secondary' },
    lateFee: { type: 'banned', max: 0, cite: `${NSW}, s. 19`, basis: 'statute' },
    increaseNotice: { days: 60, cite: `${NSW}, s. 41`, basis: 'recalled' },
    fixedTerm: { effect: 'continues', cite: `${NSW}, s. 18`, basis: 'recalled' },
    officialForm: {
      name: 'standard form Residential Tenancy Agreement',
      cite: `${NSW}, s. 15`,
      basis: 'secondary',
    },
  },
  'AU-VIC': {
    depositCap: {
      max: months(1),
      exceptions: [
        { when: 'high_rent', effect: 'no_cap', rentAbove: 3900, condition: 'Weekly rent is above $900.' },
      ],
      cite: `${VICTORIA}, s. 31`,
      basis: 'secondary',
    },
    depositLodging: {
      holder: 'the Residential Tenancies Bond Authority',
      days: null,
      cite: `${VICTORIA}, s. 406`,
      basis: 'secondary',
    },
    lateFee: { type: 'banned', max: 0, cite: VICTORIA, basis: 'recalled' },
    increaseNotice: { days: 90, cite: `${VICTORIA}, s. 44`, basis: 'recalled' },
    fixedTerm: { effect: 'continues', cite: VICTORIA, basis: 'recalled' },
    officialForm: {
      name: 'prescribed Residential Rental Agreement',
      cite: `${VICTORIA}, s. 26`,
      basis: 'secondary',
    },
  },
  'AU-QLD': {
    depositCap: { max: weeks(4), cite: `${QUEENSLAND}, s. 146`, basis: 'secondary' },
    depositLodging: {
      holder: 'the Residential Tenancies Authority',
      days: 10,
      cite: `${QUEENSLAND}, s. 116`,
      basis: 'secondary',
    },
    lateFee: { type: 'banned', max: 0, cite: QUEENSLAND, basis: 'recalled' },
    increaseNotice: {
      days: 62,
      cite: `${QUEENSLAND}, s. 91`,
      basis: 'recalled',
      note: 'Two months, once a year.',
    },
    fixedTerm: { effect: 'continues', cite: `${QUEENSLAND}, s. 70`, basis: 'recalled' },
    officialForm: {
      name: 'General Tenancy Agreement (Form 18a)',
      cite: `${QUEENSLAND}, s. 61`,
      basis: 'secondary',
    },
  },
  NZ: {
    depositCap: {
      max: weeks(4),
      exceptions: [{ when: 'pet', effect: 'add', amount: weeks(2), condition: 'The tenant keeps a pet.' }],
      cite: `${NZ}, s. 18`,
      basis: 'secondary',
    },
    depositLodging: {
      holder: 'Tenancy Services',
      days: 23,
      businessDays: true,
      cite: `${NZ}, s. 19`,
      basis: 'secondary',
    },
    lateFee: { type: 'banned', max: 0, cite: `${NZ}, s. 32`, basis: 'secondary' },
    entryNotice: {
      type: 'fixed',
      hours: 48,
      cite: `${NZ}, s. 48`,
      basis: 'recalled',
      note: 'Repairs need 24 hours.',
    },
    increaseNotice: { days: 60, cite: `${NZ}, s. 24`, basis: 'recalled' },
    fixedTerm: { effect: 'continues', cite: `${NZ}, s. 60A`, basis: 'recalled' },
  },
  IE: {
    depositCap: { max: months(1), cite: `${IRELAND}, s. 19B`, basis: 'secondary' },
    lateFee: { type: 'unusual', cite: IRELAND, basis: 'recalled' },
    increaseNotice: {
      days: 90,
      cite: `${IRELAND}, s. 22`,
      basis: 'recalled',
      note: 'Rent controls limit most increases.',
    },
    fixedTerm: {
      effect: 'continues',
      cite: `${IRELAND}, Part 4`,
      basis: 'secondary',
      note: 'Tenancies from March 2026 run in six-year cycles.',
    },
    advanceRentLimited: { cite: `${IRELAND}, s. 19B`, basis: 'secondary' },
  },
};

export const ABROAD_DISCLOSURES: Record<string, Disclosure[]> = {
  'GB-ENG': [
    {
      id: 'written_statement',
      when: 'always',
      wording: 'official_form',
      description: 'The prescribed written information about the tenancy, given before signing.',
      cite: RENTERS_RIGHTS,
      basis: 'secondary',
    },
  ],
  'CA-BC': [
    {
      id: 'standard_terms',
      when: 'always',
      wording: 'exact',
      description: 'The standard terms that every tenancy agreement must contain.',
      cite: `${BC}, s. 13`,
      basis: 'recalled',
    },
  ],
  'CA-QC': [
    {
      id: 'lowest_rent',
      when: 'always',
      wording: 'official_form',
      description: 'Notice of the lowest rent paid in the previous 12 months.',
      cite: `${QUEBEC}, art. 1896`,
      basis: 'secondary',
    },
  ],
  NZ: [
    {
      id: 'required_statements',
      when: 'always',
      wording: 'official_form',
      description: 'The landlord’s signed statements on healthy homes standards, insulation and insurance.',
      cite: `${NZ}, s. 13A`,
      basis: 'secondary',
    },
  ],
  IE: [
    {
      id: 'tenancy_registration',
      when: 'always',
      wording: 'official_form',
      description: 'Registration of the tenancy with the Residential Tenancies Board.',
      cite: `${IRELAND}, s. 134`,
      basis: 'recalled',
    },
  ],
};
