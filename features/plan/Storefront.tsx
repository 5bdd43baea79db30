import type { ReactNode } from 'react';
import { QueryBoundary, Skeleton } from '@/components/ui';
import type { StorePlan } from '@/lib/billing';
import { useStorefront } from './useStore';

const NO_STORE = {
  compact: true,
  icon: 'storefront-outline',
  tone: 'neutral',
  title: 'Purchases are unavailable here',
  hint: 'Pro and packs are sold through the app stores. A purchase works on every device you sign in on.',
} as const;

export function Storefront({ children }: { children: (store: Omit<StorePlan, 'unfinished'>) => ReactNode }) {
  return (
    <QueryBoundary query={useStorefront()} empty={NO_STORE} skeleton={<Skeleton rows={2} />}>
      {children}
    </QueryBoundary>
  );
}
