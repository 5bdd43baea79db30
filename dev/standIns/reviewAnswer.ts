import type { AiReview } from '@/domain/copilot/aiFindings';
import { builtInReview } from '@/domain/copilot/builtInReview';
import { splitPassages } from '@/domain/copilot/text/passages';
import { topicOf } from '@/domain/copilot/topics';
import { listOf } from '@/domain/values/text';

type Finding = AiReview['findings'][number];

const CONCERNS: [RegExp, Omit<Finding, 'quotation'>][] = [
  [
    /sole discretion/i,
    {
      severity: 'low',
      title: 'Consent can be refused for any reason',
      note: 'One side decides alone and need not be reasonable.',
      advice: 'Say that consent will not be unreasonably withheld.',
    },
  ],
  [
    /\b(?:promptly|reasonable time)\b/i,
    {
      severity: 'low',
      title: 'A deadline with no number',
      note: 'The two sides may disagree about how soon is soon enough.',
      advice: 'Replace the open deadline with a number of days.',
    },
  ],
];

/** Models invent quotations, so every answer has one for the server to throw out. */
const INVENTED: Finding = {
  quotation: 'The tenant shall repaint the lighthouse every spring.',
  severity: 'high',
  title: 'Invented finding',
  note: 'This quotation is in no lease.',
  advice: 'This must never be shown.',
};

export function reviewAnswer(input: string): AiReview {
  const { lease } = JSON.parse(input) as { lease: string };
  const { summary, present } = builtInReview(lease);
  const covered = present.slice(4, 9).map((id) => topicOf(id).label.toLowerCase());
  const sentences = splitPassages(lease).map(({ text }) => text);
  return {
    summary: summary.replace(
      / The built-in review.*/,
      covered.length > 0 ? ` Among other things it covers ${listOf(covered)}.` : '',
    ),
    findings: [
      ...CONCERNS.flatMap(([wording, concern]) => {
        const quotation = sentences.find((sentence) => wording.test(sentence));
        return quotation ? [{ ...concern, quotation }] : [];
      }),
      INVENTED,
    ],
  };
}
