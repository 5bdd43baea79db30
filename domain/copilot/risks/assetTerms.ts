import { countryOf } from '../../places/placeCode';
import type { Facts } from '../facts/facts';
import { FIGURE, numberFrom } from '../facts/stated';
import { MAY } from '../text/vocabulary';
import { wording } from '../text/wording';
import { HOMES, WORKPLACES } from '../topics';
import type { RiskRule } from './riskRule';

const ASSISTANCE_ANIMAL = '(service|assistance|support|guide) (animals?|dogs?)';
const SUPPLIES =
  'landlord (shall |will |must |agrees to )?(provides?|suppl(y|ies)|furnish*|appoints?|employs?) (a |an |the |all |its )?((?!no )\\w+ )?';

const TAKEOFF_WEIGHT = wording(`take ?off weight ~ (?<![\\d,])(?<figure>${FIGURE}) ?(lbs?|pounds)`);
const LARGE_AIRCRAFT_POUNDS = 12_500;

const highInUnitedStates = (_: string, { place }: Facts) =>
  place && countryOf(place) === 'US' ? 'high' : null;

/** Red flags that belong to one kind of asset. */
export const ASSET_TERMS: RiskRule[] = [
  {
    kind: 'discriminatory_term',
    severity: 'high',
    only: HOMES,
    title: 'Excludes children',
    note: 'Refusing families is unlawful discrimination outside qualifying senior housing (in the US, 42 U.S.C. § 3604).',
    advice: 'Replace the ban on children with a lawful limit on the number of occupants.',
    denies: wording(
      'no (children|kids|minors)|adults only',
      '(children|kids|minors) ~ (not (be )?(allowed|permitted)|prohibited|may not (live|reside))',
      'pregnan* ~ (vacate|terminat*|move out)',
    ),
    unless: wording('pool|spa|gym|sauna|unattended|unsupervised|supervis*|play*|55|62|lead'),
  },
  {
    kind: 'assistance_animal_limit',
    severity: 'high',
    only: HOMES,
    title: 'Bans or charges for assistance animals',
    note: 'A service animal is not a pet. Disability law can override both a ban and a fee.',
    advice: 'Exempt assistance animals from pet rules and fees.',
    denies: wording(
      `(no (pets|animals)|not (allowed|permitted)|prohibited|fee|deposit) ~ (including|even|(also )?applies to) ~ ${ASSISTANCE_ANIMAL}`,
      `${ASSISTANCE_ANIMAL},? (are|is) (also )?(not (allowed|permitted)|prohibited|subject to ~ (fee|deposit))`,
    ),
  },
  {
    kind: 'missing_lead_disclosure',
    severity: highInUnitedStates,
    only: HOMES,
    title: 'No lead paint disclosure',
    note: 'A US home built before 1978 needs the federal lead warning and pamphlet before signing (42 U.S.C. § 4852d).',
    advice: 'Attach the official lead paint disclosure.',
    grants: wording(
      '(built|constructed)(:| in| about| around) (18\\d\\d|19[0-6]\\d|197[0-7])|built (before|prior to) 1978',
    ),
    unlessAnywhere: wording('lead (based )?(paint|warning)'),
  },
  {
    kind: 'missing_truth_in_leasing',
    severity(words, facts) {
      const pounds = numberFrom(TAKEOFF_WEIGHT.exec(words)?.groups?.figure) ?? 0;
      return pounds > LARGE_AIRCRAFT_POUNDS ? highInUnitedStates(words, facts) : null;
    },
    only: ['aircraft'],
    title: 'No truth-in-leasing clause',
    note: 'A lease of a US aircraft over 12,500 lb must end with this clause, directly above the signatures (14 CFR 91.23).',
    advice: 'Add the truth-in-leasing clause as the last paragraph, in large print.',
    grants: TAKEOFF_WEIGHT,
    unlessAnywhere: wording('truth in leasing'),
  },
  {
    kind: 'relocation',
    severity: 'medium',
    only: WORKPLACES,
    title: 'The tenant can be moved',
    note: 'The landlord may move the business to other space during the term.',
    advice: 'Limit relocation to comparable space, with notice and at the landlord’s cost.',
    grants: wording(`landlord ~ ${MAY} ~ (relocate tenant|require tenant to (relocate|move to))`),
  },
  {
    kind: 'uncapped_capital_costs',
    severity: 'high',
    only: WORKPLACES,
    title: 'Capital costs passed on in full',
    note: 'A new roof or plant could be billed in a single year to a tenant who will not see most of its life.',
    advice: 'Exclude capital costs, or spread them over their useful life.',
    grants: wording(
      '(operating (expenses|costs)|common area (costs|charges)) ~ includes? ~~ capital (improvements|expenditures|repairs|replacements|costs)',
    ),
    unless: wording('amorti*|useful life|exclud*|except|other than|not include'),
  },
  {
    kind: 'unlimited_guaranty',
    severity: 'high',
    only: WORKPLACES,
    title: 'Unlimited personal guaranty',
    note: 'The guarantor’s own assets stand behind every obligation, with no cap in amount or time.',
    advice: 'Cap the guaranty at a number of months’ rent.',
    grants: wording('unlimited (personal )?guarant(y|ee)', 'guarant* ~ (is|be) ~ unlimited'),
  },
  {
    kind: 'owner_supplies_crew',
    severity: 'high',
    only: ['aircraft', 'boat'],
    title: 'The owner supplies the crew',
    note: 'With the owner’s crew this is not a dry lease or bareboat charter, and the rules for carrying passengers for hire apply.',
    advice: 'Let the lessee choose, pay and dismiss the crew.',
    grants: wording(
      `${SUPPLIES}(pilots?|crew|captain|skipper|master)(?! (list|operating|handbook|key))`,
      "(must|shall) (use|hire|employ) (only )?landlord's (pilots?|crew|captain|skipper)",
    ),
    unless: wording('if|should'),
  },
  {
    kind: 'nominal_buyout',
    severity: 'high',
    only: ['equipment', 'vehicle'],
    title: 'A sale dressed as a lease',
    note: 'A token purchase price can turn the lease into a secured sale (UCC § 1-203), with other tax and repossession rules.',
    advice: 'Set the purchase option at fair market value, or document a financed sale.',
    grants: wording('(purchase|buy|buyout) ~~ (for|of|is|at) [$£€]10?(\\.00)?(?![,.]?\\d)'),
  },
  {
    kind: 'holdover_penalty',
    severity: 'medium',
    title: 'Steep holdover rent',
    note: 'Staying past the end costs more than one and a half times the rent, which a court may treat as a penalty.',
    advice: 'Keep holdover rent at or below 150%.',
    grants: wording(
      '(hold(s|ing)? ?over|remains? in possession) ~~ ((1[6-9]\\d|[2-9]\\d\\d)%|double|twice|triple|[2-9] times)',
    ),
  },
];
