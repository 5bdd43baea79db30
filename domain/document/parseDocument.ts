import { EMPHASES, EMPTY_DOCUMENT, SIGNING_ROLES, type LeaseDocument, type Section } from './document';
import { documentFromText } from './documentFromText';
import { writeDocument } from './writeDocument';

const HEADING = /^(.*) \{#([a-z0-9-]{1,60})((?: \.[a-z]+){0,3})\}$/;

const cellsOf = (line: string) => line.split(' | ').map((cell) => cell.replace(/\\(.)/g, '$1'));
const withParagraph = (text: string, line: string) => (text ? `${text}\n` : '') + line.replace(/^\\/, '');

function sectionFrom(line: string): Section {
  const [, heading = '', id = '', marks = ''] = HEADING.exec(line) ?? [];
  const [, number, title = heading] =
    (!marks.includes('.unnumbered') && /^(\d+)\. (.*)$/.exec(heading)) || [];
  return {
    id,
    number: number ? Number(number) : null,
    title,
    text: '',
    rows: [],
    emphasis: EMPHASES.find((emphasis) => marks.includes(`.${emphasis}`)) ?? 'plain',
    closing: marks.includes('.closing'),
  };
}

function readMarkedLines(body: string): LeaseDocument {
  const document: LeaseDocument = { ...EMPTY_DOCUMENT, keyTerms: [], sections: [], signatures: [] };
  for (const line of body.split('\n').filter(Boolean)) {
    const [, mark, rest = ''] = /^(##?|[|>@]) (.*)$/.exec(line) ?? [];
    const section = document.sections.at(-1);
    if (mark === '#') document.title = rest;
    else if (mark === '##') document.sections.push(sectionFrom(rest));
    else if (mark === '>') document.disclaimer = rest;
    else if (mark === '|') {
      const [label = '', value = ''] = cellsOf(rest);
      (section?.rows ?? document.keyTerms).push({ label, value });
    } else if (mark === '@') {
      const [written, label = '', name = '', capacity = ''] = cellsOf(rest);
      const role = SIGNING_ROLES.find((known) => known === written);
      if (role) document.signatures.push({ role, label, name, capacity });
    } else if (section) section.text = withParagraph(section.text, line);
    else document.opening = withParagraph(document.opening, line);
  }
  return document;
}

/**
 * Reads any body. Its marks count only if writing them back gives the very same string, so nothing that is
 * hashed can be left off the page; any other text is shown as it was typed.
 */
export function parseDocument(body: string): LeaseDocument {
  const document = readMarkedLines(body);
  return writeDocument(document) === body ? document : documentFromText(body);
}
