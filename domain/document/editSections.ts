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

/** Adds a section, with the id `added-N`, after the one named or else last. */
export function addSection(document: LeaseDocument, wording: Wording, afterId?: string): LeaseDocument {
  const { sections } = document;
  let serial = 1;
  while (sections.some(({ id }) => id === `added-${serial}`)) serial++;

  const { title, text } = tidied(wording);
  const position = sections.findIndex(({ id }) => id === afterId) + 1 || sections.length;
  const number = sections.some((section) => section.number !== null) ? position + 1 : null;
  const added = { ...plainSection(`added-${serial}`, title, text), number };
  return withSections(document, [...sections.slice(0, position), added, ...sections.slice(position)]);
}
