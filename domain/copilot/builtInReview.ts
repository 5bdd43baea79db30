import { rulesFor } from '../places/residentialRules';
import { findTopics } from './clauses/findTopics';
import { factsOf, type Known } from './facts/facts';
import { termsInWords } from './facts/keyTerms';
import type { Findings } from './records';
import { findRisks } from './risks/findRisks';
import { suggestionsFor, summaryOf } from './summary';
import { passagesOf } from './text/passages';
import { isEssential, isExpected, TOPIC_IDS } from './topics';

/** Reviews tidied text by its wording alone, with no AI service. */
export function builtInReview(text: string, known: Known = {}): Findings {
  const facts = factsOf(passagesOf(text), known);
  const { assetType, place } = facts;
  const rules = place ? rulesFor({ assetType, jurisdiction: place }) : null;

  const present = findTopics(facts.passages);
  const missing = TOPIC_IDS.filter((id) => isExpected(id, assetType) && !present.includes(id)).sort(
    (a, b) => Number(isEssential(b, assetType)) - Number(isEssential(a, assetType)),
  );
  const risks = findRisks(facts, rules);
  const terms = termsInWords(facts);
  return {
    assetType,
    place,
    limitsChecked: rules !== null,
    summary: summaryOf({ assetType, place, risks, missing }, terms),
    keyTerms: Object.values(terms).filter((term) => term !== undefined),
    present,
    missing,
    risks,
    suggestions: suggestionsFor({ risks, missing }),
  };
}

const LEASING_WORDS =
  /\b(?:(?:sub)?leas(?:e[sd]?|ing)|less(?:or|ee)|landlord|tenan(?:ts?|cy)|rent(?:s|al|er|ed)?|hir(?:er?|ing)|leave and licen[cs]e|charter(?:er)?)\b/gi;
const FEWEST_TOPICS = 3;

/** Other contracts share a lease's topics but not its words; an article about renting, the reverse. */
export function looksLikeLease(text: string, { present }: Findings) {
  const mentions = text.match(LEASING_WORDS)?.length ?? 0;
  return mentions >= Math.max(2, text.length / 2000) && present.length >= FEWEST_TOPICS;
}
