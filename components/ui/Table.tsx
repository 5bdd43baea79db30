import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/tokens';
import { sumOf } from '@/domain/values/money';
import { useTheme } from '@/hooks/useTheme';
import { Card } from './Card';
import { Text } from './Text';

interface Column<Item> {
  title: string;
  cell: (row: Item) => ReactNode;
  numeric?: boolean;
  /** The least width; spare room is shared in the same proportion. */
  width?: number;
  total?: string;
}

interface Props<Item> {
  label: string;
  columns: readonly Column<Item>[];
  rows: readonly Item[];
  keyOf: (row: Item, position: number) => string;
}

const widthOf = ({ width = 112 }: { width?: number }) => width;

interface LineProps<Item> extends Pick<Props<Item>, 'columns'> {
  kind: 'head' | 'body' | 'total';
  contentOf: (column: Column<Item>) => ReactNode;
}

function Line<Item>({ columns, kind, contentOf }: LineProps<Item>) {
  const { colors } = useTheme();
  const ground =
    kind === 'body' ? { borderTopWidth: 1, borderColor: colors.track } : { backgroundColor: colors.surface };
  return (
    <View role="row" style={[styles.line, ground]}>
      {columns.map((column, position) => {
        const content = contentOf(column);
        return (
          <View
            key={position}
            role={kind === 'head' ? 'columnheader' : 'cell'}
            style={[
              styles.cell,
              { width: widthOf(column), flexGrow: widthOf(column) },
              column.numeric && styles.numeric,
            ]}
          >
            {typeof content === 'object' ? (
              content
            ) : (
              <Text
                variant="small"
                weight={kind === 'body' ? 'regular' : 'bold'}
                numeric={column.numeric}
                align={column.numeric ? 'right' : 'left'}
              >
                {content}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

export function Table<Item>({ label, columns, rows, keyOf }: Props<Item>) {
  return (
    <Card padding="none">
      <ScrollView horizontal tabIndex={0} style={styles.scroller} contentContainerStyle={styles.fill}>
        <View role="table" aria-label={label} style={[styles.fill, { width: sumOf(columns, widthOf) }]}>
          <Line kind="head" columns={columns} contentOf={({ title }) => title} />
          {rows.map((row, position) => (
            <Line
              key={keyOf(row, position)}
              kind="body"
              columns={columns}
              contentOf={({ cell }) => cell(row)}
            />
          ))}
          {columns.some(({ total }) => total) && (
            <Line kind="total" columns={columns} contentOf={({ total }) => total} />
          )}
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  scroller: { borderRadius: radius.lg - 1 },
  fill: { flexGrow: 1 },
  line: { flexDirection: 'row' },
  cell: { padding: space.md, justifyContent: 'center' },
  numeric: { alignItems: 'flex-end' },
});
