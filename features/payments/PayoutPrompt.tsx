import { Banner } from '@/components/ui';
import { getPayoutPrompt } from '@/domain/payments/operations';
import { awaitsOwner, PAYOUT_WORDS } from '@/domain/payments/payoutStates';
import { useRead } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { call } from '@/lib/call';
import { PAYOUT_LOOKS, setupLabel } from './looks';

/** For one owner, or else for the first whose tenants cannot pay online. */
export function PayoutPrompt({ lessorId = null }: { lessorId?: string | null }) {
  const user = useUser();
  const ask = user.role === 'manager' ? () => call(getPayoutPrompt, { lessorId }) : null;
  const prompt = useRead(['payoutPrompt', lessorId], ask).data;
  if (!prompt) return null;

  const { state, name } = prompt;
  const isOwn = prompt.lessorId === user.id;
  return (
    <Banner
      {...PAYOUT_LOOKS[state]}
      title={isOwn ? 'Collect rent online' : `Collect rent online for ${name}`}
      message={PAYOUT_WORDS[state].meaning}
      secondaryAction={{
        label: awaitsOwner(state) ? setupLabel(state) : 'See payouts',
        href: `/payouts/${prompt.lessorId}`,
      }}
    />
  );
}
