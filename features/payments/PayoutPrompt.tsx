import { ListCard, ListRow } from '@/components/ui';
import { getPayoutPrompt } from '@/domain/payments/operations';
import { awaitsOwner, PAYOUT_WORDS } from '@/domain/payments/payoutStates';
import { useRead } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { call } from '@/lib/call';
import { PAYOUT_LOOKS } from './looks';

/** Prompts for `lessorId`, or without it for the first owner who cannot be paid online. Managers only. */
export function PayoutPrompt({ lessorId = null }: { lessorId?: string | null }) {
  const user = useUser();
  const fetchPrompt = user.role === 'manager' ? () => call(getPayoutPrompt, { lessorId }) : null;
  const prompt = useRead(['payoutPrompt', lessorId], fetchPrompt).data;
  if (!prompt) return null;
  const { state, name } = prompt;
  const tenants = prompt.lessorId === user.id ? 'Your tenants' : `Tenants of ${name}`;
  return (
    <ListCard>
      <ListRow
        {...PAYOUT_LOOKS[state]}
        title={awaitsOwner(state) ? 'Set up payouts' : `Payouts ${PAYOUT_WORDS[state].label.toLowerCase()}`}
        subtitle={`${tenants} cannot pay online ${state === 'restricted' ? 'right now' : 'yet'}`}
        href={`/payouts/${prompt.lessorId}`}
      />
    </ListCard>
  );
}
