import type { LeaseDocument } from '../document/document';
import { addSection, changeSection, removeSection, withSections } from '../document/editSections';
import { parseDocument } from '../document/parseDocument';
import { AppError } from '../errors/AppError';
import { standardLease, type Composed, type Drafted } from './compose';
import type { Drafting, Edits } from './drafting';
import type { SectionEdit } from './sectionEdit';

const VERBS = { change: 'Edited', add: 'Added', remove: 'Removed', restore: 'Restored' };

const findIn = ({ sections }: LeaseDocument, sectionId: string) =>
  sections.find(({ id }) => id === sectionId);

function restored(document: LeaseDocument, drafting: Drafting, sectionId: string) {
  const standard = standardLease(drafting);
  const section = findIn(standard, sectionId);
  if (!section) throw new AppError('not_found');
  if (findIn(document, sectionId)) return changeSection(document, sectionId, section);
  const earlier = standard.sections.slice(0, standard.sections.indexOf(section)).map(({ id }) => id);
  const position = document.sections.findLastIndex(({ id }) => earlier.includes(id)) + 1;
  return withSections(document, [
    ...document.sections.slice(0, position),
    section,
    ...document.sections.slice(position),
  ]);
}

function editDocument(document: LeaseDocument, drafting: Drafting, edit: SectionEdit) {
  switch (edit.kind) {
    case 'add':
      return addSection(document, edit, edit.afterId ?? undefined);
    case 'change':
      return changeSection(document, edit.sectionId, edit);
    case 'remove':
      return removeSection(document, edit.sectionId);
    case 'restore':
      return restored(document, drafting, edit.sectionId);
  }
}

/** The next version after one edit, with a note of which sections are now the manager's own. */
export function applyEdit({ body, drafting }: Drafted, edit: SectionEdit): Composed {
  const before = parseDocument(body);
  const document = editDocument(before, drafting, edit);
  const target =
    edit.kind === 'add'
      ? document.sections.find(({ id }) => !findIn(before, id))
      : (findIn(document, edit.sectionId) ?? findIn(before, edit.sectionId));
  if (!target) throw new AppError('not_found');

  const standards = new Map(drafting.edits.changed.map(({ id, standard }) => [id, standard]));
  // Pasted official wording carries over as it stands, so it is never merged.
  const isOwn = 'text' in edit && !target.id.startsWith('official-');
  if (!isOwn) standards.delete(target.id);
  else if (!standards.has(target.id)) standards.set(target.id, findIn(before, target.id)?.text ?? '');

  const others = (ids: string[]) => ids.filter((id) => id !== target.id);
  const staysOut = edit.kind === 'remove' && !/^(added|official)-/.test(target.id);
  const edits: Edits = {
    changed: document.sections.flatMap(({ id }, index, all) => {
      const standard = standards.get(id);
      return standard === undefined ? [] : [{ id, afterId: all[index - 1]?.id ?? null, standard }];
    }),
    removed: [...others(drafting.edits.removed), ...(staysOut ? [target.id] : [])],
  };
  const summary = `${VERBS[edit.kind]} “${target.title}”`;
  return { summary, document, drafting: { ...drafting, edits, outdated: others(drafting.outdated) } };
}
