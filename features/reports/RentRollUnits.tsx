import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { LoadMore, QueryBoundary } from '@/components/ui';
import { listRentRoll, type ReportFilter } from '@/domain/reports/operations';
import { useScreenSize } from '@/hooks/useScreenSize';
import { call } from '@/lib/call';
import { RentRollCards } from './RentRollCards';
import { ReportTableView } from './ReportTableView';

export function RentRollUnits({ filter }: { filter: ReportFilter }) {
  const units = useInfiniteQuery({
    queryKey: ['rentRoll', filter],
    queryFn: ({ pageParam }) => call(listRentRoll, { ...filter, afterPropertyId: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ lastPropertyId }) => lastPropertyId,
    select: ({ pages }) => pages[0] && { ...pages[0].table, rows: pages.flatMap(({ table }) => table.rows) },
    subscribed: useIsFocused(),
  });
  const UnitsView = useScreenSize().isWide ? ReportTableView : RentRollCards;
  return (
    <>
      <QueryBoundary query={units}>
        {(table) => <UnitsView table={table} currency={filter.currency} />}
      </QueryBoundary>
      <LoadMore query={units} />
    </>
  );
}
