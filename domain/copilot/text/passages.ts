import type { Span } from '../records';
import { findPartyAlias } from './partyAliases';
import { plainWords } from './plainWords';

/** A sentence, a heading or a line of a form. */
export interface Passage {
  span: Span;
  text: string;
  words: string;
  /** The heading that this passage is, or the label that it begins with. Otherwise empty. */
  title: string;
  /** The latest title at or before this passage. */
  under: string;
}

const NUMBERING = String.raw`(?:(?:section|article|clause|part|§) ?[\divx]{1,5}(?:\.\d+)*\b[.:)]?|\d{1,2}(?:\.\d{1,2})+\.?(?! ?(?:%|per|times|\d))|(?:\d{1,2}|[ivx]{1,5}|[a-z])[.)](?!\d|[a-z]\.)|[•●▪■◦*#\uF0B7-]+)`;
const NUMBERED = new RegExp(`^${NUMBERING}`, 'i');
const LEADING_MARKS = new RegExp(
  String.raw`^(?:(?:${NUMBERING}|\(\w{1,4}\)|\d{1,2} (?=[a-z]))[\s–—]*){1,3}`,
  'i',
);
const LABEL = /^([a-z][^:.\n]{1,48}?)\**(?::| [-–—] )/i;
const VERB =
  /\b(?:shall|will|must|may|agrees?|waives?|surrenders|gives?|accepts?|forfeits?|accrues?|owes?|renews|won['’]t|is|are|has|have|be|pays|can|cannot|does|if|not|follows|following|including)\b/i;
const RUNS_ON =
  /(?:[,(-]|\b(?:the|an?|of|to|and|or|for|in|on|by|with|without|any|all|no|such|that|this|at|as|from))$/i;
const ABBREVIATION =
  /(?:\b(?:mrs?|ms|dr|st|ave|rd|blvd|apt|ste|inc|ltd|co|corp|pvt|rs|sq|ft|sec|civ|stat|rev|gen|prop|cal|fla|approx|jan|feb|aug|sept?|oct|nov|dec)|[\s.(][a-z])$/i;
const LONGEST_PASSAGE = 1500;
const LONGEST_LINE = 120;

function isTitle(text: string, longest: number) {
  const title = text.replace(LEADING_MARKS, '');
  return title.length <= longest && !VERB.test(title) && !RUNS_ON.test(title);
}

// A line of wrapped prose is longer than an unnumbered heading, even in a narrow column.
const isTitleLine = (line: string) => isTitle(line, NUMBERED.test(line) ? 55 : 36);

function labelOf(text: string) {
  const label = LABEL.exec(text.replace(LEADING_MARKS, ''))?.[1];
  return label && isTitle(label, 48) ? label : '';
}

/** Neither capitals nor blank lines are trusted, since both depend on how the file was saved. */
function endsAtLineBreak(before: string, nextLine: string, isWholeLine: boolean) {
  if (!before.replace(LEADING_MARKS, '')) return false;
  if (RUNS_ON.test(before.slice(-9))) return false;
  if (NUMBERED.test(nextLine) || labelOf(nextLine)) return true;
  if (before.endsWith(':')) return false;
  return (isWholeLine && isTitleLine(before)) || (isTitleLine(nextLine) && !/[.;,:]/.test(nextLine));
}

function endsAtStop(before: string, after: string) {
  const tail = before.slice(-9, -1);
  if (!before.replace(LEADING_MARKS, '') || ABBREVIATION.test(tail)) return false;
  return !(/\bno$/i.test(tail) && /^\S*\d/.test(after));
}

function spansOf(text: string): Span[] {
  const spans: Span[] = [];
  let start = 0;
  for (const { index: end, 0: space } of text.matchAll(/\s+/g)) {
    const next = end + space.length;
    const afterStop = /[.!?]["”’')*]{0,2}$/.test(text.slice(Math.max(start, end - 3), end));
    const tooLong = end - start > LONGEST_PASSAGE;
    if (!afterStop && !tooLong && !space.includes('\n')) continue;

    const before = text.slice(start, end);
    const [nextLine = ''] = text.slice(next, next + LONGEST_LINE).split('\n');
    if (
      tooLong ||
      (afterStop && endsAtStop(before, nextLine)) ||
      (space.includes('\n') && endsAtLineBreak(before, nextLine, text[start - 1] !== ' '))
    ) {
      spans.push({ start, end });
      start = next;
    }
  }
  return start < text.length ? [...spans, { start, end: text.length }] : spans;
}

function titleOf(text: string) {
  const title = labelOf(text) || (isTitle(text, 55) ? text.replace(LEADING_MARKS, '') : '');
  return title && plainWords(title).replace(/[.:]+$/, '');
}

/** Rewrites the lease's own term for `role` to the standard term that the detectors match. */
function replacePartyAlias(passages: Passage[], role: 'landlord' | 'tenant'): Passage[] {
  const alias = findPartyAlias(passages.map(({ words }) => words).join(' '), role);
  if (!alias) return passages;
  const aliasPattern = new RegExp(`\\b(?:the )?${alias}\\b`, 'g');
  return passages.map((passage) => ({ ...passage, words: passage.words.replace(aliasPattern, role) }));
}

export function splitPassages(lease: string): Passage[] {
  let under = '';
  const passages = spansOf(lease).map((span) => {
    const text = lease.slice(span.start, span.end);
    const title = titleOf(text);
    under = title || under;
    return { span, text, words: plainWords(text), title, under };
  });
  return replacePartyAlias(replacePartyAlias(passages, 'landlord'), 'tenant');
}
