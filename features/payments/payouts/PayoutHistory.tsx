import { useInfiniteQuery } from '@tanstack/react-query';
import { Badge, ListCard, ListRow, LoadMore, QueryBoundary, Section } from '@/components/ui';
import { listPayouts } from '@/domain/payments/operations';
import type { Payout } from '@/domain/payments/records';
import { useFormat } from '@/hooks/useFormat';
import { call } from '@/lib/call';

const STATUSES = {
  on_its_way: { label: 'On its way', tone: 'info', icon: 'time-outline', when: 'Expected' },
  paid: { label: 'Paid', tone: 'success', icon: 'arrow-down-outline', when: 'Arrived' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-outline', when: 'Was due' },
} as const;

const NONE_YET = {
  compact: true,
  icon: 'cash-outline',
  title: 'No payouts yet',
  hint: 'Online rent is sent to the bank a few days after it is paid.',
} as const;

function PayoutRow({ amount, currency, status, arrivalDate, failure }: Payout) {
  const { money, date } = useFormat();
  const { label, tone, icon, when } = STATUSES[status];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={money(amount, currency)}
      subtitle={`${when} ${date(arrivalDate)}${failure ? `. ${failure}` : ''}`}
      trailing={<Badge label={label} tone={tone} />}
    />
  );
}

export function PayoutHistory({ lessorId }: { lessorId: string }) {
  const history = useInfiniteQuery({
    queryKey: ['payouts', lessorId],
    queryFn: ({ pageParam: after }) => call(listPayouts, { lessorId, after }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ payouts, more }) => (more ? payouts.at(-1)?.id : undefined),
    select: ({ pages }) => pages.flatMap(({ payouts }) => payouts),
  });
  return (
    <Section title="Payout history">
      <QueryBoundary query={history} empty={NONE_YET}>
        {(payouts) => (
          <ListCard>
            {payouts.map((payout) => (
              <PayoutRow key={payout.id} {...payout} />
            ))}
          </ListCard>
        )}
      </QueryBoundary>
      <LoadMore query={history} />
    </Section>
  );
}
