import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import type { NotificationTopic } from '@/domain/account/records';

export const TOPICS: Record<NotificationTopic, { label: string; hint: string; icon: IconName; tone: Tone }> =
  {
    messages: { label: 'Messages', hint: 'Someone writes to you', icon: 'chatbubble-outline', tone: 'info' },
    maintenance: {
      label: 'Maintenance',
      hint: 'New requests and their progress',
      icon: 'construct-outline',
      tone: 'warning',
    },
    signing: { label: 'Signing', hint: 'Signatures and applications', icon: 'create-outline', tone: 'gold' },
    payments: {
      label: 'Payments',
      hint: 'Money received, failed or returned',
      icon: 'wallet-outline',
      tone: 'success',
    },
    reminders: {
      label: 'Reminders',
      hint: 'Rent coming due and leases ending',
      icon: 'alarm-outline',
      tone: 'neutral',
    },
  };
