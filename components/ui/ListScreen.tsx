import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/tokens';
import type { Identified } from '@/domain/data/collection';
import { inGroupsOf } from '@/domain/values/groups';
import { useScreenSize } from '@/hooks/useScreenSize';
import type { EmptyStateProps } from './EmptyState';
import { Grid, PageColumn } from './Layout';
import { LoadMore, type Pageable } from './LoadMore';
import type { OneOf, OptionValue } from './option';
import { FilterPills } from './Pills';
import { QueryBoundary, type Loadable } from './QueryBoundary';
import { Screen, type ScreenProps } from './Screen';
import { SearchBar, type SearchProps } from './SearchBar';
import { usePullToRefresh } from './usePullToRefresh';

interface Props<Item, Filter extends OptionValue> extends Omit<ScreenProps, 'children' | 'scroll'> {
  query: Loadable<readonly Item[]> & Pageable;
  renderRow: (row: Item) => ReactNode;
  empty: EmptyStateProps;
  search?: SearchProps;
  /** Its first option is the one that leaves nothing out. */
  filter?: OneOf<Filter>;
  header?: ReactNode;
  wideColumns?: number;
}

const NO_MATCH: EmptyStateProps = {
  icon: 'search-outline',
  tone: 'neutral',
  title: 'Nothing matches',
  hint: 'Try another search or filter.',
};

export function ListScreen<Item extends Identified, Filter extends OptionValue>(props: Props<Item, Filter>) {
  const { query, renderRow, empty, search, filter, header, wideColumns = 1, onRefresh, ...screen } = props;
  const columns = useScreenSize().isWide ? wideColumns : 1;
  const narrowed = Boolean(search?.value) || filter?.value !== filter?.options[0]?.value;
  const refreshControl = usePullToRefresh(onRefresh ?? query.refetch);

  function loadMore() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) query.fetchNextPage();
  }

  return (
    <Screen {...screen} scroll={false}>
      <FlashList
        data={inGroupsOf(columns, query.data ?? [])}
        keyExtractor={(line) => line.map(({ id }) => id).join()}
        renderItem={({ item: line }) => (
          <PageColumn width={screen.width} style={styles.line}>
            <Grid wideColumns={columns}>
              {line.map((row) => (
                <Fragment key={row.id}>{renderRow(row)}</Fragment>
              ))}
            </Grid>
          </PageColumn>
        )}
        ListHeaderComponent={
          <PageColumn
            width={screen.width}
            gap="md"
            style={[styles.header, Boolean(header ?? search ?? filter) && styles.line]}
          >
            {header}
            {search && <SearchBar {...search} />}
            {filter && <FilterPills {...filter} />}
          </PageColumn>
        }
        ListFooterComponent={
          <PageColumn width={screen.width} style={styles.line}>
            <QueryBoundary query={query} empty={narrowed ? NO_MATCH : empty}>
              {() => <LoadMore query={query} />}
            </QueryBoundary>
          </PageColumn>
        }
        onEndReached={loadMore}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.lg },
  line: { paddingBottom: space.md },
});
