import { expect, test } from 'vitest';
import { assetColors, palettes } from './colors';

function luminance(hex: string) {
  const channel = (at: number) => {
    const share = parseInt(hex.slice(at, at + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5) + 0.05;
}

function tooFaint({ text, ground }: { text: string; ground: string }) {
  const ratio = luminance(text) / luminance(ground);
  return Math.max(ratio, 1 / ratio) < 4.5;
}

const pairsOf = (texts: string[], grounds: string[]) =>
  texts.flatMap((text) => grounds.map((ground) => ({ text, ground })));

test.each(Object.entries(palettes))(
  '%s text meets WCAG AA on every ground it is set on',
  (_, { colors, tones }) => {
    const toned = Object.values(tones);
    const pairs = [
      ...pairsOf(
        [colors.text, colors.secondary, colors.muted, colors.primary, ...toned.map(({ color }) => color)],
        [colors.background, colors.card, colors.input],
      ),
      ...pairsOf([colors.text, colors.secondary, colors.muted], [colors.surface]),
      ...toned.flatMap(({ color, tint }) => pairsOf([color, colors.text, colors.secondary], [tint])),
      ...pairsOf([colors.onNavy, colors.onNavyMuted, colors.gold], [colors.header, colors.sidebar]),
      ...pairsOf([colors.onPrimary], [colors.primary, tones.danger.color]),
      ...pairsOf([colors.onGold], [colors.gold]),
      ...pairsOf([colors.onNavy], Object.values(assetColors)),
    ];
    expect(pairs.filter(tooFaint)).toEqual([]);
  },
);
