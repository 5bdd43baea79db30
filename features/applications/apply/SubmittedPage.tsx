import { useState } from 'react';
import { Banner, Button, confirm, HeroPage } from '@/components/ui';
import type { OwnApplication } from '@/domain/applications/applicantView';
import { withdrawAuthorization } from '@/domain/applications/operations';
import type { Offer } from '@/domain/applications/records';
import { WITHDRAWAL } from '@/domain/applications/wording';
import { useOperation } from '@/hooks/useOperation';
import { AuthorizationSheet } from './AuthorizationSheet';
import { OfferRow } from './OfferRow';

const TITLES: Partial<Record<OwnApplication['stage'], string>> = {
  approved: 'Your application is approved',
  conditional: 'Approved with conditions',
  declined: 'Your application was declined',
};

interface Props {
  token: string;
  offer: Offer;
  application: OwnApplication;
}

export function SubmittedPage({
  token,
  offer,
  application: { stage, email, consent, authorization },
}: Props) {
  const [authorizing, setAuthorizing] = useState(false);
  const withdrawing = useOperation(withdrawAuthorization);
  const decided = TITLES[stage];

  async function withdraw() {
    const sure = await confirm({
      title: 'Withdraw your authorization?',
      message: WITHDRAWAL,
      confirmLabel: 'Withdraw',
    });
    if (sure) await withdrawing.mutateAsync({ token });
  }

  return (
    <HeroPage
      title={decided ?? 'Your application is in'}
      subtitle={decided ? `The details were e-mailed to ${email}.` : `The decision will come to ${email}.`}
    >
      {!decided && !consent && (
        <Banner
          tone="gold"
          icon="shield-outline"
          title="One more step"
          message={`${offer.manager.name} can check your credit and background only if you authorize it.`}
          action={{ label: 'Review authorization', onPress: () => setAuthorizing(true) }}
        />
      )}
      <OfferRow offer={offer} />
      {!decided && consent && (
        <>
          <Banner
            tone="success"
            title="You have authorized screening"
            message="The agency may contact you to confirm who you are."
          />
          <Button variant="ghost" label="Withdraw authorization" needsConnection onPress={withdraw} />
        </>
      )}
      {authorizing && (
        <AuthorizationSheet
          token={token}
          authorization={authorization}
          onClose={() => setAuthorizing(false)}
        />
      )}
    </HeroPage>
  );
}
