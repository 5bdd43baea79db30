import type { Tone } from '@/constants/colors';
import type { TenantAccess } from '@/domain/tenants/access';

export const ACCESS_WORDS: Record<TenantAccess, { label: string; tone: Tone; explanation: string }> = {
  none: {
    label: 'Not invited',
    tone: 'gold',
    explanation:
      'Rent is billed either way. With an account they can see their balance, pay online, request repairs and message you.',
  },
  sending: {
    label: 'Invitation queued',
    tone: 'info',
    explanation: 'The mail server has not taken it yet. We keep trying.',
  },
  delivered: { label: 'Invited', tone: 'info', explanation: 'The invitation was sent by e-mail.' },
  by_hand: { label: 'Code given', tone: 'info', explanation: 'You made a code to pass on yourself.' },
  undeliverable: {
    label: 'Not delivered',
    tone: 'danger',
    explanation: 'The invitation could not be delivered. Correct the address, then invite again.',
  },
  expired: {
    label: 'Invitation expired',
    tone: 'warning',
    explanation: 'It was not accepted in time. Send a new one.',
  },
  joined: {
    label: 'Joined',
    tone: 'success',
    explanation: 'They see their own leases, balance and receipts, and nothing else of yours.',
  },
};
