import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import type { Signer } from '@/domain/signing/records';

interface Standing {
  label: string;
  icon: IconName;
  tone: Tone;
}

type Facts = Pick<Signer, 'status'> & Partial<Pick<Signer, 'delivery' | 'inApp'>>;

/** A signer's status in words. Nothing is called sent until the mail server has accepted it. */
export function standingOf({ status, delivery, inApp }: Facts, pending: boolean): Standing {
  if (status === 'signed') return { label: 'Signed', icon: 'checkmark-outline', tone: 'success' };
  if (status === 'declined') return { label: 'Declined', icon: 'close-outline', tone: 'danger' };
  if (!pending) return { label: 'Did not sign', icon: 'remove-outline', tone: 'neutral' };
  if (status === 'waiting') return { label: 'Waiting', icon: 'time-outline', tone: 'neutral' };
  if (inApp) return { label: 'Your turn', icon: 'create-outline', tone: 'gold' };
  if (delivery === 'refused') return { label: 'Not delivered', icon: 'alert-circle-outline', tone: 'danger' };
  if (status === 'viewed') return { label: 'Viewed', icon: 'eye-outline', tone: 'info' };
  if (delivery === 'queued') return { label: 'Sending', icon: 'sync-outline', tone: 'warning' };
  return { label: 'Sent', icon: 'mail-outline', tone: 'info' };
}
