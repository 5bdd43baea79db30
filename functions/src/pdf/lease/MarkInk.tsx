import { Path, Svg, Text } from '@react-pdf/renderer';
import { fittedDrawing, type Mark } from '@/domain/signing/mark';
import { INK } from '../ink';
import type { Fonts } from '../render';

const LONG_NAME = 22;

export function MarkInk({ mark, fonts }: { mark: Mark; fonts: Fonts }) {
  if (mark.kind === 'typed') {
    const fontSize = mark.name.length > LONG_NAME ? 13 : 21;
    return <Text style={{ fontFamily: fonts.script, fontSize, color: INK.navy }}>{mark.name}</Text>;
  }
  const { frame, pen } = fittedDrawing(mark.path, { width: 170, height: 44 });
  return (
    <Svg {...frame}>
      <Path {...pen} stroke={INK.navy} />
    </Svg>
  );
}
