import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { layout, space, type Space } from '@/constants/tokens';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useTheme } from '@/hooks/useTheme';

const ALIGN = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
} as const;
const JUSTIFY = { start: 'flex-start', center: 'center', end: 'flex-end', between: 'space-between' } as const;

interface StackProps extends ViewProps {
  gap?: Space;
  align?: keyof typeof ALIGN;
  justify?: keyof typeof JUSTIFY;
  grow?: boolean;
  padding?: Space;
}

export function Stack({
  gap = 'md',
  align = 'stretch',
  justify = 'start',
  grow,
  padding,
  style,
  ...props
}: StackProps) {
  const flow = { gap: space[gap], alignItems: ALIGN[align], justifyContent: JUSTIFY[justify] };
  return (
    <View {...props} style={[flow, padding && { padding: space[padding] }, grow && styles.grow, style]} />
  );
}

export function Row({
  wrap,
  gap = 'sm',
  align = 'center',
  style,
  ...props
}: StackProps & { wrap?: boolean }) {
  return <Stack {...props} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

export const elementsOf = (children: ReactNode) => Children.toArray(children).filter(isValidElement);

interface GridProps {
  columns?: number;
  wideColumns?: number;
  gap?: Space;
  children: ReactNode;
}

export function Grid({ columns = 1, wideColumns = Math.max(columns, 2), gap = 'md', children }: GridProps) {
  const { isWide, isSingleColumn } = useScreenSize();
  const phoneColumns = isSingleColumn && columns === 2 ? 1 : columns;
  const count = isWide ? wideColumns : phoneColumns;
  const gutter = space[gap] / 2;
  return (
    <View style={[styles.row, styles.wrap, { margin: -gutter }]}>
      {elementsOf(children).map((child) => (
        <View key={child.key} style={{ width: `${Math.floor(10_000 / count) / 100}%`, padding: gutter }}>
          {child}
        </View>
      ))}
    </View>
  );
}

export type PageWidth = 'content' | 'form' | 'dialog';

/** The centred column that a page's header, body and footer share. */
export function PageColumn({ width = 'content', style, ...props }: StackProps & { width?: PageWidth }) {
  return (
    <Stack gap="lg" {...props} style={[styles.column, { maxWidth: layout[width] + 2 * space.lg }, style]} />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.track }} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
});
