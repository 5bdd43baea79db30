import { EmptyState, Screen } from '@/components/ui';

export function HomeScreen() {
  return (
    <Screen title="Home">
      <EmptyState
        icon="business-outline"
        title="Welcome to Leasemoor"
        action={{ label: 'Add your first property', href: '/properties/new' }}
      />
    </Screen>
  );
}
