import { StyleSheet, Text, View } from '@react-pdf/renderer';
import type { Block } from '@/domain/document/blocks';
import { INK } from '../ink';
import type { Fonts } from '../render';
import { SignatureRow, type PrintedLine } from './SignatureRow';

/** Text that must stay whole would be cut off if it outgrew a page, so past this many characters it may break. */
const LONGEST_UNBROKEN = 1200;

const MAX_SIGNATURE_PAGE_CHARACTERS = 1400;

function LeaseBlock({ block }: { block: Block }) {
  switch (block.kind) {
    case 'title':
    case 'subtitle':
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

/** The index of the first block that must share a page with the signatures: the closing section, if it fits. */
function findSignaturePageStart(blocks: Block[]) {
  const closingIndex = blocks.findIndex((block) => block.kind === 'heading' && block.closing);
  const fitsOnOnePage = (index: number) =>
    index >= 0 && JSON.stringify(blocks.slice(index)).length <= MAX_SIGNATURE_PAGE_CHARACTERS;
  return [closingIndex, blocks.length - 1].find(fitsOnOnePage) ?? blocks.length;
}

/** The lease text, followed by its signature lines. */
export function LeaseText({ blocks, lines, fonts }: { blocks: Block[]; lines: PrintedLine[]; fonts: Fonts }) {
  const textBlocks = blocks.filter(({ kind }) => kind !== 'signatures');
  const elements = textBlocks.map((block, index) => <LeaseBlock key={index} block={block} />);
  const signaturePageStart = findSignaturePageStart(textBlocks);
  const [firstRow, ...laterRows] = Array.from({ length: Math.ceil(lines.length / 2) }, (_, row) => (
    <SignatureRow key={row} lines={lines.slice(2 * row, 2 * row + 2)} fonts={fonts} />
  ));
  return (
    <View style={{ fontFamily: fonts.serif }}>
      {elements.slice(0, signaturePageStart)}
      <View wrap={false}>
        {elements.slice(signaturePageStart)}
        {firstRow}
      </View>
      {laterRows}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: 6,
    marginBottom: 6,
    fontSize: 20,
    fontWeight: 700,
    textAlign: 'center',
    color: INK.navy,
  },
  subtitle: { marginBottom: 10, fontSize: 11, textAlign: 'center', color: INK.muted },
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
