import { useState } from 'react';
import { ActionMenu, Avatar, Badge, Button, Row, Stack, Text, toast } from '@/components/ui';
import { remindSigner } from '@/domain/signing/operations';
import type { Signer } from '@/domain/signing/records';
import { useFormat } from '@/hooks/useFormat';
import { useOperation } from '@/hooks/useOperation';
import { Hash } from '../Hash';
import { standingOf } from '../standingOf';
import { AddressSheet } from './AddressSheet';

export function SignerRow({ signer, pending }: { signer: Signer; pending: boolean }) {
  const format = useFormat();
  const reminding = useOperation(remindSigner);
  const [correcting, setCorrecting] = useState(false);
  const { id, requestId, name, email, status, inApp, delivery, signedAt, signature } = signer;
  const awaitsLink = pending && !inApp && !signature;

  const correct = {
    label: 'Correct address',
    icon: 'at-outline',
    onPress: () => setCorrecting(true),
  } as const;
  const remind = {
    label: 'Send a reminder',
    icon: 'notifications-outline',
    needsConnection: true,
    async onPress() {
      await reminding.mutateAsync({ signatureRequestId: requestId, signerId: id });
      toast.success(`A reminder is on its way to ${name}`);
    },
  } as const;

  return (
    <Stack padding="lg" role="group" aria-label={name}>
      <Row gap="md" align="start">
        <Avatar name={name} />
        <Stack gap="none" grow>
          <Text weight="semibold" align="left">
            {name}
          </Text>
          <Stack gap="sm">
            <Text variant="small" tone="secondary">
              {inApp ? 'You, in the app' : email}
            </Text>
            <Row wrap>
              <Badge {...standingOf(signer, pending)} />
              {signedAt && <Text variant="small">{format.instant(signedAt)}</Text>}
            </Row>
            {signature && <Hash value={signature.sha256} />}
          </Stack>
        </Stack>
        {awaitsLink && (
          <ActionMenu label={`Actions for ${name}`} items={[status !== 'waiting' && remind, correct]} />
        )}
      </Row>
      {awaitsLink && delivery === 'refused' && <Button {...correct} />}
      {correcting && <AddressSheet signer={signer} onClose={() => setCorrecting(false)} />}
    </Stack>
  );
}
