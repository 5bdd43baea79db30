import type { IconName } from '@/components/ui';
import type { CalculatorKind } from '@/domain/calculators/records';

export const CALCULATOR_ICONS: Record<CalculatorKind, IconName> = {
  affordability: 'wallet-outline',
  roi: 'trending-up-outline',
  proration: 'calendar-outline',
  'late-fee': 'time-outline',
  renewal: 'refresh-outline',
};
