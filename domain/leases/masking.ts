export interface PrivateFacts {
  /** Masked whole and word by word, since a term may say only "Maria" or "Mr. Okafor". */
  names: { name: string; role: string }[];
  /** Masked wherever they appear: addresses and identifiers. */
  phrases: string[];
}

const TOKEN = /\[\[[A-Z]+_[A-Z]+\]\]/g;
const CONTACT = /[^\s@(<]{1,64}@[^\s@]{1,255}\w|(?:https?:\/\/|www\.)\S*\w|\+?\(?\d[\d ().-]{7,}\d/g;
const FIGURE = /\p{Sc}?[\p{L}#]{0,20}\d(?:[\p{L}\d]|[.,:/-](?=\d))*%?/gu;
const WORD = /[\p{L}\p{M}]+/gu;
const UNSPACED_SCRIPT = /[\u0E00-\u0EFF\u3040-\u9FFF\uAC00-\uD7AF]/;
const NOT_PERSONAL = new Set('the and of co inc llc llp lp ltd corp company property properties'.split(' '));

const folded = (word: string) => word.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

const lettersFor = (index: number): string =>
  (index < 26 ? '' : lettersFor(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** Finds a phrase in any letter case and spacing, but not inside a longer word. */
export function phrasePattern(phrase: string, flags = 'giu') {
  const literal = phrase
    .trim()
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(/\s+/g, '\\s+');
  const bounded = `(?<![\\p{L}\\d])${literal}(?![\\p{L}\\d]|[.,]\\d)`;
  return new RegExp(UNSPACED_SCRIPT.test(phrase) ? literal : bounded, flags);
}

export const tokensIn = (text: string): string[] => text.match(TOKEN) ?? [];
export const withoutTokens = (text: string) => text.replace(TOKEN, '');

/** Swaps names, contact details and figures for tokens such as `[[TENANT_A]]`, and back. */
export function createMask({ names, phrases }: PrivateFacts) {
  const originals = new Map<string, string>();
  const roles = new Map(
    names.flatMap(({ name, role }) =>
      (name.match(WORD) ?? [])
        .map(folded)
        .filter((word) => word.length > 1 && !NOT_PERSONAL.has(word))
        .map((word) => [word, role] as const),
    ),
  );
  const wholes = [...names, ...phrases.map((name) => ({ name, role: 'detail' }))]
    .filter(({ name }) => name.trim().length > 1)
    .sort((a, b) => b.name.length - a.name.length);

  const tokenFor = (kind: string) => (original: string) => {
    const known = [...originals].find(([, text]) => text === original)?.[0];
    const token = known ?? `[[${kind.toUpperCase()}_${lettersFor(originals.size)}]]`;
    originals.set(token, original);
    return token;
  };
  const tokenIfName = (word: string) => {
    const role = roles.get(folded(word));
    return role ? tokenFor(role)(word) : word;
  };
  const passes: [RegExp, (found: string) => string][] = [
    [CONTACT, tokenFor('detail')],
    ...wholes.map(({ name, role }): (typeof passes)[number] => [phrasePattern(name), tokenFor(role)]),
    [FIGURE, tokenFor('figure')],
    [WORD, tokenIfName],
  ];

  return {
    hide: (text: string) =>
      passes.reduce(
        (masked, [pattern, replace]) =>
          masked
            .split(new RegExp(`(${TOKEN.source})`))
            .map((piece) => (originals.has(piece) ? piece : piece.replace(pattern, replace)))
            .join(''),
        text.replace(TOKEN, tokenFor('detail')),
      ),
    reveal: (text: string) => text.replace(TOKEN, (token) => originals.get(token) ?? token),
  };
}
