import type { EmptyStateProps } from '@/components/ui/EmptyState';

export const FIRST_PROPERTY_PROMPT: EmptyStateProps = {
  icon: 'business-outline',
  title: 'Start with what you lease out',
  hint: 'A home, an office, a van or an aircraft. Add it once, and every lease for it starts filled in.',
  action: { label: 'Add your first property', icon: 'add', href: '/properties/new' },
  secondaryAction: { label: 'Import from a spreadsheet', href: '/import' },
};
