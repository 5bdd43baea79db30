import { useContext, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/tokens';
import { usePageTitle } from '@/hooks/usePageTitle';
import { useTheme } from '@/hooks/useTheme';
import { TabRootContext } from '../navigation/TabRootContext';
import { PageColumn, type PageWidth } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { usePullToRefresh } from './usePullToRefresh';

export interface PageProps {
  title: string;
  width?: PageWidth;
  /** Stays under the header while the page scrolls. */
  top?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the content scrolls by itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onScroll?: ScrollViewProps['onScroll'];
  onRefresh?: () => unknown;
  /** What being offline means for this page. */
  offlineNote?: string;
  children?: ReactNode;
}

export function PageFrame(props: PageProps & { header: ReactNode }) {
  const {
    title,
    header,
    width,
    top,
    footer,
    scroll = true,
    scrollRef,
    onScroll,
    onRefresh,
    offlineNote,
    children,
  } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useContext(TabRootContext) ? 0 : insets.bottom;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const bar = { backgroundColor: colors.card, borderColor: colors.border };
  const refreshControl = usePullToRefresh(onRefresh);
  usePageTitle(title);

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[sides, { paddingTop: insets.top, backgroundColor: colors.header }]}>
        <PageColumn width={width} justify="center" style={styles.header}>
          {header}
        </PageColumn>
      </View>
      <OfflineBanner note={offlineNote} />
      {top ? (
        <View style={[styles.top, bar, sides]}>
          <PageColumn width={width} gap="sm" style={styles.bar}>
            {top}
          </PageColumn>
        </View>
      ) : null}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          onScroll={onScroll}
          scrollEventThrottle={100}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[sides, !footer && { paddingBottom }]}
        >
          <PageColumn width={width} style={styles.body}>
            {children}
          </PageColumn>
        </ScrollView>
      ) : (
        <View style={[styles.fill, sides, !footer && { paddingBottom }]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, bar, sides, { paddingBottom }]}>
          <PageColumn width={width} gap="sm" style={styles.bar}>
            {footer}
          </PageColumn>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: 64, paddingVertical: space.sm },
  top: { borderBottomWidth: 1 },
  footer: { borderTopWidth: 1 },
  bar: { paddingVertical: space.md },
  body: { paddingTop: space.lg, paddingBottom: space.xxl },
});
