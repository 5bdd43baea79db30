import type { LeaseDocument } from '../document/document';
import { parseDocument } from '../document/parseDocument';
import type { Answers } from '../drafting/answers';
import { assembleLease } from '../drafting/assembleLease';
import { checklistOf, officialSectionId } from '../drafting/checklist';
import { specialTerms } from '../drafting/questions/special';
import { NO_EDITS, type Drafting } from './drafting';
import { variableFinder } from './findVariables';
import { ownWordingOf, withOwnWording, type OwnWording } from './ownWording';
import { clausesStillTrue } from './specialClauses';

/** A version that came from the wizard, as it is stored. */
export interface Drafted {
  body: string;
  drafting: Drafting;
}

/** The next version, before it is stored. */
export interface Composed {
  summary: string;
  document: LeaseDocument;
  drafting: Drafting;
}

type Sources = Pick<Drafting, 'answers' | 'aiClauses'>;

/** The lease as it would be without any edit. */
export const standardLease = ({ answers, aiClauses }: Sources, officialTexts?: Record<string, string>) =>
  assembleLease(answers, {
    special: aiClauses ? { clauses: aiClauses, byAi: true } : undefined,
    officialTexts,
  });

interface Ingredients extends Sources {
  summary: string;
  officialTexts: Record<string, string>;
  wording: OwnWording | null;
}

export function compose({ summary, officialTexts, wording, ...sources }: Ingredients): Composed {
  const fresh = standardLease(sources, officialTexts);
  const { document, ...edited } = wording
    ? withOwnWording(fresh, wording, sources.answers)
    : { document: fresh, edits: NO_EDITS, outdated: [] };
  return { summary, document, drafting: { ...sources, ...edited, confirmed: [] } };
}

function officialTextsIn({ body, drafting }: Drafted) {
  const { sections } = parseDocument(body);
  return Object.fromEntries(
    checklistOf(drafting.answers).map((item) => [
      item.id,
      sections.find(({ id }) => id === officialSectionId(item))?.text ?? '',
    ]),
  );
}

/** The same lease with other answers. Edits, pasted wording and AI wording carry over, with no call to the AI. */
export function withAnswers(
  previous: Drafted,
  answers: Answers,
  keptTexts: Record<string, string>,
): Composed {
  const { edits, aiClauses, confirmed, outdated, answers: before } = previous.drafting;
  // Special sections are numbered by position, so an old removal must not swallow a new term.
  const sameTerms = specialTerms(before) === specialTerms(answers);
  const removed = edits.removed.filter((id) => sameTerms || !id.startsWith('special-'));
  const { drafting, ...composed } = compose({
    summary: 'Answers changed',
    answers,
    aiClauses: aiClauses && clausesStillTrue(aiClauses, answers),
    officialTexts: { ...keptTexts, ...officialTextsIn(previous) },
    wording: ownWordingOf(
      { body: previous.body, edits: { ...edits, removed } },
      variableFinder(before, answers),
    ),
  });
  return {
    ...composed,
    drafting: { ...drafting, confirmed, outdated: [...new Set([...outdated, ...drafting.outdated])] },
  };
}
