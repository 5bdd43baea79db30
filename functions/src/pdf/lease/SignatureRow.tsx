import { StyleSheet, Text, View } from '@react-pdf/renderer';
import type { SignatureLine } from '@/domain/signing/signatureLines';
import { INK } from '../ink';
import type { Fonts } from '../render';
import { MarkInk } from './MarkInk';

export interface PrintedLine extends SignatureLine {
  /** When it was signed, or room to write that in. */
  dated: string;
}

export function SignatureRow({ lines, fonts }: { lines: PrintedLine[]; fonts: Fonts }) {
  return (
    <View wrap={false} style={[styles.row, { fontFamily: fonts.sans }]}>
      {lines.map(({ label, name, capacity, mark, dated }, index) => (
        <View key={index} style={styles.cell}>
          <Text style={styles.role}>{label}</Text>
          <View style={styles.line}>{mark && <MarkInk mark={mark} fonts={fonts} />}</View>
          <Text style={styles.name}>{name}</Text>
          {capacity ? <Text style={styles.detail}>{capacity}</Text> : null}
          <Text style={styles.detail}>{dated}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 14 },
  cell: { width: '47%', gap: 2 },
  role: { fontSize: 8.5, fontWeight: 700, color: INK.goldText },
  line: {
    minHeight: 48,
    justifyContent: 'flex-end',
    paddingBottom: 2,
    marginBottom: 3,
    borderBottom: `0.75 solid ${INK.text}`,
  },
  name: { fontSize: 10, fontWeight: 700 },
  detail: { fontSize: 8.5, color: INK.muted },
});
