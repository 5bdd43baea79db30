import { notificationsOf } from '@/domain/notifications/queries';
import { useTotals } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';

/** The bell for a screen's header, with how many notifications are unread. */
export function useNotificationsAction() {
  const { data } = useTotals(notificationsOf({ userId: useUser().id, read: false }));
  return {
    label: 'Notifications',
    icon: 'notifications-outline',
    href: '/notifications',
    count: data?.count ?? 0,
  } as const;
}
