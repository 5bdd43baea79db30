import type { Answers } from '../../drafting/answers';
import { localRules } from '../../drafting/localRules';
import { deposit } from '../../drafting/questions/deposit';
import { extras, lateFeeKind, signingCharges } from '../../drafting/questions/fees';
import { specialTerms } from '../../drafting/questions/special';
import { continuesAfterEnd, monthsInTerm } from '../../drafting/questions/term';
import type { Disclosure, DisclosureTrigger } from '../../places/rules';
import { hasAssociation } from './association';
import { isSo } from './localFacts';
import * as dwelling from './questions';

type Test = (answers: Answers) => boolean;

const always: Test = () => true;
const never: Test = () => false;
const unitsFrom = (least: number) => (answers: Answers) => dwelling.buildingUnits(answers) >= least;

/**
 * A trigger that is not here is either a fact for the manager to tick, or concerns something that these
 * leases never do, such as taking a fee in place of a deposit or having the tenant waive a notice.
 */
const TRIGGERS: Partial<Record<DisclosureTrigger, Test>> = {
  always,
  // These depend on facts that are hard to be sure of, and making the disclosure anyway does no harm.
  local_act: always,
  large_landlord: always,
  sprinkler_required: always,
  min_term: always,
  auto_renewal: continuesAfterEnd,
  common_interest: hasAssociation,
  deposit_taken: (answers) => deposit(answers) > 0,
  extra_fees: (answers) =>
    extras(answers).length + signingCharges(answers).length + dwelling.petRent(answers) > 0,
  late_fee: (answers) => lateFeeKind(answers) !== 'none',
  multi_unit: dwelling.sharesBuilding,
  no_insurance_required: (answers) => !dwelling.rentersInsurance(answers),
  nonrefundable_fee: (answers) => signingCharges(answers).length > 0,
  parking_provided: (answers) => dwelling.parking(answers) !== '',
  parking_rules: (answers) => dwelling.parking(answers) !== '' && dwelling.sharesBuilding(answers),
  pet_fees: (answers) => dwelling.petRent(answers) > 0,
  pool: (answers) => dwelling.features(answers).includes('pool'),
  pre_1978: dwelling.mayHaveLeadPaint,
  private_well: (answers) => dwelling.features(answers).includes('well'),
  rent_cap_covered: (answers) => !isSo('rent_cap_exempt', answers),
  small_building: (answers) => !unitsFrom(5)(answers),
  smoking_restricted: (answers) => dwelling.smoking(answers) !== 'allowed',
  tenant_pays_energy: (answers) =>
    (['electricity', 'heat'] as const).some(
      (energy) => !dwelling.utilitiesIncluded(answers).includes(energy),
    ),
  utility_allocated: (answers) => dwelling.sharedUtilities(answers) !== '',
};

const newJerseyBuilding: Test = (answers) => unitsFrom(dwelling.ownerOccupied(answers) ? 4 : 3)(answers);

/** Disclosures whose own condition is narrower or wider than their trigger. */
const PARTICULAR: Record<string, Test> = {
  'US-CA rent_reporting': (answers) => unitsFrom(16)(answers) || isSo('large_landlord', answers),
  'US-CT protected_tenants': unitsFrom(5),
  'US-DC tenant_rights_summary': always,
  'US-FL flood': (answers) => (monthsInTerm(answers) ?? 0) >= 12,
  'US-MD auto_renewal': never,
  'US-NJ flood': newJerseyBuilding,
  'US-NJ truth_in_renting': newJerseyBuilding,
  'US-NJ window_guards': unitsFrom(3),
  'US-SC deposit_standards': unitsFrom(5),
  'US-WI nonstandard_provisions': (answers) => specialTerms(answers) !== '',
  'US-WI utility_billing': always,
};

/** The place's disclosures that these answers set off. */
export const disclosuresOf = (answers: Answers): Disclosure[] =>
  (localRules(answers)?.disclosures ?? []).filter(({ id, when }) => {
    const test = PARTICULAR[`${answers.jurisdiction} ${id}`] ?? TRIGGERS[when];
    return test ? test(answers) : isSo(when, answers);
  });

/** The disclosures that each section makes. Any other goes on the checklist. */
const MADE_IN: Record<string, string[]> = {
  parties: ['owner_agent'],
  term: ['lease_dates'],
  rent: ['fee_summary'],
  'other-charges': ['nonrefundable_fees'],
  payments: ['portal_fee'],
  'late-fees': ['late_fee_notice'],
  deposit: ['deposit_notice', 'deposit_terms', 'US-WY nonrefundable_fees'],
  utilities: ['utility_billing'],
  condition: ['move_in_checklist'],
  'landlord-repairs': ['emergency_phone', 'habitability'],
  alarms: ['fire_safety'],
  pets: ['assistance_animal_fees'],
  smoking: ['smoking_policy'],
  parking: ['parking', 'parking_rules'],
  insurance: ['renters_insurance'],
  association: ['common_interest'],
  flood: ['flood'],
  'known-conditions': [
    'code_violations',
    'contamination',
    'defective_drywall',
    'demolition',
    'foreclosure',
    'meth',
    'military_zone',
    'mold',
    'ordnance',
    'shared_meter',
  ],
  'bed-bugs': ['bed_bugs'],
  sprinklers: ['sprinkler'],
  'occupancy-certificate': ['certificate_of_occupancy'],
  'repair-remedies': ['repair_remedies'],
  'safe-housing': ['US-CO habitability'],
  'source-of-income': ['source_of_income'],
  'excise-tax': ['excise_tax_number'],
  'display-rights': ['display_rights'],
  nuisance: ['nuisance'],
  'tenant-act': ['US-AZ tenant_rights_summary'],
  'rights-kept': ['plain_language'],
  'renewal-notice': ['auto_renewal'],
};

const sectionMaking = (key: string) =>
  Object.keys(MADE_IN).find((section) => MADE_IN[section]?.includes(key));

/** The id of the section that makes a disclosure. Prescribed wording has none: it is never paraphrased. */
export const sectionFor = ({ id, wording }: Disclosure, { jurisdiction }: Answers) =>
  wording === 'free' ? (sectionMaking(`${jurisdiction} ${id}`) ?? sectionMaking(id)) : undefined;

export const placeRequires = (sectionId: string) => (answers: Answers) =>
  disclosuresOf(answers).some((disclosure) => sectionFor(disclosure, answers) === sectionId);
