import { EmptyState } from '@/components/ui';

export function ManagerLeftNotice() {
  return (
    <EmptyState
      icon="person-remove-outline"
      tone="neutral"
      title="Your manager has left Leasemoor"
      hint="Nothing sent here would reach them. Use the address or phone number in your lease."
    />
  );
}
