import { StyleSheet, Text, View } from '@react-pdf/renderer';
import { INK } from './ink';
import { createRowPainter, ROW } from './paintedRow';
import type { PdfTable } from './sheet';

interface TableProps extends PdfTable {
  /** The table's width in points. When given, single-line rows take the faster `createRowPainter` path. */
  width?: number;
  /** Omits the bottom margin, which could otherwise overflow into a page with only the heading row. */
  isLastPart?: boolean;
}

/** A table whose heading row repeats on every page. */
export function Table({ columns, rows, totals = [], width, isLastPart }: TableProps) {
  const paintRow = width ? createRowPainter(columns, width) : undefined;
  const renderCells = (row: readonly string[]) =>
    columns.map(({ weight = 1, align }, index) => (
      <Text key={index} style={{ flex: weight, textAlign: align }}>
        {row[index]}
      </Text>
    ));
  return (
    <>
      {/* Moves the table to the next page unless the heading row and a data row both fit. */}
      <View minPresenceAhead={60} />
      <View style={{ fontSize: ROW.fontSize, marginBottom: isLastPart ? 0 : 12 }}>
        <View fixed wrap={false} style={[styles.row, styles.head]}>
          {renderCells(columns.map(({ label }) => label))}
        </View>
        {rows.map(
          (row, index) =>
            paintRow?.(row, index) ?? (
              <View key={index} wrap={false} style={[styles.row, styles.body]}>
                {renderCells(row)}
              </View>
            ),
        )}
        {totals.map((row, index) => (
          <View key={index} wrap={false} style={[styles.row, styles.total]}>
            {renderCells(row)}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: ROW.gap,
    paddingVertical: ROW.paddingVertical,
    paddingHorizontal: ROW.paddingHorizontal,
  },
  head: { backgroundColor: INK.navy, color: 'white', fontWeight: 700, borderRadius: 3 },
  body: { borderBottom: `${ROW.borderWidth} solid ${INK.rule}` },
  total: { backgroundColor: INK.wash, fontWeight: 700 },
});
