import { openSync, type Font } from 'fontkit';
import { memoize } from '@/domain/values/memoize';
import { FALLBACKS, SANS, SCRIPT, SERIF, type Typeface } from './fontFiles';

const BEYOND_ASCII = /[^\n -~]/gu;
const INVISIBLE = /[\p{Cf}\p{Variation_Selector}]/gu;
const CONTROLS = /(?!\n)[\p{Cc}\p{Zl}\p{Zp}]/gu;
const RIGHT_TO_LEFT_RUN = /[\p{sc=Arabic}\p{sc=Hebrew}](?:[\p{M} ]*[\p{sc=Arabic}\p{sc=Hebrew}])*\p{M}*/gu;
const LEFT_TO_RIGHT_MARK = '\u200E';

const fontAt = memoize((path: string) => openSync(path) as Font);
const draws = (character: string) => (face: Typeface) =>
  fontAt(face.regular).hasGlyphForCodePoint(character.codePointAt(0) ?? 0);

const visible = (text: string) => text.normalize('NFC').replace(INVISIBLE, '').replace(CONTROLS, ' ');

const needingFallback = (text: string) =>
  [...new Set(visible(text).match(BEYOND_ASCII))].filter(
    (character) => ![SANS, SERIF, SCRIPT].every(draws(character)),
  );

export function fallbacksFor(text: string): Typeface[] {
  const needed = needingFallback(text).map((character) => FALLBACKS.find(draws(character)));
  return FALLBACKS.filter((face) => needed.includes(face));
}

/** The characters that no font has. The layout engine would print them as garbage, without an error. */
export const unprintableIn = (text: string) =>
  needingFallback(text).filter((character) => !FALLBACKS.some(draws(character)));

/** Text as it can be printed. The mark after a right-to-left name keeps the figures that follow it in place. */
export const printable = (text: string) =>
  unprintableIn(text)
    .reduce((result, character) => result.replaceAll(character, '\uFFFD'), visible(text))
    .replace(RIGHT_TO_LEFT_RUN, `$&${LEFT_TO_RIGHT_MARK}`);
