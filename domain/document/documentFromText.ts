import { EMPTY_DOCUMENT, paragraphsOf, plainSection, type LeaseDocument } from './document';

const LONGEST_HEADING = 70;
const NUMBERED = /^(?:(?:article|section|clause) [\dIVX]+\b|\d{1,2}[.)]? \D|[IVX]+\. )/i;

const isInCapitals = (line: string) => /^[^a-z_$]+$/.test(line) && /[A-Z]{4}/.test(line);
const isSentence = (line: string) => /[.,;]$/.test(line) && line.split(' ').length > 4;
const isHeading = (line: string) =>
  line.length <= LONGEST_HEADING && !isSentence(line) && (NUMBERED.test(line) || isInCapitals(line));

/** A lease written elsewhere, divided at its headings. Every word stays, in order, and none is markup. */
export function documentFromText(text: string): LeaseDocument {
  const lines = paragraphsOf(text);
  const [first = ''] = lines;
  const title = isHeading(first) && !NUMBERED.test(first) ? first : '';
  const rest = lines.slice(title ? 1 : 0);
  const starts = rest.flatMap((line, index) => (isHeading(line) ? [index] : []));
  return {
    ...EMPTY_DOCUMENT,
    title,
    opening: rest.slice(0, starts[0]).join('\n'),
    sections: starts.map((start, index) => {
      const [heading = '', ...paragraphs] = rest.slice(start, starts[index + 1]);
      return plainSection(`part-${index + 1}`, heading, paragraphs.join('\n'));
    }),
  };
}
