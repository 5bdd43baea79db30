import * as v from 'valibot';
import { lineUpTo } from '../values/text';

/** A drawing is stored in this box whatever the size of the screen that it was made on. */
export const DRAWING = { width: 600, height: 260, maxCharacters: 24_000 };

export interface Point {
  x: number;
  y: number;
}

const SHORTEST_STROKE = 30;
const BLANK_LETTERS = /[\u115F\u1160\u3164\uFFA0]/g;
const NOT_DRAWN = 'Draw your signature in the box.';

const within = (value: number, limit: number) => Math.round(Math.min(Math.max(value, 0), limit));

/** One step of an SVG path: `M` puts the pen down and `L` moves it. */
export const penStep = (command: 'M' | 'L', { x, y }: Point) =>
  `${command}${within(x, DRAWING.width)} ${within(y, DRAWING.height)}`;

function boundsOf(path: string) {
  const numbers = (path.match(/\d+/g) ?? []).map(Number);
  const xs = numbers.filter((_, index) => index % 2 === 0);
  const ys = numbers.filter((_, index) => index % 2 === 1);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** How to show a drawing within a box: cropped to its ink, with the same pen width at any scale. */
export function fittedDrawing(path: string, box: { width: number; height: number }) {
  const margin = 8;
  const ink = boundsOf(path);
  const [width, height] = [ink.width + 2 * margin, ink.height + 2 * margin];
  const scale = Math.min(box.width / width, box.height / height);
  return {
    frame: {
      viewBox: `${ink.x - margin} ${ink.y - margin} ${width} ${height}`,
      width: width * scale,
      height: height * scale,
    },
    pen: { d: path, fill: 'none', strokeWidth: 1.3 / scale, strokeLinecap: 'round', strokeLinejoin: 'round' },
  } as const;
}

const hasInk = (path: string) =>
  path
    .split('M')
    .slice(1)
    .map(boundsOf)
    .some(({ width, height }) => Math.hypot(width, height) >= SHORTEST_STROKE);

export const markSchema = v.variant('kind', [
  v.object({
    kind: v.literal('typed'),
    name: v.pipe(
      lineUpTo(120),
      v.check((name) => /\p{L}/u.test(name.replace(BLANK_LETTERS, '')), 'Type your name to sign.'),
    ),
  }),
  v.object({
    kind: v.literal('drawn'),
    path: v.config(
      v.pipe(
        v.string(),
        v.maxLength(DRAWING.maxCharacters, 'That drawing is too detailed. Clear it and sign again.'),
        v.regex(/^M\d{1,3} \d{1,3}(?:[ML]\d{1,3} \d{1,3})*$/, NOT_DRAWN),
        v.check(hasInk, NOT_DRAWN),
      ),
      { abortPipeEarly: true },
    ),
  }),
]);
/** What a signer puts on the line. */
export type Mark = v.InferOutput<typeof markSchema>;
