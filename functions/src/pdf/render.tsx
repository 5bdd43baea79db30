import { Document, Font, renderToBuffer } from '@react-pdf/renderer';
import type { ReactNode } from 'react';
import { fallbacksFor, printable } from './coverage';
import { FALLBACKS, SANS, SCRIPT, SERIF, type Typeface } from './fontFiles';

export type Fonts = Record<'sans' | 'serif' | 'script', string[]>;

const LONGEST_UNBROKEN_WORD = 24;

for (const { family, regular, bold } of [SANS, SERIF, SCRIPT, ...FALLBACKS]) {
  Font.register({ family, fonts: [{ src: regular }, ...(bold ? [{ src: bold, fontWeight: 700 }] : [])] });
}

/** The text up to a nearby hyphen, "@" or "/"; without one, the next 12 characters. */
const WORD_SEGMENT = /.{1,19}?[-@/]|.{1,12}\p{M}*/gu;

// An inserted hyphen would alter a name, address or hash, so only long words break, with `hyphen: null`.
Font.registerHyphenationCallback((word) =>
  word.length > LONGEST_UNBROKEN_WORD
    ? Array.from(word.matchAll(WORD_SEGMENT), ([string]) => ({ string, hyphen: null }))
    : [word],
);

/** Lays out plain data as a PDF, with every text in it made printable and only the fonts that it needs. */
export function render<Content extends { title: string }>(
  content: Content,
  pages: (content: Content, fonts: Fonts) => ReactNode,
): Promise<Buffer> {
  const json = JSON.stringify(content, (_, value: unknown) =>
    typeof value === 'string' ? printable(value) : value,
  );
  const fallbacks = fallbacksFor(json);
  const stack = (face: Typeface) => [face, ...fallbacks].map(({ family }) => family);
  return renderToBuffer(
    <Document title={content.title} creator="Leasemoor" producer="Leasemoor" language="en">
      {pages(JSON.parse(json) as Content, { sans: stack(SANS), serif: stack(SERIF), script: stack(SCRIPT) })}
    </Document>,
  );
}
