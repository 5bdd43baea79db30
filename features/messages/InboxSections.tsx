import { router } from 'expo-router';
import { SegmentedControl } from '@/components/ui';
import { useOpenMaintenanceCount } from '../maintenance/useOpenMaintenanceCount';
import { useUnreadCount } from './useUnreadCount';

const counted = (label: string, count = 0) => (count > 0 ? `${label} (${count})` : label);

/** A manager's Inbox holds both kinds of thing that tenants send. */
export function InboxSections({ current }: { current: '/inbox' | '/maintenance' }) {
  return (
    <SegmentedControl
      label="Inbox section"
      options={[
        { value: '/inbox', label: counted('Messages', useUnreadCount()) },
        { value: '/maintenance', label: counted('Maintenance', useOpenMaintenanceCount()) },
      ]}
      value={current}
      onChange={(href) => router.navigate(href)}
    />
  );
}
