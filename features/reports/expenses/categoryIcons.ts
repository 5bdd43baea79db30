import type { IconName } from '@/components/ui';
import type { ExpenseCategory } from '@/domain/reports/categories';

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  advertising: 'megaphone-outline',
  travel: 'car-outline',
  cleaning: 'brush-outline',
  commissions: 'pricetag-outline',
  insurance: 'umbrella-outline',
  professional: 'briefcase-outline',
  management: 'clipboard-outline',
  mortgage_interest: 'home-outline',
  other_interest: 'card-outline',
  repairs: 'construct-outline',
  supplies: 'cart-outline',
  taxes: 'library-outline',
  utilities: 'flash-outline',
  dues: 'people-outline',
  other: 'receipt-outline',
  improvements: 'hammer-outline',
};
