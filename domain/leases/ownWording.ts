import { EMPTY_DOCUMENT, type LeaseDocument, type Section } from '../document/document';
import { withSections } from '../document/editSections';
import { parseDocument } from '../document/parseDocument';
import { writeDocument } from '../document/writeDocument';
import type { Answers } from '../drafting/answers';
import type { Edits } from './drafting';
import { mergeWording } from './mergeWording';
import { variableFiller } from './variables';

/** What a manager wrote, apart from the lease they wrote it in. `body` holds only the edited sections. */
export interface OwnWording {
  body: string;
  edits: Edits;
}

/** A cross-reference is resolved by its title, so its number only gets in the way of comparing texts. */
const unnumbered = (text: string) => text.replace(/\bSection \d+ \(/g, 'Section 0 (');

export function ownWordingOf({ body, edits }: OwnWording, toVariables: (text: string) => string): OwnWording {
  const document = parseDocument(body);
  const sections = document.sections
    .filter(({ id }) => edits.changed.some((edit) => edit.id === id))
    // Taken out alone, a section names the target of each of its references.
    .flatMap((section) => withSections(document, [section]).sections)
    .map((section) => ({
      ...section,
      title: toVariables(section.title),
      text: toVariables(section.text),
      rows: [],
    }));
  return {
    body: writeDocument({ ...EMPTY_DOCUMENT, title: 'Edited wording', sections }),
    edits: {
      ...edits,
      changed: edits.changed.map((edit) => ({ ...edit, standard: toVariables(edit.standard) })),
    },
  };
}

function placed(sections: Section[], section: Section, afterId: string | null) {
  const indexOf = (wanted: string) => sections.findIndex(({ id }) => id === wanted);
  if (indexOf(section.id) >= 0) return sections.map((other) => (other.id === section.id ? section : other));
  const position = afterId === null ? 0 : indexOf(afterId) + 1 || Math.max(0, indexOf('notices'));
  return [...sections.slice(0, position), section, ...sections.slice(position)];
}

/** A freshly assembled lease with the manager's wording worked back in. */
export function withOwnWording(fresh: LeaseDocument, { body, edits }: OwnWording, answers: Answers) {
  const { fill, canFill } = variableFiller(answers);
  const merged = parseDocument(body).sections.flatMap((own) => {
    const edit = edits.changed.find(({ id }) => id === own.id);
    if (!edit) return [];
    const standard = fresh.sections.find(({ id }) => id === own.id);
    const { text, clashed } = mergeWording(
      unnumbered(fill(edit.standard)),
      unnumbered(fill(own.text)),
      unnumbered(standard?.text ?? ''),
    );
    const orphaned = !standard && edit.standard !== '';
    if (orphaned && !text) return [];
    return {
      section: { ...(standard ?? own), title: fill(own.title), text },
      edit: { ...edit, standard: standard?.text ?? '' },
      outdated: clashed || orphaned || !canFill(own.text),
    };
  });
  const sections = merged
    .reduce((all, { section, edit }) => placed(all, section, edit.afterId), fresh.sections)
    .filter(({ id }) => !edits.removed.includes(id));
  return {
    document: withSections(fresh, sections),
    edits: { changed: merged.map(({ edit }) => edit), removed: edits.removed },
    outdated: merged.filter(({ outdated }) => outdated).map(({ section }) => section.id),
  };
}
