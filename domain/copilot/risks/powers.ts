import { DEPOSIT, LEASE, MAY } from '../text/vocabulary';
import { wording } from '../text/wording';
import { HOMES, PREMISES } from '../topics';
import type { RiskRule } from './riskRule';

const ENTER = '(enter(?! into (a|an|any) )|entry|access|inspect|come in*|visit|show the)';
const NO_NOTICE =
  "(without ([\\w']+ ){0,4}(notice|notif*|warning|telling|informing|intimation)|(with )?no (\\w+ )?notice|notice is not (required|needed|necessary)|unannounced)";
const AT_WILL = `(at any time|any ?time|(sole|absolute|its|landlord's) discretion|without (\\w+\\S{0,2} ){0,3}(notice|consent)|unilateral*|at will|by posting|continued (use|occupancy) ~ accept*)`;
const ON_NOTICE = '(with|upon|on|by) ~ notice';
const CHANGE =
  '(change|modify|amend|alter|revise|vary|increase|raise|adjust|update|make changes to|(add|impose|introduce) new)';
const TERMS = `(rent|rates?|fees|charges|terms?|provisions?|conditions|this ${LEASE})`;
/** A change that is limited to renewals, a schedule, an index or a statutory procedure. */
const BOUNDED_CHANGE =
  '(renew*|anniversar*|annual*|year*|12 months|(initial|fixed|primary|original) (lease )?term|expir*|end (of|date)|index|cpi|tax*|\\b(act|law|section)\\b|statut*|periodic|hold* ?over)';
const PERIODIC = wording(
  'month to month|week to week|monthly (basis|periods?|terms?)|periodic|(successive|additional|further) (1 month|30 day)',
);
const LONG_NOTICE = wording('(9\\d|[1-9]\\d\\d) days|[3-9] months\\S? (prior|before|written|notice)');
const SIDE_DEPOSIT = wording(
  '(pet|cleaning|key|booking|holding|reservation) deposit|^(?!.{0,500}security deposit).{0,500}cancel*',
);
const ALWAYS_KEPT = wording(
  'nonrefundable|nonreturnable|not (be )?refund*|regardless|any (reason|circumstances?)|automatic*',
);

/** Terms that let the owner act alone. */
export const POWERS: RiskRule[] = [
  {
    kind: 'entry_without_notice',
    severity: (_, { assetType }) => (HOMES.includes(assetType) ? 'high' : 'medium'),
    only: PREMISES,
    title: 'Entry without notice',
    note: 'The landlord may come in unannounced. Outside an emergency, most places require notice before entering a home.',
    advice: 'Promise at least 24 hours’ notice before entry, except in an emergency.',
    grants: wording(
      `landlord ~ (${MAY}|have|has|right of) ~ ${ENTER}(?= ~~ ${NO_NOTICE})`,
      `(allow|permit)s? landlord ~ ${ENTER}(?= ~~ ${NO_NOTICE})`,
      `landlord ~ ${NO_NOTICE} ~ enter`,
      `landlord ~ ${MAY} ~ (unannounced|surprise) (inspections?|visits?|entr*)`,
      '^(?!.{0,600}(notice|reasonable)).{0,200}landlord ~ (have|has|retains?|reserves?) ~ ((unrestricted|unlimited|unfettered) (right of )?(access|entry)|access ~ at (all times|any time))',
      'tenant ~ (waives?|gives? up) ~ notice ~ (entry|enter*|inspections?)',
      `(may|can) be (entered|inspected)(?= ~ ${NO_NOTICE})`,
      `^(?!.{0,600}(notice|reasonable|appointment|agree[sd] to\\W*$|arrange*|business hours)).{0,200}landlord ~ ${MAY} ~ ${ENTER}(?= ~ (at any time|any ?time|whenever))`,
    ),
    denies: wording(
      '(no (\\w+ ){0,2}notice (is|will be|shall be) (required|given|needed)|(need not|not (be )?required to) (give|provide) ~ notice) ~ (enter*|entry)',
    ),
    unless: wording(
      '(?<!(non|or not (there is |it is |in )?(an )?|even (without|absent) (an )?) ?)emergenc*(?!,? (or|and) (not|otherwise|(for )?any (other )?(reason|purpose)))',
      'urgent|default*|abandon*|breach*|fails?|terminat*|janitor*|imminent|impractica*|only (if|when)|consents?(?<!(or|without( \\S+){0,3}) consent)',
      'grounds (to|for)|suspect*|reasonabl* (believe*|cause)',
    ),
  },
  {
    kind: 'unilateral_change',
    severity: (words) => (/\b\d+ (?:days|months?)\b/.test(words) ? 'medium' : 'high'),
    title: 'One side can change the deal',
    note: 'The owner may change the rent or other terms at will, which can make the change, or the lease, unenforceable.',
    advice: 'Require both signatures for any change during the term.',
    grants: wording(
      `landlord ~ ${MAY} ~ ${CHANGE} ~ ${TERMS}(?= ~~ ${AT_WILL})`,
      `landlord ~ ${AT_WILL} ~ ${CHANGE} ~ ${TERMS}`,
      `^(?!.{0,500}${BOUNDED_CHANGE}).{0,200}landlord ~ ${MAY} ${CHANGE} (the |its |monthly |base ){0,2}${TERMS}(?= ~ ${ON_NOTICE})`,
      `${TERMS} ~ (subject to (change|increase)|(may|can) be (changed|modified|amended|increased|raised|adjusted|revised))(?= ~ ${AT_WILL})`,
    ),
    unless: wording(
      `both parties|mutual*|signed by|month to month|${CHANGE} (the |these |such |any )?(\\w+ )?rules(?! (and|or) (terms|fees|rent))`,
    ),
  },
  {
    kind: 'auto_renewal',
    severity(words, { assetType }) {
      if (PERIODIC.test(words)) return 'low';
      return LONG_NOTICE.test(words) && HOMES.includes(assetType) ? 'high' : 'medium';
    },
    title: 'Renews automatically',
    note: 'The lease carries on unless someone gives notice in time. Several states require a reminder before a new fixed term begins.',
    advice: 'Renew month to month, or send a written reminder before the notice deadline.',
    grants: wording(
      '(automatically|auto|self) ?(and \\w+ly )?(be )?(renew*|extend*|roll*|continue* for)',
      'deemed (to be |to have been )?renewed for',
      '(renew*|extend*|rolls? over) ~ automatically|(subject to|be an|results? in|triggers?) (an )?automatic (\\w+ ){0,2}(renewal|extension)',
      '(continue|renew|run)s? ~ from year to year',
      '(shall|will) (be )?(deemed )?(to be |to have )?(renew|renewed|extended) ~ (successive|additional|another|further|like|same)(?= ~~ unless)',
      '(unless|if neither|if no|fail*) ~~ notice ~~ (renews|(shall|will) (be )?(deemed )?renew*)',
      `(unless|if neither|if no|fail*) ~ notice ~ (${LEASE} ~ (rolls? over|be extended for)|(bound to|locked into) ~ term)`,
      'renews (for|each|every|annually|yearly)',
      'automatically ~ month to month|month to month ~ automatically',
    ),
    unless: wording(
      'letter of credit|insurance|delay*|(date|deadline|time) (shall|will) (be )?automatically|by (law|statute)',
    ),
  },
  {
    kind: 'nonrefundable_deposit',
    severity(words, { assetType }) {
      if (SIDE_DEPOSIT.test(words)) return 'low';
      return HOMES.includes(assetType) && ALWAYS_KEPT.test(words) ? 'high' : 'medium';
    },
    title: 'Deposit is not returned',
    note: 'A deposit is security for actual loss. Keeping it whatever the loss is banned for homes in many places.',
    advice: 'Return the deposit less itemized unpaid rent and damage beyond normal wear.',
    grants: wording(
      'deposits?((?!\\bfees?\\b).){1,90}?(nonrefundable|nonreturnable)(?! (\\S+ ){0,3}fee)',
      '(nonrefundable|nonreturnable) ((?!fee)\\S+ ){0,3}deposit',
      `(forfeits?|forfeiture of|results? in (the )?loss of|(?<!may )loses?) (the |their |tenant's |all |any |his |her ){0,2}(entire |full |whole )?(security |damage )?${DEPOSIT}`,
      `(keep|retain|withhold)s? the (entire|full|whole) (security )?${DEPOSIT}(?! ~ (exceed*|to cover|to the extent))`,
      `automatically (be )?(deduct*|withh*|retain*) ~ ${DEPOSIT}|(deduct*|withh*|retained) ~ ${DEPOSIT}(?= ~ (regardless|irrespective))`,
      `${DEPOSIT} ~ (becomes?|is) (the property of landlord|landlord's property)`,
      `(return|refund) of ~ ${DEPOSIT} ~ (sole|absolute) discretion`,
      `((keep|retain)s? ~ ${DEPOSIT}|${DEPOSIT} ~ be (kept|retained|withheld))(?= ~ (regardless|for any reason|in all cases|no matter))`,
      `${DEPOSIT} ~ (automatically (be )?forfeited|forfeited (in full|in its entirety|entirely|as (liquidated|a penalty)))`,
      `(entire|full|whole) (security )?${DEPOSIT} ~ (forfeited|kept)`,
      `${DEPOSIT} (is|stands|(shall|will) (be|stand)) (\\w+ly )?forfeited(?! (to the extent|in part))`,
    ),
    denies: wording(
      `${DEPOSIT} ~ not refundable`,
      `no (part|portion) of ~ ${DEPOSIT} (is|shall be|will be) (refundable|refunded|returned)(?! ~ (until|unless|before))`,
      `no refunds? of (the |any )?(security )?${DEPOSIT}(?! ~ (until|unless|before))`,
      `${DEPOSIT} ~ (not|never) be (refunded|returned|repaid)(?! ~ (until|unless|before|if))`,
    ),
    unless: wording('no (part|portion) of ~ (nonrefundable|forfeit*|retained|kept)'),
  },
];
