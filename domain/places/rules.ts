import type { CalendarDate } from '../values/dates';
import type { Formula } from './formula';

/** How well a fact was checked: against the law's text, against a summary of it, or not at all. */
export type Basis = 'statute' | 'secondary' | 'recalled';

export const BASIS_WORDS: Record<Basis, string> = {
  statute: 'Checked against the statute',
  secondary: 'Checked against a summary of the law',
  recalled: 'Not checked against a source',
};

export interface Fact {
  cite: string;
  basis: Basis;
  note?: string;
}

export interface DepositException {
  when: string;
  effect: 'replace' | 'add' | 'no_cap';
  /** Left out where the law allows more without saying how much. */
  amount?: Formula;
  rentAbove?: number;
  condition: string;
}

/** A longer notice period from, or above, a threshold. The last tier that matches wins. */
export interface NoticeTier {
  on: 'tenancyMonths' | 'termMonths' | 'increasePercent';
  from?: number;
  above?: number;
  days: number;
}

export type DisclosureTrigger =
  | 'always'
  | 'application'
  | 'auto_renewal'
  | 'clause_used'
  | 'code_violations'
  | 'common_interest'
  | 'concession'
  | 'demolition_planned'
  | 'deposit_taken'
  | 'extra_fees'
  | 'fee_in_lieu'
  | 'flood_history'
  | 'flood_zone'
  | 'foreclosure'
  | 'foreign_language'
  | 'known_bed_bugs'
  | 'known_contamination'
  | 'known_drywall'
  | 'known_mold'
  | 'large_landlord'
  | 'last_month_prepaid'
  | 'late_fee'
  | 'listing'
  | 'local_act'
  | 'low_floor'
  | 'meth_history'
  | 'min_term'
  | 'multi_unit'
  | 'near_military'
  | 'near_ordnance'
  | 'no_insurance_required'
  | 'nonrefundable_fee'
  | 'on_request'
  | 'parking_provided'
  | 'parking_rules'
  | 'pest_contract'
  | 'pet_fees'
  | 'pool'
  | 'pre_1978'
  | 'private_well'
  | 'rent_cap_covered'
  | 'rent_cap_exempt'
  | 'service_member'
  | 'shared_meter'
  | 'small_building'
  | 'smoking_restricted'
  | 'sprinkler_required'
  | 'tenant_pays_energy'
  | 'tenant_refrigerator'
  | 'utility_allocated';

export interface Disclosure extends Fact {
  id: string;
  when: DisclosureTrigger;
  /** Only `free` wording may be drafted; the rest must come from the official text. */
  wording: 'free' | 'exact' | 'substantial' | 'official_form';
  description: string;
  /** Narrows `when`. Left out if every lease needs the disclosure. */
  condition?: string;
}

type Requirement = 'yes' | 'no' | 'conditional';

/** A topic that is left out is unknown, not unregulated. A topic without `max` has no fixed limit. */
export interface Topics {
  /** Where the rules stop, such as cities that have their own. */
  scope?: string;
  depositCap: Fact & { max?: Formula; exceptions?: DepositException[]; lastRentOnly?: boolean };
  depositReturn?: Fact & {
    days: number | null;
    businessDays?: boolean;
    alternatives?: { days: number; condition: string }[];
  };
  depositInterest?: Fact & { required: Requirement; ratePercent?: number };
  depositAccount?: Fact & { required: Requirement; bondAlternative?: boolean };
  /** The deposit must be handed to a public body or an approved scheme. */
  depositLodging?: Fact & { holder: string; days: number | null; businessDays?: boolean };
  /** `safe_harbor`: more is lawful only if justified. `unusual`: no limit, but leases there have none. */
  lateFee: Fact & {
    type: 'cap' | 'safe_harbor' | 'reasonable' | 'none' | 'banned' | 'unusual';
    max?: Formula;
    weeklyMax?: Formula;
  };
  /** Draft with `days`. `firstFeeDay` is the earliest lawful day after the due date, for reviewing. */
  grace?: Fact & { days: number; firstFeeDay: number };
  entryNotice?: Fact & {
    type: 'fixed' | 'presumed' | 'conditional' | 'reasonable' | 'none';
    hours: number | null;
  };
  /** The landlord's notice to end a month-to-month tenancy. */
  endNotice?: Fact & {
    days: number | null;
    calendarMonth?: boolean;
    tiers?: NoticeTier[];
    justCause: Requirement;
  };
  increaseNotice?: Fact & { days: number | null; tiers?: NoticeTier[] };
  rentCap?: Fact & {
    cpiPlusPercent: number;
    maxPercent: number;
    currentPercent?: number;
    newBuildExemptYears?: number;
  };
  applicationFee?: Fact & {
    type: 'cap' | 'actual_cost' | 'prohibited' | 'regulated' | 'none';
    max?: Formula;
  };
  /** Unless `rentalSpecific`, this is the general law of checks and only advisory. */
  returnedPaymentFee?: Fact & { max?: Formula; rentalSpecific?: boolean };
  /** A fixed term carries on as a periodic tenancy, or cannot be agreed at all. */
  fixedTerm?: Fact & { effect: 'continues' | 'not_allowed' };
  /** Rent may rise only by statutory notice, never by a clause. */
  rentStepsBanned?: Fact;
  /** No more than one month's rent may be taken in advance. */
  advanceRentLimited?: Fact;
  /** The whole lease must be on this form, so a draft can only be an addendum to it. */
  officialForm?: Fact & { name: string };
}

/** The rules for leasing a dwelling in one place. No attorney has reviewed them. */
export interface PlaceRules extends Topics {
  code: string;
  name: string;
  asOf: CalendarDate;
  disclosures: Disclosure[];
}
