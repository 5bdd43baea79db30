import * as v from 'valibot';

const LONGEST_TERM = 15;
const MOST_TERMS = 300;

const wordsOf = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[\s,.;:·#/()@&"-]+/)
    .filter(Boolean);

const lettersOf = (words: string[]) => Array.from(words.join(' ')).slice(0, LONGEST_TERM);

/** Firestore has no text search, so a record lists every way a search for it can begin. */
export function searchTermsFor(...texts: (string | null)[]): string[] {
  const terms = texts.flatMap((text) =>
    wordsOf(text ?? '').flatMap((_, start, words) =>
      lettersOf(words.slice(start)).map((__, end, letters) =>
        letters
          .slice(0, end + 1)
          .join('')
          .trim(),
      ),
    ),
  );
  return [...new Set(terms)].slice(0, MOST_TERMS);
}

/** The term to look for in `searchTerms`; undefined, which filters nothing, when nothing was typed. */
export const searchTermOf = (typed: string) => lettersOf(wordsOf(typed)).join('').trim() || undefined;

export const searchTermsSchema = v.pipe(v.array(v.string()), v.maxLength(MOST_TERMS));
