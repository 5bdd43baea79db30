import { profileOf } from '../assets/profiles';
import { present } from '../clauses/clause';
import { plainSection, type LeaseDocument } from '../document/document';
import { removeSection, withSectionsInserted } from '../document/editSections';
import type { ChecklistItem } from './advice';
import type { Answers } from './answers';

const ORDER: ChecklistItem['kind'][] = ['wording', 'form', 'task'];

/** "Before you send": what this lease needs that no library can write. */
export const checklistOf = (answers: Answers): ChecklistItem[] =>
  present(profileOf(answers).checklist?.(answers)).sort(
    (a, b) => ORDER.indexOf(a.kind) - ORDER.indexOf(b.kind),
  );

export const officialSectionId = (item: ChecklistItem) => `official-${item.id}`;

export const hasOfficialText = ({ sections }: LeaseDocument, item: ChecklistItem) =>
  sections.some(({ id }) => id === officialSectionId(item));

/** Puts pasted wording into the lease as a section of its own. Empty text takes it out again. */
export function withOfficialText(document: LeaseDocument, item: ChecklistItem, text: string): LeaseDocument {
  const id = officialSectionId(item);
  const without = hasOfficialText(document, item) ? removeSection(document, id) : document;
  const section = { ...plainSection(id, item.title, text), emphasis: item.emphasis };
  return text.trim() ? withSectionsInserted(without, [section]) : without;
}
