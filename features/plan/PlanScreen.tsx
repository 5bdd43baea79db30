import { Grid, QueryBoundary, Screen, Stack, Text } from '@/components/ui';
import type { Entitlement } from '@/domain/plan/entitlement';
import { Packs } from './Packs';
import { FreeCard, ProOfferCard, SubscriptionCard } from './PlanCards';
import { StoreLinks } from './StoreLinks';
import { Usage } from './Usage';
import { useEntitlement } from './useEntitlement';

function Plans({ entitlement }: { entitlement: Entitlement }) {
  const usage = <Usage entitlement={entitlement} />;
  if (entitlement.subscription) {
    return (
      <>
        <SubscriptionCard {...entitlement.subscription} />
        {usage}
      </>
    );
  }
  return (
    <Grid gap="lg">
      <ProOfferCard />
      <Stack gap="lg">
        {usage}
        <Packs />
        <FreeCard />
      </Stack>
    </Grid>
  );
}

export function PlanScreen() {
  const { entitlement, error, refetch } = useEntitlement();
  return (
    <Screen
      title="Plan"
      subtitle={entitlement && `You are on ${entitlement.plan === 'pro' ? 'Pro' : 'Free'}`}
      back="/settings"
      width={entitlement?.subscription ? 'form' : 'content'}
      offlineNote="Purchases need a connection."
      onRefresh={refetch}
    >
      <QueryBoundary query={{ data: entitlement, error, refetch }}>
        {(current) => <Plans entitlement={current} />}
      </QueryBoundary>
      <Stack gap="xs">
        <StoreLinks />
        <Text variant="small" tone="secondary" align="center">
          Purchases are charged to your store account. If Pro ends, nothing is lost or locked: every property
          keeps collecting rent.
        </Text>
      </Stack>
    </Screen>
  );
}
