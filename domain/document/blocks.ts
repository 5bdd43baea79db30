import {
  headingOf,
  paragraphsOf,
  type Emphasis,
  type LeaseDocument,
  type Row,
  type Section,
  type SignatureBlock,
} from './document';

export type Block =
  | { kind: 'title' | 'subtitle'; text: string }
  | { kind: 'heading'; id: string; text: string; emphasis: Emphasis; closing: boolean }
  /** `marker` is a list item's "(a)" or "•", to hang in the margin; otherwise it is empty. */
  | { kind: 'paragraph'; marker: string; text: string; emphasis: Emphasis }
  | { kind: 'table'; rows: Row[] }
  | { kind: 'disclaimer'; text: string }
  | { kind: 'signatures'; signatures: SignatureBlock[] };

const paragraphs = (text: string, emphasis: Emphasis = 'plain') =>
  paragraphsOf(text).map((line): Block => {
    const [, marker = '', item = line] = /^(\(\w{1,3}\)|•) (.+)$/.exec(line) ?? [];
    return { kind: 'paragraph', marker, text: item, emphasis };
  });

const table = (rows: Row[]): Block[] => (rows.length ? [{ kind: 'table', rows }] : []);

const headed = (id: string, text: string, blocks: Block[]): Block[] =>
  blocks.length ? [{ kind: 'heading', id, text, emphasis: 'plain', closing: false }, ...blocks] : [];

function sectionBlocks(section: Section): Block[] {
  const { id, text, rows, emphasis, closing } = section;
  return [
    { kind: 'heading', id, text: headingOf(section), emphasis, closing },
    ...paragraphs(text, emphasis),
    ...table(rows),
  ];
}

/** The document in reading order. The screen, the PDF and plain text all draw this one list. */
export function blocksOf(document: LeaseDocument): Block[] {
  const { title, opening, keyTerms, sections, disclaimer, signatures } = document;
  const closing = sections.filter((section) => section.closing).flatMap(sectionBlocks);
  const signing: Block[] = signatures.length ? [{ kind: 'signatures', signatures }] : [];
  return [
    ...(title ? [{ kind: 'title', text: title } as const] : []),
    // A generated lease has Key terms, and its opening is one line that names the asset.
    ...(keyTerms.length && opening ? [{ kind: 'subtitle', text: opening } as const] : paragraphs(opening)),
    ...headed('key-terms', 'Key terms', table(keyTerms)),
    ...sections.filter((section) => !section.closing).flatMap(sectionBlocks),
    ...(disclaimer ? [{ kind: 'disclaimer', text: disclaimer } as const] : []),
    ...(closing.length ? [...closing, ...signing] : headed('signatures', 'Signatures', signing)),
  ];
}
