import { Canvas } from '@react-pdf/renderer';
import { openSync, type Font } from 'fontkit';
import { memoize } from '@/domain/values/memoize';
import { sumOf } from '@/domain/values/money';
import { SANS } from './fontFiles';
import { INK } from './ink';
import type { PdfColumn } from './sheet';

/** Row metrics in points, shared with the flexbox rows in Table.tsx. */
export const ROW = { fontSize: 8.5, gap: 8, paddingHorizontal: 8, paddingVertical: 5, borderWidth: 0.5 };

/** The PDFKit methods used below. react-pdf types its painter as `any`. */
interface Painter {
  font(font: Font): Painter;
  fontSize(size: number): Painter;
  fillColor(color: string): Painter;
  text(text: string, x: number, y: number, options: { lineBreak: false }): Painter;
  rect(x: number, y: number, width: number, height: number): Painter;
  fill(color: string): Painter;
}

const font = openSync(SANS.regular) as Font;
const POINTS_PER_FONT_UNIT = ROW.fontSize / font.unitsPerEm;
const LINE_HEIGHT = (font.ascent - font.descent + font.lineGap) * POINTS_PER_FONT_UNIT;
const ROW_HEIGHT = LINE_HEIGHT + 2 * ROW.paddingVertical + ROW.borderWidth;

const hasAllGlyphs = (text: string) =>
  Array.from(text).every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));

/**
 * Returns a function that draws a table row as one Canvas, skipping the per-cell layout that dominates the
 * render time of a long table. That function returns null if a cell needs wrapping or a fallback font.
 */
export function createRowPainter(columns: readonly PdfColumn[], tableWidth: number) {
  const measureText = memoize((text: string) => font.layout(text).advanceWidth * POINTS_PER_FONT_UNIT);
  const sumWeights = (columnCount: number) =>
    sumOf(columns.slice(0, columnCount), ({ weight = 1 }) => weight);
  const cellsWidth = tableWidth - 2 * ROW.paddingHorizontal - ROW.gap * (columns.length - 1);
  const widthPerWeight = cellsWidth / sumWeights(columns.length);
  const boxes = columns.map(({ weight = 1, align }, index) => ({
    align,
    left: ROW.paddingHorizontal + sumWeights(index) * widthPerWeight + index * ROW.gap,
    width: weight * widthPerWeight,
  }));

  return function paintRow(row: readonly string[], key: number) {
    const cells = boxes.map((box, index) => ({ ...box, text: row[index] ?? '' }));
    const fitsOneLine = cells.every(
      ({ text, width }) => !text.includes('\n') && hasAllGlyphs(text) && measureText(text) <= width,
    );
    if (!fitsOneLine) return null;

    function paintCells(painter: Painter) {
      painter.rect(0, ROW_HEIGHT - ROW.borderWidth, tableWidth, ROW.borderWidth).fill(INK.rule);
      painter.font(font).fontSize(ROW.fontSize).fillColor(INK.text);
      for (const { text, left, width, align } of cells) {
        const x = align === 'right' ? left + width - measureText(text) : left;
        painter.text(text, x, ROW.paddingVertical, { lineBreak: false });
      }
      return null;
    }
    return <Canvas key={key} style={{ width: tableWidth, height: ROW_HEIGHT }} paint={paintCells} />;
  };
}
