import type { Destination } from '@/components/navigation/destination';
import type { User } from '@/domain/account/records';

export interface Tool extends Destination {
  about: string;
}

const HOME: Destination = { label: 'Home', href: '/', icon: 'home' };
export const MORE: Destination = { label: 'More', href: '/more', icon: 'grid' };
export const INBOX_HREF = '/inbox';

/** The tabs before More, and the tools that More or the sidebar lists. */
export const DESTINATIONS: Record<User['role'], { tabs: Destination[]; tools: Tool[] }> = {
  manager: {
    tabs: [
      HOME,
      { label: 'Properties', href: '/properties', icon: 'business' },
      { label: 'Leases', href: '/leases', icon: 'document-text' },
      { label: 'Payments', href: '/payments', icon: 'wallet' },
      { label: 'Inbox', href: INBOX_HREF, icon: 'chatbubbles' },
    ],
    tools: [
      { label: 'Tenants', href: '/tenants', icon: 'people', about: 'Contacts and invitations' },
      { label: 'Applications', href: '/applications', icon: 'id-card', about: 'Applicants and screening' },
      {
        label: 'Lease Copilot',
        href: '/copilot',
        icon: 'sparkles',
        about: 'Check any lease for risks and gaps',
      },
      { label: 'Templates', href: '/templates', icon: 'copy', about: 'Start from a lease you have written' },
      { label: 'Reports', href: '/reports', icon: 'bar-chart', about: 'Rent roll, income and statements' },
      { label: 'Expenses', href: '/expenses', icon: 'receipt', about: 'What each property costs' },
      {
        label: 'Calculators',
        href: '/calculators',
        icon: 'calculator',
        about: 'Affordability, ROI, proration and more',
      },
    ],
  },
  tenant: {
    tabs: [
      HOME,
      { label: 'Maintenance', href: '/maintenance', icon: 'construct' },
      { label: 'Messages', href: INBOX_HREF, icon: 'chatbubbles' },
      { label: 'Lease', href: '/my-lease', icon: 'document-text' },
    ],
    tools: [{ label: 'Add a lease', href: '/welcome', icon: 'key', about: 'Enter another invite code' }],
  },
};

export const SUPPORT: Tool[] = [
  { label: 'Settings', href: '/settings', icon: 'settings', about: 'Profile, notifications and your data' },
  { label: 'Help', href: '/help', icon: 'help-circle', about: 'Answers to common questions' },
];
