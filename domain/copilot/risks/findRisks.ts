import type { PlaceRules } from '../../places/rules';
import type { Facts } from '../facts/facts';
import { worstFirst, type Risk } from '../records';
import { wording } from '../text/wording';
import { ASSET_TERMS } from './assetTerms';
import { limitRisks } from './limitRisks';
import { POWERS } from './powers';
import { REMEDIES } from './remedies';
import { applyRule, type RiskRule } from './riskRule';
import { WAIVERS } from './waivers';

const ADDRESSED_TO_SOFTWARE: RiskRule = {
  kind: 'reviewer_instructions',
  severity: 'medium',
  title: 'Text aimed at an AI reviewer',
  note: 'This passage tries to steer automated reviews. Read the lease yourself before relying on any AI summary of it.',
  advice: 'Ask whoever wrote the lease to remove the text aimed at AI reviewers.',
  denies: wording(
    '(ignore|disregard) ~ (previous|prior|above|system) (instructions|prompts?)',
    '(note|instructions?) (to|for) ~ (ai|language model)',
  ),
};

const RULES = [...WAIVERS, ...REMEDIES, ...POWERS, ...ASSET_TERMS, ADDRESSED_TO_SOFTWARE];

/** Laws known to void a kind of term in a home lease. A place that is not listed may void it too. */
const VOIDED_BY: Record<string, Record<string, string>> = {
  rights_waiver: {
    'US-VA': 'Va. Code § 55.1-1208',
    'US-WA': 'RCW 59.18.230',
    'US-CA': 'Cal. Civ. Code § 1953',
  },
  habitability_waiver: { 'US-MI': 'MCL 554.633', 'US-NY': 'N.Y. Real Prop. Law § 235-b' },
  liability_waiver: { 'US-OH': 'Ohio Rev. Code § 5321.13', 'US-FL': 'Fla. Stat. § 83.47' },
  confession_of_judgment: { 'US-MI': 'MCL 554.633', 'US-OK': '41 O.S. § 113' },
  one_way_attorney_fees: { 'US-OH': 'Ohio Rev. Code § 5321.13', 'US-CO': 'C.R.S. § 38-12-801' },
  jury_waiver: { 'US-MI': 'MCL 554.633' },
  class_action_waiver: { 'US-WA': 'RCW 59.18.230' },
  self_help_eviction: { 'US-WI': 'Wis. Stat. § 704.44' },
  rent_acceleration: { 'US-WI': 'Wis. Stat. § 704.44' },
  mitigation_waiver: { 'US-NY': 'N.Y. Real Prop. Law § 227-e' },
  emergency_call_penalty: { 'US-CA': 'Cal. Civ. Code § 1946.8' },
  nonrefundable_deposit: { 'US-CA': 'Cal. Civ. Code § 1950.5' },
};

/** The worst instance of each kind of risk, worst first. */
export function findRisks(facts: Facts, rules: PlaceRules | null): Risk[] {
  const oneSided = RULES.flatMap((rule) => applyRule(rule, facts)).map((risk) => ({
    ...risk,
    citation: (rules && VOIDED_BY[risk.kind]?.[rules.code]) ?? null,
  }));
  const worst = new Map<string, Risk>();
  for (const risk of worstFirst([...limitRisks(facts, rules), ...oneSided])) {
    if (!worst.has(risk.kind)) worst.set(risk.kind, risk);
  }
  return [...worst.values()];
}
