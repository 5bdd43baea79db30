import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { markSchema, penStep } from './mark';

describe('a signature', () => {
  it.each(['', '   ', '\u200B', '\u3164', '...', '\u00A0\t'])('typed as %j is blank', (name) => {
    expect(v.is(markSchema, { kind: 'typed', name })).toBe(false);
  });

  it.each(['李明', 'Zoë Łęcka', 'سارة', 'X'])('typed as %s counts', (name) => {
    expect(v.is(markSchema, { kind: 'typed', name })).toBe(true);
  });

  it.each([
    '',
    'M10 10',
    'M10 10L11 11',
    'M10 10M500 200',
    'M0 0L90 90"/><script>',
    `M0 0${'L90 90'.repeat(5000)}`,
  ])('drawing %# is refused', (path) => expect(v.is(markSchema, { kind: 'drawn', path })).toBe(false));

  it('drawn past the edge of the pad stays inside it', () => {
    const path = penStep('M', { x: -12.4, y: 20.6 }) + penStep('L', { x: 9000, y: 9000 });
    expect(v.parse(markSchema, { kind: 'drawn', path })).toEqual({ kind: 'drawn', path: 'M0 21L600 260' });
  });
});
