import { ListCard, ListRow, Section } from '@/components/ui';
import { ListScreen } from '@/components/ui/ListScreen';
import { ENDING_SOON_DAYS } from '@/domain/home/summary';
import type { Lease } from '@/domain/leases/records';
import { formatPartyNames } from '@/domain/leases/partyNames';
import { daysBetween } from '@/domain/values/dates';
import { plural } from '@/domain/values/text';
import { useFormat } from '@/hooks/useFormat';
import { usePaged } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useUser } from '@/hooks/useUser';
import { leasesEndingSoon } from './readSummary';

function EndingRow({ lease }: { lease: Lease }) {
  const format = useFormat();
  const today = useToday(lease.timeZone);
  const endsOn = lease.billing?.endsOn ?? today;
  const daysLeft = daysBetween(today, endsOn);
  return (
    <ListRow
      title={lease.title}
      subtitle={formatPartyNames(lease, 'tenant')}
      value={format.date(endsOn, 'dayAndMonth')}
      caption={daysLeft > 0 ? `in ${plural(daysLeft, 'day')}` : 'last day'}
      href={`/leases/${lease.id}`}
    />
  );
}

export function EndingSoon({ leases }: { leases: Lease[] }) {
  if (leases.length === 0) return null;
  return (
    <Section title="Ending soon" action={{ label: 'See all', href: '/ending-soon' }}>
      <ListCard>
        {leases.map((lease) => (
          <EndingRow key={lease.id} lease={lease} />
        ))}
      </ListCard>
    </Section>
  );
}

export function EndingSoonScreen() {
  return (
    <ListScreen
      title="Ending soon"
      subtitle={`In the next ${ENDING_SOON_DAYS} days`}
      width="form"
      query={usePaged(leasesEndingSoon(useUser().id, useToday()))}
      renderRow={(lease) => (
        <ListCard>
          <EndingRow lease={lease} />
        </ListCard>
      )}
      empty={{
        icon: 'calendar-outline',
        title: 'No lease ends soon',
        action: { label: 'See all leases', href: '/leases' },
      }}
    />
  );
}
