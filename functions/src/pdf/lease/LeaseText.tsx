import { StyleSheet, Text, View } from '@react-pdf/renderer';
import type { Block } from '@/domain/document/blocks';
import { INK } from '../ink';
import type { Fonts } from '../render';
import { SignatureRow, type PrintedLine } from './SignatureRow';

/** Text that must stay whole would be cut off if it outgrew a page, so past this many characters it may break. */
const LONGEST_UNBROKEN = 1200;

function LeaseBlock({ block }: { block: Block }) {
  switch (block.kind) {
    case 'title':
    case 'disclaimer':
      return <Text style={styles[block.kind]}>{block.text}</Text>;
    case 'heading':
      return (
        <Text minPresenceAhead={48} style={[styles.heading, block.emphasis === 'large' ? styles.large : {}]}>
          {block.text}
        </Text>
      );
    case 'paragraph':
      return (
        <View
          wrap={!block.marker || block.text.length > LONGEST_UNBROKEN}
          style={[styles.paragraph, styles[block.emphasis]]}
        >
          {block.marker ? <Text style={styles.marker}>{block.marker}</Text> : null}
          <Text style={styles.words}>{block.text}</Text>
        </View>
      );
    case 'table':
      return (
        <View style={styles.table}>
          {block.rows.map(({ label, value }, index) => (
            <View key={index} wrap={label.length + value.length > LONGEST_UNBROKEN} style={styles.row}>
              <Text style={styles.label}>{label}</Text>
              <Text style={styles.words}>{value}</Text>
            </View>
          ))}
        </View>
      );
    case 'signatures':
      return null;
  }
}

/** The lease and its signatures. Its last words stay on their page, so nobody signs a page with no text. */
export function LeaseText({ blocks, lines, fonts }: { blocks: Block[]; lines: PrintedLine[]; fonts: Fonts }) {
  const text = blocks.filter(({ kind }) => kind !== 'signatures');
  const drawn = text.map((block, index) => <LeaseBlock key={index} block={block} />);
  const [firstRow, ...laterRows] = Array.from({ length: Math.ceil(lines.length / 2) }, (_, row) => (
    <SignatureRow key={row} lines={lines.slice(2 * row, 2 * row + 2)} fonts={fonts} />
  ));
  return (
    <View style={{ fontFamily: fonts.serif }}>
      {drawn.slice(0, -1)}
      <View wrap={JSON.stringify(text.slice(-1)).length > LONGEST_UNBROKEN}>
        {drawn.at(-1)}
        {firstRow}
      </View>
      {laterRows}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: 6,
    marginBottom: 16,
    fontSize: 20,
    fontWeight: 700,
    textAlign: 'center',
    color: INK.navy,
  },
  heading: { marginTop: 10, marginBottom: 4, fontSize: 12, fontWeight: 700, color: INK.navy },
  paragraph: { flexDirection: 'row', marginBottom: 6 },
  plain: { fontSize: 11, lineHeight: 1.42 },
  bold: { fontSize: 11, lineHeight: 1.42, fontWeight: 700 },
  large: { fontSize: 14, lineHeight: 1.35, fontWeight: 700 },
  marker: { width: 38, paddingLeft: 12 },
  words: { flex: 1 },
  table: { marginTop: 2, marginBottom: 8, fontSize: 10, borderTop: `0.5 solid ${INK.rule}` },
  row: { flexDirection: 'row', gap: 12, paddingVertical: 4, borderBottom: `0.5 solid ${INK.rule}` },
  label: { width: '30%', fontWeight: 700 },
  disclaimer: { marginVertical: 8, padding: 9, fontSize: 9, color: INK.muted, backgroundColor: INK.wash },
});
