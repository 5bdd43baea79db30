import * as v from 'valibot';
import { oneLine } from '../values/text';
import { SEVERITIES, worstFirst, type Findings, type Risk, type Span } from './records';
import { suggestionsFor } from './summary';
import { splitPassages } from './text/passages';

export const MOST_AI_FINDINGS = 8;
const QUOTATION_WORDS = { least: 4, most: 200 };

export const aiReviewSchema = v.strictObject({
  summary: v.string(),
  findings: v.array(
    v.strictObject({
      quotation: v.string(),
      severity: v.picklist(SEVERITIES),
      title: v.string(),
      note: v.string(),
      advice: v.string(),
    }),
  ),
});
export type AiReview = v.InferOutput<typeof aiReviewSchema>;

/** The same words in the same order. Models change capitals, quotation marks and line breaks as they copy. */
function findQuotation(text: string, quotation: string): Span | undefined {
  const words = quotation.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? [];
  if (words.length < QUOTATION_WORDS.least || words.length > QUOTATION_WORDS.most) return undefined;
  const found = new RegExp(String.raw`${words.join(String.raw`[^\p{L}\p{N}]+`)}(?![\p{L}\p{N}])`, 'iu').exec(
    text,
  );
  return found ? { start: found.index, end: found.index + found[0].length } : undefined;
}

const overlap = (a: Span, b: Span) => a.start < b.end && b.start < a.end;

/** The findings whose quotation is in the text. Each shows its whole sentence, so a dropped "not" is seen. */
export function quotedRisks(text: string, findings: AiReview['findings']): Risk[] {
  const sentences = splitPassages(text).map(({ span }) => span);
  return findings.slice(0, MOST_AI_FINDINGS).flatMap(({ quotation, ...finding }) => {
    const quoted = findQuotation(text, quotation);
    if (!quoted) return [];
    const around = sentences.filter((sentence) => overlap(sentence, quoted));
    const span = { start: (around[0] ?? quoted).start, end: (around.at(-1) ?? quoted).end };
    const clause = oneLine(text.slice(span.start, span.end));
    return { ...finding, kind: 'other', clause, citation: null, span, byAi: true };
  });
}

/** AI can add to the built-in findings, but never replace or remove one. */
export function withAiRisks(findings: Findings, aiRisks: Risk[]): Findings {
  const kept = [...findings.risks];
  for (const risk of aiRisks) {
    if (!kept.some(({ span }) => overlap(span, risk.span))) kept.push(risk);
  }
  const risks = worstFirst(kept);
  return { ...findings, risks, suggestions: suggestionsFor({ risks, missing: findings.missing }) };
}
