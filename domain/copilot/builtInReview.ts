import { rulesFor } from '../places/residentialRules';
import { findTopics } from './clauses/findTopics';
import { extractFacts, type Known } from './facts/facts';
import { termsInWords } from './facts/keyTerms';
import type { Findings } from './records';
import { findRisks } from './risks/findRisks';
import { suggestionsFor, summaryOf } from './summary';
import { splitPassages } from './text/passages';
import { isEssential, isExpected, TOPIC_IDS } from './topics';

/** Reviews tidied text by its wording alone, with no AI service. */
export function builtInReview(text: string, known: Known = {}): Findings {
  const facts = extractFacts(splitPassages(text), known);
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
  /\b(?:(?:sub)?leas(?:e[sd]?|ing)|less(?:or|ee)|landlord|tenan(?:ts?|cy)|rent(?:s|al|er|ed)?|hir(?:er?|ing)|charter(?:er)?)\b/gi;
/** These count only in an Indian leave and licence agreement, because software licences use them too. */
const LICENCE_WORDS = /\blicen[cs](?:or|ee)\b/gi;
const MIN_TOPIC_COUNT = 3;

/** Requires both leasing vocabulary, which other contracts lack, and clauses, which articles about renting lack. */
export function looksLikeLease(text: string, { present }: Findings) {
  const vocabulary = /leave and licen[cs]e/i.test(text) ? LICENCE_WORDS : LEASING_WORDS;
  const matchCount = text.match(vocabulary)?.length ?? 0;
  return matchCount >= Math.max(2, text.length / 2000) && present.length >= MIN_TOPIC_COUNT;
}
