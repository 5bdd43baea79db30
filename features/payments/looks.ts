import type { IconName, Option } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { DEBITS, type Rail } from '@/domain/payments/rails';
import type { PayoutState } from '@/domain/payments/records';

export const PAYOUT_LOOKS: Record<PayoutState, { tone: Tone; icon: IconName }> = {
  not_started: { tone: 'gold', icon: 'wallet-outline' },
  needs_information: { tone: 'warning', icon: 'create-outline' },
  in_review: { tone: 'info', icon: 'hourglass-outline' },
  ready: { tone: 'success', icon: 'checkmark-circle-outline' },
  restricted: { tone: 'danger', icon: 'pause-circle-outline' },
  not_served: { tone: 'neutral', icon: 'globe-outline' },
};

export const setupLabel = (state: PayoutState) =>
  state === 'not_started' ? 'Set up payouts' : 'Continue setup';

export const railOption = (value: Rail): Option<Rail> =>
  value === 'card'
    ? { value, icon: 'card-outline', label: 'Card', hint: 'Debit or credit · confirmed at once' }
    : {
        value,
        icon: 'business-outline',
        label: 'Bank transfer',
        hint: `${DEBITS[value].name} · clears in about ${DEBITS[value].businessDays} business days`,
      };
