import { Banner, Button, Card } from '@/components/ui';
import { emailPayoutLink, startPayoutSetup } from '@/domain/payments/operations';
import { PAYOUT_LINK_DAYS } from '@/domain/payments/payoutStates';
import type { PayoutAccount } from '@/domain/payments/records';
import type { Lessor } from '@/domain/properties/records';
import { useFormat } from '@/hooks/useFormat';
import { useOperation } from '@/hooks/useOperation';
import { call } from '@/lib/call';
import { returnTo, visitHostedPage } from '@/lib/hostedPage';
import { setupLabel } from '../looks';
import { SetupSteps } from './SetupSteps';

function Invitation({ email, sentAt, delivery }: NonNullable<PayoutAccount['invitation']>) {
  const { day } = useFormat();
  if (delivery === 'undeliverable') {
    return (
      <Banner
        tone="danger"
        title="Not delivered"
        message={`${email} refused the link. Correct the owner’s address, then send it again.`}
      />
    );
  }
  return delivery === 'delayed' ? (
    <Banner tone="warning" title="Not sent yet" message={`Mail to ${email} is delayed. We keep trying.`} />
  ) : (
    <Banner
      icon="mail-outline"
      title="Link sent"
      message={`To ${email} on ${day(sentAt)}. It works for ${PAYOUT_LINK_DAYS} days.`}
    />
  );
}

interface Props extends Pick<PayoutAccount, 'state' | 'invitation'> {
  owner: Lessor;
  onBack: () => unknown;
}

export function SetupActions({ owner, state, invitation, onBack }: Props) {
  const lessorId = owner.id;
  const isOwn = lessorId === owner.managerId;
  const emailing = useOperation(emailPayoutLink);

  async function setUp() {
    const { url } = await call(startPayoutSetup, { lessorId, returnTo });
    await visitHostedPage(url, onBack);
  }

  return (
    <Card gap="lg">
      <SetupSteps />
      {invitation && <Invitation {...invitation} />}
      {!isOwn && (
        <Button
          needsConnection
          icon="mail-outline"
          label={invitation ? 'Send a new link' : 'E-mail the owner a link'}
          onPress={() => emailing.mutateAsync({ lessorId })}
        />
      )}
      <Button
        needsConnection
        variant={isOwn ? 'primary' : 'secondary'}
        label={setupLabel(state)}
        onPress={setUp}
      />
    </Card>
  );
}
