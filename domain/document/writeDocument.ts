import { headingOf, paragraphsOf, type LeaseDocument, type Row, type Section } from './document';

const inline = (text: string) => paragraphsOf(text).join(' ');
const cells = (...texts: string[]) => texts.map((text) => inline(text).replace(/[\\|]/g, '\\$&')).join(' | ');
const table = (rows: Row[]) => rows.map(({ label, value }) => `| ${cells(label, value)}`).join('\n');

/** Only a line's first character gives it a meaning, so escaping that one keeps any text as text. */
const prose = (text: string) => paragraphsOf(text).map((line) => line.replace(/^[#|>@\\]/, '\\$&'));

function heading(section: Section) {
  const marks = [
    `#${section.id}`,
    section.number === null && '.unnumbered',
    section.emphasis !== 'plain' && `.${section.emphasis}`,
    section.closing && '.closing',
  ];
  return `## ${headingOf({ ...section, title: inline(section.title) })} {${marks.filter(Boolean).join(' ')}}`;
}

const written = (section: Section) => [heading(section), ...prose(section.text), table(section.rows)];

/** The body: the one string that is stored, hashed and signed, in the order in which it is read. */
export function writeDocument(document: LeaseDocument): string {
  const { title, opening, keyTerms, sections, disclaimer, signatures } = document;
  return [
    `# ${inline(title)}`,
    ...prose(opening),
    table(keyTerms),
    ...sections.filter(({ closing }) => !closing).flatMap(written),
    inline(disclaimer) && `> ${inline(disclaimer)}`,
    ...sections.filter(({ closing }) => closing).flatMap(written),
    ...signatures.map(({ role, label, name, capacity }) => `@ ${cells(role, label, name, capacity)}`),
  ]
    .filter(Boolean)
    .join('\n\n');
}
