import type { LeaseDocument, Section } from './document';

// The title, or words such as "of this Lease", tell a cross-reference from "Section 8 voucher" or a statute.
const TITLED = /\bSection (\d{1,3}) \(([^()\n]{3,120})\)/g;
const UNTITLED = /\b([Ss]ection) (\d{1,3})(?= (?:above|below|of this)\b)/g;

export const referenceTo = ({ number, title }: Pick<Section, 'number' | 'title'>) =>
  `Section ${number} (${title})`;

/** Numbers `after` in order, and points each reference that was written for `before` at the same section. */
export function renumbered(before: readonly Section[], after: readonly Section[]): Section[] {
  let count = 0;
  const sections = after.map((section) => ({ ...section, number: section.number === null ? null : ++count }));
  const successorOf = (old?: Section) => sections.find(({ id, number }) => id === old?.id && number !== null);

  const titled = (reference: string, number: string, title: string) => {
    const namesakes = before.filter((section) => section.title === title);
    const target =
      successorOf(namesakes.find((section) => section.number === Number(number)) ?? namesakes[0]) ??
      successorOf(sections.find((section) => section.title === title));
    return target ? referenceTo(target) : reference;
  };
  const untitled = (reference: string, word: string, number: string) => {
    const old = before.find((section) => section.number === Number(number));
    const target = successorOf(old);
    if (target) return `${word} ${target.number}`;
    // Naming the removed section keeps the bare number from passing for whichever section now has it.
    return old ? referenceTo(old) : reference;
  };
  const repointed = (text: string) => text.replace(TITLED, titled).replace(UNTITLED, untitled);

  return sections.map((section) => ({
    ...section,
    text: repointed(section.text),
    rows: section.rows.map((row) => ({ ...row, value: repointed(row.value) })),
  }));
}

/** Cross-references to a section that the document does not have, each with the section that makes it. */
export function brokenReferences({ sections }: LeaseDocument) {
  const numbered = sections.filter(({ number }) => number !== null);
  const sound = new Set(numbered.map(referenceTo));
  return numbered.flatMap((section) => {
    const words = [section.text, ...section.rows.map(({ value }) => value)].join('\n');
    return [...new Set(words.match(TITLED))]
      .filter((reference) => !sound.has(reference))
      .map((reference) => ({ section, reference }));
  });
}
