import { paragraphsOf, plainSection, type LeaseDocument, type Section } from './document';
import { renumbered } from './references';

type Wording = Pick<Section, 'title' | 'text'>;

const tidied = ({ title, text }: Wording): Wording => ({
  title: paragraphsOf(title).join(' '),
  text: paragraphsOf(text).join('\n'),
});

/** The document with other sections: numbered in order, closing last, cross-references following. */
export function withSections(document: LeaseDocument, sections: readonly Section[]): LeaseDocument {
  const ordered = [
    ...sections.filter(({ closing }) => !closing),
    ...sections.filter(({ closing }) => closing),
  ];
  return { ...document, sections: renumbered(document.sections, ordered) };
}

export const changeSection = (document: LeaseDocument, id: string, wording: Wording) =>
  withSections(
    document,
    document.sections.map((section) => (section.id === id ? { ...section, ...tidied(wording) } : section)),
  );

export const removeSection = (document: LeaseDocument, id: string) =>
  withSections(
    document,
    document.sections.filter((section) => section.id !== id),
  );

/** Puts sections after the one named, or else ahead of the notices and general terms that end a lease. */
export function withSectionsInserted(document: LeaseDocument, inserted: Section[], afterId?: string) {
  const { sections } = document;
  const indexOf = (wanted?: string) => sections.findIndex(({ id }) => id === wanted);
  const position = indexOf(afterId) + 1 || (indexOf('notices') < 0 ? sections.length : indexOf('notices'));
  const number = sections.some((section) => section.number !== null) ? position + 1 : null;
  const added = inserted.map((section) => ({ ...section, ...tidied(section), number }));
  return withSections(document, [...sections.slice(0, position), ...added, ...sections.slice(position)]);
}

/** Adds a section with the id `added-N`. */
export function addSection(document: LeaseDocument, { title, text }: Wording, afterId?: string) {
  let serial = 1;
  while (document.sections.some(({ id }) => id === `added-${serial}`)) serial++;
  return withSectionsInserted(document, [plainSection(`added-${serial}`, title, text)], afterId);
}
