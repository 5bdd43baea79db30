import { Canvas } from '@react-pdf/renderer';
import { INK } from './ink';

const SIZE_POINTS = 20;
const VIEW_BOX_SIZE = 128;
const ROOF_PATH = 'M28 56 64 25l36 31';
const ANCHOR_PATH = 'M64 65v38M54 77h20M36 78c1 15 13 25 28 25s27-10 28-25';

/** The PDFKit methods used below. react-pdf types its painter as `any`. */
interface Painter {
  scale(factor: number): Painter;
  roundedRect(x: number, y: number, width: number, height: number, radius: number): Painter;
  circle(x: number, y: number, radius: number): Painter;
  path(svgPath: string): Painter;
  lineWidth(width: number): Painter;
  lineCap(style: 'round'): Painter;
  lineJoin(style: 'round'): Painter;
  fill(color: string): Painter;
  stroke(color: string): Painter;
}

function paintMark(painter: Painter) {
  painter.scale(SIZE_POINTS / VIEW_BOX_SIZE);
  painter.roundedRect(0, 0, VIEW_BOX_SIZE, VIEW_BOX_SIZE, 28).fill(INK.navy);
  painter.lineWidth(7).lineCap('round').lineJoin('round');
  painter.path(ROOF_PATH).stroke('white');
  painter.circle(64, 56, 8).path(ANCHOR_PATH).stroke(INK.gold);
  return null;
}

/** A Canvas, because react-pdf does not resolve the size or fills of an Svg inside a page's `layout`. */
export function BrandMark() {
  return <Canvas style={{ width: SIZE_POINTS, height: SIZE_POINTS }} paint={paintMark} />;
}
