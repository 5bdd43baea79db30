import { FigureStrip } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useTotals } from '@/hooks/useRecords';
import { usePortfolioQueries, type Scope } from './usePortfolioQueries';

export function PortfolioFigures({ scope }: { scope: Scope }) {
  const { money } = useFormat();
  const queries = usePortfolioQueries(scope);
  const due = useTotals(queries.due).data?.['billing.balance'];
  const overdue = useTotals(queries.overdue).data?.['billing.overdue'];
  const collected = useTotals(queries.collectedSum).data?.income;
  const held = useTotals(queries.deposits).data?.['billing.depositHeld'];
  const shown = (amount?: number) => (amount === undefined ? '–' : money(amount, scope.currency));
  return (
    <FigureStrip
      figures={[
        { label: 'Rent due', value: shown(due) },
        { label: 'Overdue', value: shown(overdue), tone: overdue ? 'danger' : undefined },
        { label: 'Collected this month', value: shown(collected), tone: collected ? 'success' : undefined },
        { label: 'Deposits held', value: shown(held) },
      ]}
    />
  );
}
