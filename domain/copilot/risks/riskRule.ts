import type { AssetType } from '../../assets/assetType';
import { oneLine } from '../../values/text';
import type { Facts } from '../facts/facts';
import type { Risk, Severity } from '../records';
import { isAffirmed } from '../text/negation';
import type { Passage } from '../text/passages';

type RiskWords = Pick<Risk, 'kind' | 'severity' | 'title' | 'note' | 'advice'>;

/** A one-sided term, described by how leases word it. */
export interface RiskRule extends Omit<RiskWords, 'severity'> {
  severity: Severity | ((words: string, facts: Facts) => Severity | null);
  /** The kinds of asset for which the term is a problem. Left out, all of them. */
  only?: readonly AssetType[];
  /** Wording that counts unless its verb is negated. */
  grants?: RegExp;
  /** Wording that is negative by nature, such as "is not liable", and counts as it stands. */
  denies?: RegExp;
  /** Wording in the same sentence that makes the term a fair one. */
  unless?: RegExp;
  /** Wording anywhere in the lease that does. */
  unlessAnywhere?: RegExp;
}

export const riskAt = (
  passage: Passage,
  { kind, severity, title, note, advice }: RiskWords,
  citation: string | null = null,
): Risk => ({
  kind,
  severity,
  title,
  clause: oneLine(passage.text),
  note,
  advice,
  citation,
  span: passage.span,
  byAi: false,
});

function matchesRule({ grants, denies, unless }: RiskRule, { words, title }: Passage) {
  const isHeading = title && !/\w/.test(words.slice(words.indexOf(title) + title.length));
  return (denies?.test(words) || (grants && !isHeading && isAffirmed(words, grants))) && !unless?.test(words);
}

/** Returns a risk for each passage that matches `rule`, or none if any passage matches `rule.unlessAnywhere`. */
export function applyRule(rule: RiskRule, facts: Facts): Risk[] {
  if (rule.only && !rule.only.includes(facts.assetType)) return [];
  const risks = facts.passages.flatMap((passage) => {
    if (!matchesRule(rule, passage)) return [];
    const severity =
      typeof rule.severity === 'function' ? rule.severity(passage.words, facts) : rule.severity;
    return severity ? [riskAt(passage, { ...rule, severity })] : [];
  });
  const isExempt = risks.length > 0 && facts.passages.some(({ words }) => rule.unlessAnywhere?.test(words));
  return isExempt ? [] : risks;
}
