import { Document, Font, renderToBuffer } from '@react-pdf/renderer';
import type { ReactNode } from 'react';
import { fallbacksFor, printable } from './coverage';
import { FALLBACKS, SANS, SCRIPT, SERIF, type Typeface } from './fontFiles';

export type Fonts = Record<'sans' | 'serif' | 'script', string[]>;

const LONGEST_UNBROKEN_WORD = 24;

for (const { family, regular, bold } of [SANS, SERIF, SCRIPT, ...FALLBACKS]) {
  Font.register({ family, fonts: [{ src: regular }, ...(bold ? [{ src: bold, fontWeight: 700 }] : [])] });
}

// A hyphen added to a name, an address or a hash would change it, so only overlong words break, and bare.
Font.registerHyphenationCallback((word) =>
  word.length > LONGEST_UNBROKEN_WORD
    ? Array.from(word.matchAll(/.{1,12}\p{M}*/gu), ([string]) => ({ string, hyphen: null }))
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
