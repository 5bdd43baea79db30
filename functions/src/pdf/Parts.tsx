import { StyleSheet, Text, View } from '@react-pdf/renderer';
import { INK } from './ink';
import type { LabeledValues, PdfPart, PdfSheet } from './sheet';
import { Table } from './Table';

export function Title({ title, subtitle }: Pick<PdfSheet, 'title' | 'subtitle'>) {
  return (
    <View style={styles.titleBlock}>
      <Text style={styles.title}>{title}</Text>
      {subtitle ? <Text style={styles.subtitle}>{subtitle}</Text> : null}
    </View>
  );
}

export function Facts({ values }: { values: LabeledValues }) {
  return (
    <View style={styles.facts}>
      {values.map(([label, value], index) => (
        <View key={index} wrap={false} style={styles.fact}>
          <Text style={styles.label}>{label}</Text>
          <Text style={styles.value}>{value}</Text>
        </View>
      ))}
    </View>
  );
}

function Figures({ values }: { values: LabeledValues }) {
  return (
    <View wrap={false} style={styles.figures}>
      {values.map(([label, value], index) => (
        <View key={index} style={styles.figure}>
          <Text style={styles.figureLabel}>{label}</Text>
          <Text style={styles.figureValue}>{value}</Text>
        </View>
      ))}
    </View>
  );
}

export function Part(part: PdfPart) {
  switch (part.kind) {
    case 'facts':
      return <Facts values={part.values} />;
    case 'figures':
      return <Figures values={part.values} />;
    case 'table':
      return <Table {...part} />;
    default:
      return (
        <Text minPresenceAhead={part.kind === 'heading' ? 60 : 0} style={styles[part.kind]}>
          {part.text}
        </Text>
      );
  }
}

const styles = StyleSheet.create({
  titleBlock: { marginBottom: 16, gap: 4 },
  title: { fontSize: 20, fontWeight: 700, color: INK.navy },
  subtitle: { fontSize: 10.5, color: INK.muted },
  heading: { marginTop: 10, marginBottom: 8, fontSize: 12, fontWeight: 700, color: INK.navy },
  text: { marginBottom: 8, fontSize: 9.5, lineHeight: 1.45 },
  note: { marginBottom: 6, fontSize: 8, lineHeight: 1.45, color: INK.muted },
  facts: { marginBottom: 12 },
  fact: { flexDirection: 'row', gap: 12, paddingVertical: 5, borderBottom: `0.5 solid ${INK.rule}` },
  label: { width: 118, color: INK.muted },
  value: { flex: 1 },
  figures: { flexDirection: 'row', gap: 8, marginBottom: 14 },
  figure: { flex: 1, gap: 3, padding: 10, borderRadius: 6, backgroundColor: INK.wash },
  figureLabel: { fontSize: 8, color: INK.muted },
  figureValue: { fontSize: 14, fontWeight: 700, color: INK.navy },
});
