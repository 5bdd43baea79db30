import { diffArrays } from 'diff';
import { paragraphsOf } from '../document/document';

const BREAK = '\n';

/** Sentences, with a break after each paragraph. */
const piecesOf = (text: string) =>
  paragraphsOf(text).flatMap((paragraph) => [...paragraph.split(/(?<=[.!?]) (?=[A-Z{“"(])/), BREAK]);

interface Fate {
  before: string[];
  becomes: string[];
  changed: boolean;
}

/** What a later text did to each piece of the base, and at its end. */
function fatesOf(base: string[], later: string[]): Fate[] {
  const fates: Fate[] = [];
  let inserted: string[] = [];
  diffArrays(base, later).forEach(({ value, added, removed }, index, changes) => {
    if (added) {
      if (!changes[index - 1]?.removed) inserted = value;
      return;
    }
    const next = changes[index + 1];
    const replacements = !removed ? value : next?.added ? next.value : [];
    value.forEach((_, at) => {
      const becomes = replacements.slice(at, at === value.length - 1 ? undefined : at + 1);
      fates.push({ before: inserted, becomes, changed: removed });
      inserted = [];
    });
  });
  return [...fates, { before: inserted, becomes: [], changed: false }];
}

/**
 * Brings a manager's changes to `standard` over to `fresh`, sentence by sentence, so that the sentences they
 * left alone still follow the answers. Where both changed the same sentence theirs stands, and `clashed` is set.
 */
export function mergeWording(standard: string, own: string, fresh: string) {
  const base = piecesOf(standard);
  const freshFates = fatesOf(base, piecesOf(fresh));
  const pairs = fatesOf(base, piecesOf(own)).map((mine, index) => ({
    mine,
    theirs: freshFates[index] ?? mine,
  }));
  const pieces = pairs.flatMap(({ mine, theirs }) => [
    ...theirs.before,
    ...mine.before,
    ...(mine.changed ? mine : theirs).becomes,
  ]);
  return {
    text: paragraphsOf(pieces.join(' ')).join(BREAK),
    clashed: pairs.some(
      ({ mine, theirs }) => mine.changed && theirs.changed && mine.becomes.join() !== theirs.becomes.join(),
    ),
  };
}
