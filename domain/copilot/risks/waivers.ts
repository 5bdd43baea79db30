import { LEASE } from '../text/vocabulary';
import { wording } from '../text/wording';
import { HOMES, PREMISES } from '../topics';
import type { RiskRule } from './riskRule';

const WAIVES =
  '(waives?|waived|waiving|gives? up|giving up|relinquish*|forgo*|renounc*|(forfeit|surrender)s? (\\S+ ){1,2}rights?|agrees? to (a|the) waiver of)';
const IS_WAIVED = '(is|are|be) (waived|disclaimed|excluded)';
const HARM = '(injur*|death|damages?|loss|losses|harm|anything|accidents?|claims?|liabilit*)';
const TENANT_DUTY =
  '(?<!(to|by|of|notify) )tenant ((?!landlord|report|notify|request)\\S+ ){0,7}(responsib*|pay|pays|make|bears?|perform|handles?|covers?)';
const ALL_REPAIRS =
  'all (\\w+,? (and )?){0,2}(?<!(minor|routine|small|cosmetic|such|these|other|garden|lawn|yard) )repairs';
const BUILDING_SYSTEM = '(structural|roof|foundation|furnace)';
const OWN_FAULT = wording(
  '(even|including|includes|regardless|whether|notwithstanding|irrespective) ~~ (negligen*|fault)',
  "(from|by|of|for|to) landlord's (own |sole )?negligence",
);
const ANY_CAUSE = wording(
  'any (cause|reason)|whatsoever|how(so)?ever (caused|arising)|regardless of (the )?cause|any circumstances?|of any (kind|nature)|injur*|death',
  'any and all (liabilit*|claims)|(all|any) (rights and )?claims against landlord|to sue',
);
const KEEPS_FAULT = wording(
  "(except*|unless|other than|save|excluding|not (caused|due|resulting|arising)) ~~ (negligen*|fault|misconduct|wil+ful*|landlord's (breach|acts?|failure)|(caused|required|provided) by (landlord|law))",
);

/** An exception this narrow still excuses ordinary carelessness. */
const ONLY_WORST_FAULT = wording('(gross(ly)?|sole(ly)?) ~ negligen*');

/** Terms by which the lessee gives up a protection. */
export const WAIVERS: RiskRule[] = [
  {
    kind: 'habitability_waiver',
    severity: 'high',
    only: HOMES,
    title: 'Waives a livable home',
    note: 'The duty to keep a home fit to live in cannot be signed away almost anywhere, so a court is likely to ignore this.',
    advice:
      'Keep structure, heat, water and wiring with the landlord, and give the tenant only damage they cause.',
    grants: wording(
      `(${WAIVES}|disclaims?) ~~ (habitab*|fit for (human )?habitation|right to (demand |request |require )?repairs?)`,
      `habitability ~ ${IS_WAIVED}`,
      'tenant ~ (responsib*|pay|pays|make|bears?|perform) ~ all ~ (repairs?|maintenance) ~~ (structural|roof|foundation|regardless of)',
      'tenant ~ (responsib*|pay|pays|bears?) ~ all ~ repairs?,? ~ including ~ (plumbing|heating|electrical|hvac)',
      "all repairs ~ (structural|major|roof|plumbing) ~~ ((by|responsibility of) tenant|tenant's)",
      `${TENANT_DUTY} (for |the costs? of |any and |making ){0,3}${ALL_REPAIRS}(?= and maintenance|\\W{0,2}$|, (whether|regardless))`,
      `${ALL_REPAIRS} (and maintenance )?(is|are|shall be|will be) (the )?(sole )?(responsibility of tenant|tenant's (sole )?responsibility)`,
      `${TENANT_DUTY} ((?!landlord)\\S+ ){0,3}(repairs?|replac*) ((?!landlord)\\S+ ){0,5}${BUILDING_SYSTEM}`,
      `${WAIVES} ~ (repair and deduct|(right to|of) (withhold rent|rent withholding))`,
      `${WAIVES} ~~ sections? 1941`,
    ),
    denies: wording(
      '(no|without( any)?|not make any) (\\w+,? ){0,4}(warrant*|guarant*|representations?) ~~ (habitab*|livable|fit (to live|for (living|habitation|occupancy)))',
      'rent ~ (even if|regardless of|whether or not) ~ ((unin|un)?habitab*|unlivable|unfit)',
      'not (warrant|guarantee|promise) ~ (habitab*|livable|fit (to live|for habitation))',
      'landlord ~ (no (obligation|duty|responsibility)|not (be )?(obligated|obliged|required|responsible)) (whatsoever )?(to|for) (make |making |perform |provide |carry out )?(any )?(repairs?|maintain*|maintenance|heat)',
      'landlord (will|shall) (make no|not make any) repairs|landlord (will|shall) not (fix|repair) anything',
    ),
    unless: wording(
      "(caused by|due to|result* from|(necessary|necessitated) by) (\\w+,? ){0,5}tenant(?!'s (sole |own )?(cost|expense))|tenant's (own )?(appliances|belongings|property)|(except*|other than|excluding) ~ (structural|roof|law)",
    ),
  },
  {
    kind: 'liability_waiver',
    severity(words, { assetType }) {
      const home = HOMES.includes(assetType);
      if (KEEPS_FAULT.test(words))
        return ONLY_WORST_FAULT.test(words) && ANY_CAUSE.test(words) ? 'medium' : null;
      if (OWN_FAULT.test(words)) return 'high';
      if (!ANY_CAUSE.test(words)) return null;
      return home ? 'high' : 'medium';
    },
    title: 'Excuses the owner’s own fault',
    note: 'The owner is released from harm even where the owner was careless. Many places void this, above all for homes.',
    advice: 'Add an exception for harm caused by the owner’s negligence or willful misconduct.',
    grants: wording(
      `(releases?|discharges?|exonerates?|absolves?)(?! (or \\w+ )?tenant| of)(?= ~~ from ~ (liabilit*|claims?) ~~ (negligen*|injur*|damage*|loss))`,
      `(releases?|discharges?) landlord ~ (from|for) (any|all) ~ ${HARM}`,
      'landlord (is|shall be) (released|exempt*|absolved|relieved) (from|of) ~ liabilit*',
      `tenant ${WAIVES} ((any and all|all|any) (rights and )?claims against landlord(?! (for|arising|relat*|by reason)(?! ~ this ${LEASE}))|(the|any|all) rights? to sue)`,
      '(indemnif*|harmless) ~~ (regardless|irrespective) of ((who is at )?fault|negligence)',
      `(?<!landlord )${WAIVES}(?= ~ (claims?|right to sue).{0,400}(negligen*|injur*|damage))`,
      "(indemnif*|harmless) ~~ (even (if|when|where|though)|regardless of|whether or not|including) ~ (landlord's (own |sole )?(negligence|fault)|negligence of landlord)",
    ),
    denies: wording(
      `(?<!to |by |of )landlord ~ (not|never|in no (event|way|case)|under no circumstances),? (be )?(held )?(liable|responsible) ~~ ${HARM}`,
      `tenant ~ not (to )?(sue landlord|hold landlord (liable|responsible)) ~ ${HARM}`,
      `(no (event|circumstances?) (shall|will)|neither) landlord ~ (liable|responsible) ~~ ${HARM}`,
      `landlord ~ (no|not (accept|assume|have)( any)?|disclaims? (any|all)) (liability|responsibility) ~~ ${HARM}`,
    ),
    unless: wording(
      'subrogation|each party|each other|neither party|mutual*|nor tenant|landlord and tenant (each )?(waive|release)|nothing in|beyond ~ control|(deliver*|give) possession',
    ),
  },
  {
    kind: 'jury_waiver',
    severity: 'medium',
    title: 'Waives a jury trial',
    note: 'Disputes would be decided without a jury. Several states refuse to enforce this, especially against a consumer.',
    advice: 'Remove the jury waiver, or confirm that it is allowed and binds both sides.',
    grants: wording(
      `${WAIVES}(?= ~~ jury)`,
      `jury ~~ ${IS_WAIVED}`,
      '(tried|heard|decided) ~ (without|not( by)?) a jury',
    ),
    denies: wording(
      '(no right to|not (to )?(demand|request|seek)) (a )?(jury|trial by jury)',
      '(is|be) no (jury trial|trial by jury)',
    ),
  },
  {
    kind: 'class_action_waiver',
    severity: 'low',
    only: HOMES,
    title: 'Waives class actions',
    note: 'Some states void a tenant’s promise not to join a class action.',
    advice: 'Remove the class-action waiver unless local law allows it.',
    grants: wording(`${WAIVES} ~~ class (or \\w+ )?actions?`),
  },
  {
    kind: 'rights_waiver',
    severity: 'high',
    only: HOMES,
    title: 'Waives legal rights',
    note: 'Rights that tenancy law gives, such as notice before eviction, generally cannot be waived in a lease.',
    advice: 'Remove the waiver of statutory rights.',
    grants: wording(
      `tenant ~ ${WAIVES} (any|all) ~ (rights|protections|defen[sc]es) ~ (laws?|statut*|act|code)`,
      `tenant ~ ${WAIVES} ~ (statutory (rights|protections)|notice to quit|eviction (notice|proceedings?|process)|notice of eviction)`,
    ),
  },
  {
    kind: 'military_waiver',
    severity: 'high',
    only: [...PREMISES, 'vehicle'],
    title: 'Limits a servicemember’s right to leave',
    note: 'US servicemembers may end a lease on military orders without a fee (50 U.S.C. § 3955).',
    advice: 'Remove the waiver and allow termination on military orders.',
    grants: wording(`${WAIVES} ~~ (service ?members?|scra|military)`),
    denies: wording('(not|no) ~ terminat* ~ (even|including|regardless) ~ (military|deploy*)'),
  },
  {
    kind: 'mitigation_waiver',
    severity: 'medium',
    only: HOMES,
    title: 'No duty to find a new tenant',
    note: 'Most places require a landlord to try to re-rent before claiming the remaining rent.',
    advice: 'Say that the landlord will make reasonable efforts to re-rent.',
    grants: wording(`${WAIVES} ~ (duty|obligation) to mitigate`),
    denies: wording(
      '(no (duty|obligation)|not (be )?(required|obligated|obliged)) to (mitigate|relet|re ?rent)',
    ),
  },
  {
    kind: 'confession_of_judgment',
    severity: 'high',
    title: 'Confession of judgment',
    note: 'The owner could get a court judgment with no hearing. This is void in home and consumer leases in most places.',
    advice: 'Remove the confession of judgment.',
    grants: wording(
      'confess* ~ judgments?|judgments? ~ (by confession|confessed)|cognovit|warrant of attorney',
      '(authori[sz]es?|empowers?|appoints?) ~ attorney ~~ (enter|entry of) (a )?judgment',
      '(consents?|agrees?|may obtain) ~ judgment ~~ without (prior )?(notice|(a )?hearing|(a )?trial)',
    ),
  },
];
