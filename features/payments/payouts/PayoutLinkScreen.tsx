import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { Banner, Button, HeroPage, QueryBoundary } from '@/components/ui';
import { hasCode } from '@/domain/errors/AppError';
import { followPayoutLink, readPayoutLink } from '@/domain/payments/operations';
import { awaitsOwner, PAYOUT_WORDS } from '@/domain/payments/payoutStates';
import { call } from '@/lib/call';
import { visitHostedPage } from '@/lib/hostedPage';
import { PAYOUT_LOOKS, setupLabel } from '../looks';
import { SetupSteps } from './SetupSteps';

/** Where an owner with no account lands from the e-mailed link. */
export function PayoutLinkScreen() {
  const { '#': token = '' } = useLocalSearchParams<{ '#'?: string }>();
  const link = useQuery({
    queryKey: ['linkToPayouts', token],
    queryFn: () => call(readPayoutLink, { token }),
  });

  async function setUp() {
    const { url } = await call(followPayoutLink, { token });
    await visitHostedPage(url, link.refetch);
  }

  if (hasCode(link.error, 'payout_link_expired'))
    return <HeroPage title="Link expired" subtitle={link.error.message} />;
  return (
    <HeroPage
      title="Your rent payouts"
      subtitle={link.data && `For ${link.data.ownerName}, managed by ${link.data.managerName}`}
    >
      <QueryBoundary query={link}>
        {({ state }) => (
          <>
            {state !== 'not_started' && (
              <Banner
                {...PAYOUT_LOOKS[state]}
                title={PAYOUT_WORDS[state].label}
                message={PAYOUT_WORDS[state].meaning}
              />
            )}
            {awaitsOwner(state) && (
              <>
                <SetupSteps />
                <Button needsConnection variant="gold" label={setupLabel(state)} onPress={setUp} />
              </>
            )}
          </>
        )}
      </QueryBoundary>
    </HeroPage>
  );
}
