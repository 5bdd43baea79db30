import { StyleSheet, View } from 'react-native';
import { Heading, Row, Stack, Text } from '@/components/ui';
import { radius, space } from '@/constants/tokens';
import type { Block } from '@/domain/document/blocks';
import type { Row as TableRow } from '@/domain/document/document';
import type { useSerif } from '@/hooks/useDocumentFonts';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useTheme } from '@/hooks/useTheme';

type Serif = ReturnType<typeof useSerif>;

function PaperTable({ rows, serif }: { rows: TableRow[]; serif: Serif }) {
  const rule = { borderColor: useTheme().colors.track };
  const { isWide } = useScreenSize();
  return (
    <View role="list" style={[styles.table, rule]}>
      {rows.map(({ label, value }, index) => (
        <View key={index} role="listitem" style={[styles.row, isWide && styles.wideRow, rule]}>
          <Text variant="small" weight="semibold" tone="gold" style={isWide && styles.wideLabel}>
            {label}
          </Text>
          <Text selectable grow={isWide} style={[styles.plain, serif.regular]}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function PaperBlock({ block, serif }: { block: Block; serif: Serif }) {
  const { colors } = useTheme();
  switch (block.kind) {
    case 'title':
      return (
        <Stack gap="lg" align="center" style={styles.title}>
          <Heading variant="title" align="center" style={serif.bold}>
            {block.text}
          </Heading>
          <View style={[styles.flourish, { backgroundColor: colors.gold }]} />
        </Stack>
      );
    case 'subtitle':
      return (
        <Text selectable tone="secondary" align="center" style={[styles.plain, serif.regular]}>
          {block.text}
        </Text>
      );
    case 'heading':
      return (
        <Heading grow style={[block.emphasis === 'large' ? styles.large : styles.heading, serif.bold]}>
          {block.text}
        </Heading>
      );
    case 'paragraph': {
      const size = block.emphasis === 'large' ? styles.large : styles.plain;
      const style = [size, block.emphasis === 'plain' ? serif.regular : serif.bold];
      return (
        <Row align="start">
          {block.marker ? <Text style={[style, styles.marker]}>{block.marker}</Text> : null}
          <Text selectable grow style={style}>
            {block.text}
          </Text>
        </Row>
      );
    }
    case 'table':
      return <PaperTable rows={block.rows} serif={serif} />;
    case 'disclaimer':
      return (
        <Text variant="small" tone="secondary" style={[styles.disclaimer, { borderColor: colors.track }]}>
          {block.text}
        </Text>
      );
    case 'signatures':
      return null;
  }
}

const styles = StyleSheet.create({
  title: { marginVertical: space.sm },
  flourish: { width: 48, height: 2 },
  heading: { fontSize: 18, lineHeight: 26 },
  // A line that opens with a right-to-left name would otherwise run backwards.
  plain: { fontSize: 16, lineHeight: 25, writingDirection: 'ltr' },
  large: { fontSize: 20, lineHeight: 29, writingDirection: 'ltr' },
  marker: { minWidth: space.xl, flexShrink: 0 },
  table: { borderTopWidth: 1 },
  row: { paddingVertical: space.sm, borderBottomWidth: 1 },
  wideRow: { flexDirection: 'row', alignItems: 'baseline', gap: space.lg },
  wideLabel: { width: '28%' },
  disclaimer: { marginTop: space.sm, padding: space.md, borderWidth: 1, borderRadius: radius.sm },
});
