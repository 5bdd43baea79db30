import { Circle, Path, Rect, Svg } from '@react-pdf/renderer';
import { INK } from './ink';

const PEN = { fill: 'none', strokeWidth: 7, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export function BrandMark() {
  return (
    <Svg width={20} height={20} viewBox="-16 -16 128 128">
      <Rect x={-16} y={-16} width={128} height={128} rx={28} ry={28} fill={INK.navy} />
      <Path {...PEN} d="M12 40 48 9l36 31" stroke="white" />
      <Circle {...PEN} cx={48} cy={40} r={8} stroke={INK.gold} />
      <Path {...PEN} d="M48 49v38M38 61h20M20 62c1 15 13 25 28 25s27-10 28-25" stroke={INK.gold} />
    </Svg>
  );
}
