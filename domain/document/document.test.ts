import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { blocksOf } from './blocks';
import {
  EMPHASES,
  EMPTY_DOCUMENT,
  paragraphsOf,
  plainSection,
  SIGNING_ROLES,
  type LeaseDocument,
} from './document';
import { addSection, changeSection, removeSection } from './editSections';
import { parseDocument } from './parseDocument';
import { readableText } from './readableText';
import { brokenReferences } from './references';
import { writeDocument } from './writeDocument';

const MARKS = [
  '# ',
  '## 9. ',
  '| ',
  ' | ',
  '> ',
  '@ lessor',
  '\\',
  ' {#rent .bold}',
  '\n',
  '\r\n',
  '\u2028',
  'rent',
  '李明',
  '1. ',
  ' ',
];
const typed = fc.string({ unit: fc.constantFrom(...MARKS) });
const line = typed.map((text) => paragraphsOf(text).join(' '));
const prose = typed.map((text) => paragraphsOf(text).join('\n'));
const rows = fc.array(fc.record({ label: line, value: line }), { maxLength: 3 });

const numbered = (number: number, id: string, title: string, text: string) => ({
  ...plainSection(id, title, text),
  number,
});

const lease: LeaseDocument = {
  ...EMPTY_DOCUMENT,
  title: 'Lease',
  sections: [
    numbered(1, 'pets', 'Pets', 'No pets.'),
    numbered(
      2,
      'rent',
      'Rent',
      'See Section 3 (Late fees) and section 3 below. A Section 3 voucher is accepted.',
    ),
    numbered(3, 'late-fees', 'Late fees', 'None.'),
    numbered(4, 'notices', 'Notices', 'In writing.'),
    { ...numbered(5, 'truth', 'Truth in leasing', 'Last words.'), emphasis: 'large', closing: true },
  ],
  disclaimer: 'Not legal advice.',
  signatures: [{ role: 'tenant', label: 'Tenant', name: 'Zoë Łęcka', capacity: '' }],
};
const rentText = (document: LeaseDocument) => document.sections.find(({ id }) => id === 'rent')?.text;

describe('the body', () => {
  it('reads back as it was written, whatever marks people type into it', () => {
    const section = fc.record({
      id: fc.constantFrom('rent', 'added-1'),
      number: fc.option(fc.integer({ min: 1, max: 99 })),
      title: line,
      text: prose,
      rows,
      emphasis: fc.constantFrom(...EMPHASES),
      closing: fc.constant(false),
    });
    const signature = fc.record({
      role: fc.constantFrom(...SIGNING_ROLES),
      label: line,
      name: line,
      capacity: line,
    });
    const documents = fc.record({
      title: line,
      opening: prose,
      keyTerms: rows,
      sections: fc.array(section, { maxLength: 4 }),
      disclaimer: line,
      signatures: fc.array(signature, { maxLength: 2 }),
    });
    fc.assert(
      fc.property(
        documents,
        (document) => void expect(parseDocument(writeDocument(document))).toEqual(document),
      ),
    );
  });

  it('shows every word of a pasted lease, in order, and none as markup', () => {
    const words = (text: string) => text.split(/\s+/).filter(Boolean);
    fc.assert(
      fc.property(typed, (rest) => {
        const pasted = `RENTAL AGREEMENT\n${rest}`;
        expect(words(readableText(parseDocument(pasted)))).toEqual(words(pasted));
      }),
    );
  });

  it('divides a pasted lease at its headings and leaves their numbers alone', () => {
    const pasted = parseDocument(
      'LEASE\r\nBetween A and B.\r\n\r\n4. Rent\r\n$900 a month.\r\nPETS\r\nNone.',
    );
    expect(pasted).toMatchObject({ title: 'LEASE', opening: 'Between A and B.' });
    const edited = parseDocument(writeDocument(addSection(pasted, { title: 'Keys', text: 'Two.' })));
    expect(edited.sections.map(({ number, title }) => [number, title])).toEqual([
      [null, '4. Rent'],
      [null, 'PETS'],
      [null, 'Keys'],
    ]);
  });
});

describe('editing', () => {
  it('repoints cross-references, and nothing that only looks like one', () => {
    expect(rentText(removeSection(lease, 'pets'))).toBe(
      'See Section 2 (Late fees) and section 2 below. A Section 3 voucher is accepted.',
    );
    expect(rentText(changeSection(lease, 'late-fees', { title: 'Lateness', text: 'None.' }))).toContain(
      'Section 3 (Lateness)',
    );
  });

  it('reports a reference to a removed section instead of letting it point at the next one', () => {
    const edited = removeSection(lease, 'late-fees');
    expect(brokenReferences(edited)).toMatchObject([
      { section: { id: 'rent' }, reference: 'Section 3 (Late fees)' },
    ]);
    expect(rentText(edited)).not.toContain('section 3 below');
  });

  it('keeps the closing section directly above the signatures', () => {
    const edited = parseDocument(writeDocument(addSection(lease, { title: 'Keys', text: 'Two.' }, 'truth')));
    expect(blocksOf(edited).slice(-4)).toMatchObject([
      { kind: 'disclaimer' },
      { kind: 'heading', text: '6. Truth in leasing' },
      { kind: 'paragraph', emphasis: 'large' },
      { kind: 'signatures' },
    ]);
  });
});
