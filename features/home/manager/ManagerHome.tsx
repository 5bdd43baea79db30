import { Card, EmptyState, QueryBoundary, Screen, Section, Skeleton, Timeline } from '@/components/ui';
import { useRead } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useUser } from '@/hooks/useUser';
import { queryClient } from '@/lib/queryClient';
import { UpcomingReminders } from '../../leases/Reminders';
import { useOpenMaintenanceCount } from '../../maintenance/useOpenMaintenanceCount';
import { PushPrompt } from '../../notifications/PushPrompt';
import { useNotificationsAction } from '../../notifications/useNotificationsAction';
import { PayoutPrompt } from '../../payments/PayoutPrompt';
import { FIRST_PROPERTY_PROMPT } from '../../properties/firstProperty';
import { CollectionProgress } from './CollectionProgress';
import { EndingSoon } from './EndingSoon';
import { HomeFigures } from './HomeFigures';
import { NextStep } from './NextStep';
import { readSummary } from './readSummary';

function Welcome() {
  return (
    <>
      <Card>
        <EmptyState {...FIRST_PROPERTY_PROMPT} />
      </Card>
      <Section title="What comes next">
        <Timeline
          events={[
            {
              key: 'write',
              icon: 'document-text-outline',
              title: 'Write the lease',
              detail: 'Answer plain questions and get a complete draft.',
            },
            {
              key: 'sign',
              icon: 'create-outline',
              title: 'Get it signed',
              detail: 'Everyone signs from their e-mail, with no account.',
            },
            {
              key: 'collect',
              icon: 'wallet-outline',
              title: 'Collect the rent',
              detail: 'Charges, reminders and receipts follow from what was signed.',
            },
          ]}
        />
      </Section>
    </>
  );
}

export function ManagerHome() {
  const user = useUser();
  const today = useToday();
  const query = useRead(['home'], () => readSummary(user, today));
  const openMaintenance = useOpenMaintenanceCount();
  const hasProperties = Boolean(query.data?.propertyCount);
  return (
    <Screen
      title="Home"
      subtitle={user.name}
      actions={[
        useNotificationsAction(),
        hasProperties && { label: 'New lease', icon: 'add', href: '/leases/new' },
      ]}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <QueryBoundary query={query} skeleton={<Skeleton rows={5} />}>
        {(summary) =>
          hasProperties ? (
            <>
              <NextStep summary={summary} />
              <HomeFigures summary={summary} openMaintenance={openMaintenance} />
              <CollectionProgress rent={summary.rent} today={today} />
              {summary.leasedCount > 0 && <PayoutPrompt />}
              <UpcomingReminders />
              <EndingSoon leases={summary.endingSoon} />
              <PushPrompt />
            </>
          ) : (
            <Welcome />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
