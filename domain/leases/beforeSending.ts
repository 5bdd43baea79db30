import { headingOf } from '../document/document';
import { parseDocument } from '../document/parseDocument';
import { brokenReferences } from '../document/references';
import type { ChecklistItem } from '../drafting/advice';
import { checklistOf, hasOfficialText } from '../drafting/checklist';
import { obstaclesOf } from '../drafting/findings';
import { STEP_TITLES } from '../drafting/question';
import { requiredSectionsOf } from '../drafting/requiredSections';
import { strayFigures } from '../drafting/strayFigures';
import { placeOf } from '../places/place';
import { standardLease, type Drafted } from './compose';
import type { Drafting } from './drafting';
import type { LeaseTerms } from './terms';

/** Something in the manager's own wording that they should look at again. */
export interface WordingFlag {
  id: string;
  kind: 'figure' | 'reference' | 'outdated' | 'removed';
  sectionId: string;
  message: string;
}

export interface Paperwork extends ChecklistItem {
  state: 'open' | 'pasted' | 'confirmed';
}

const MOST_CONFIRMATIONS = 200;

/** "Before you send". A flag's id holds what it is about, so confirming one figure does not excuse the next. */
export function beforeSending({ body, terms, drafting }: Drafted & { terms: LeaseTerms }) {
  const { answers, confirmed, outdated } = drafting;
  const [document, standard] = [parseDocument(body), standardLease(drafting)];
  const required = requiredSectionsOf(answers);

  const paperwork = checklistOf(answers).map((item): Paperwork => {
    if (hasOfficialText(document, item)) return { ...item, state: 'pasted' };
    return { ...item, state: confirmed.includes(item.id) ? 'confirmed' : 'open' };
  });
  const flag = (kind: WordingFlag['kind'], sectionId: string, message: string, about = ''): WordingFlag => ({
    id: `${kind}:${sectionId}${about}`,
    kind,
    sectionId,
    message,
  });
  const flags = [
    ...strayFigures(document, standard, terms, placeOf(answers.jurisdiction).locale).map(
      ({ sectionId, message }) => flag('figure', sectionId, message, message.replace(/^“.*?”/, '')),
    ),
    ...brokenReferences(document).map(({ section, reference }) =>
      flag(
        'reference',
        section.id,
        `“${headingOf(section)}” refers to ${reference}, which is not in the lease.`,
        reference,
      ),
    ),
    ...document.sections
      .filter(({ id }) => outdated.includes(id))
      .map((section) =>
        flag(
          'outdated',
          section.id,
          `“${headingOf(section)}” has your own wording, written for different answers.`,
        ),
      ),
    ...standard.sections
      .filter(({ id }) => required[id] && !document.sections.some((section) => section.id === id))
      .map(({ id, title }) => flag('removed', id, `“${title}” was removed. ${required[id]}`)),
  ].filter(({ id }) => !confirmed.includes(id));

  const unanswered = [...new Set(obstaclesOf(answers).map(({ step }) => step))];
  const open = [
    ...unanswered.map((step) => `“${STEP_TITLES[step]}” needs your answers.`),
    ...flags.map(({ message }) => message),
    ...paperwork.filter(({ state }) => state === 'open').map(({ title }) => `${title}.`),
  ];
  return { unanswered, flags, paperwork, open };
}

/** An outdated section is cleared rather than confirmed, so that the next change of answers flags it again. */
export function withConfirmation({ confirmed, outdated }: Drafting, itemId: string, isConfirmed: boolean) {
  if (itemId.startsWith('outdated:'))
    return { outdated: outdated.filter((id) => `outdated:${id}` !== itemId) };
  const others = confirmed.filter((id) => id !== itemId);
  return { confirmed: isConfirmed ? [...others, itemId].slice(-MOST_CONFIRMATIONS) : others };
}
