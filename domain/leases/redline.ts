import { diffArrays } from 'diff';
import { headingOf, type LeaseDocument, type Row } from '../document/document';

export interface Run {
  text: string;
  change: 'added' | 'removed' | 'same';
}

export interface RedlinePart {
  id: string;
  heading: string;
  change: 'added' | 'removed' | 'changed';
  runs: Run[];
}

/** Past this many changes, a word-by-word comparison is slow to make and no help to read. */
const MOST_WORD_CHANGES = 600;

const linesOf = (rows: Row[]) => rows.map(({ label, value }) => `${label}: ${value}`);

function partsOf({ title, opening, keyTerms, sections, disclaimer, signatures }: LeaseDocument) {
  const part = (id: string, heading: string, lines: string[], name = heading) => ({
    id,
    heading,
    name,
    text: lines.filter(Boolean).join('\n'),
  });
  return [
    part(':opening', 'Opening', [title, opening]),
    part(':terms', 'Key terms', linesOf(keyTerms)),
    ...sections.map((section) =>
      part(section.id, headingOf(section), [section.text, ...linesOf(section.rows)], section.title),
    ),
    part(':notice', 'Notice', [disclaimer]),
    part(
      ':signatures',
      'Signatures',
      signatures.map(({ label, name, capacity }) => `${label}: ${name} ${capacity}`.trim()),
    ),
  ];
}

function runsBetween(before: string, after: string): Run[] {
  const wordsOf = (text: string) => text.match(/\n|[^\S\n]*\S+/g) ?? [];
  const changes = diffArrays(wordsOf(before), wordsOf(after), { maxEditLength: MOST_WORD_CHANGES });
  const runs: Run[] = changes?.map(({ value, added, removed }) => ({
    text: value.join(''),
    change: added ? 'added' : removed ? 'removed' : 'same',
  })) ?? [
    { text: before, change: 'removed' },
    { text: after, change: 'added' },
  ];
  return runs.filter(({ text }) => text);
}

function omitSharedKeyTerms(document: LeaseDocument, other: LeaseDocument): LeaseDocument {
  const isShared = (row: Row) =>
    other.keyTerms.some(({ label, value }) => label === row.label && value === row.value);
  return { ...document, keyTerms: document.keyTerms.filter((row) => !isShared(row)) };
}

/** The parts that differ between two versions, in reading order. Whole words change, so a figure is never split. */
export function buildRedline(from: LeaseDocument, to: LeaseDocument): RedlinePart[] {
  const before = partsOf(omitSharedKeyTerms(from, to));
  const after = partsOf(omitSharedKeyTerms(to, from));
  const all = [...after];
  before.forEach((part, index) => {
    const findIndex = (id?: string) => all.findIndex((other) => other.id === id);
    if (findIndex(part.id) < 0) all.splice(findIndex(before[index - 1]?.id) + 1, 0, part);
  });

  return all.flatMap(({ id, heading }): RedlinePart[] => {
    const [old, current] = [before, after].map((parts) => parts.find((part) => part.id === id));
    const retitled = old && current && old.name !== current.name;
    const textOf = (part: typeof old) => (retitled ? `${part?.name}\n` : '') + (part?.text ?? '');
    if (old && current && textOf(old) === textOf(current)) return [];
    const change = !old ? 'added' : !current ? 'removed' : 'changed';
    return [{ id, heading, change, runs: runsBetween(textOf(old), textOf(current)) }];
  });
}
