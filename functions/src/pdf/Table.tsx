import { StyleSheet, Text, View } from '@react-pdf/renderer';
import { INK } from './ink';
import type { PdfTable } from './sheet';

/** Its heading row repeats on every page that it reaches. */
export function Table({ columns, rows, totals = [] }: PdfTable) {
  const cellsOf = (row: readonly string[]) =>
    columns.map(({ weight = 1, align }, index) => (
      <Text key={index} style={{ flex: weight, textAlign: align }}>
        {row[index]}
      </Text>
    ));
  return (
    <>
      {/* Moves the table to the next page unless the heading row and a data row both fit. */}
      <View minPresenceAhead={60} />
      <View style={styles.table}>
        <View fixed wrap={false} style={[styles.row, styles.head]}>
          {cellsOf(columns.map(({ label }) => label))}
        </View>
        {[...rows, ...totals].map((row, index) => (
          <View
            key={index}
            wrap={false}
            style={[styles.row, index < rows.length ? styles.body : styles.total]}
          >
            {cellsOf(row)}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  table: { marginBottom: 12, fontSize: 8.5 },
  row: { flexDirection: 'row', gap: 8, paddingVertical: 5, paddingHorizontal: 8 },
  head: { backgroundColor: INK.navy, color: 'white', fontWeight: 700, borderRadius: 3 },
  body: { borderBottom: `0.5 solid ${INK.rule}` },
  total: { backgroundColor: INK.wash, fontWeight: 700 },
});
