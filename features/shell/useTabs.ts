import { useUser } from '@/hooks/useUser';
import { useUnreadCount } from '../messages/useUnreadCount';
import { DESTINATIONS, INBOX_HREF } from './destinations';

/** Sections that are no destination themselves, and the one that each belongs under. */
const PARENTS: Record<string, string> = {
  '/index': '/',
  '/maintenance': INBOX_HREF,
  '/import': '/properties',
  '/owners': '/properties',
  '/payouts': '/payments',
  '/plan': '/settings',
};

/** The user's tabs, and the destination that a route such as `leases/[id]` belongs to. */
export function useTabs(route: string) {
  const count = useUnreadCount();
  const tabs = DESTINATIONS[useUser().role].tabs.map((tab) =>
    tab.href === INBOX_HREF ? { ...tab, count } : tab,
  );
  const section = `/${route.split('/')[0]}`;
  return {
    tabs,
    currentHref: tabs.some(({ href }) => href === section) ? section : (PARENTS[section] ?? section),
  };
}
