import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useLeaveGuard } from '@/components/forms';
import { Banner, Button, confirm, ListCard, ListRow, Screen, Text } from '@/components/ui';
import { parseDocument } from '@/domain/document/parseDocument';
import { messageOf } from '@/domain/errors/AppError';
import type { Lease, LeaseVersion } from '@/domain/leases/records';
import { inviteesFrom } from '@/domain/signing/invitees';
import { getUnsignedPdf, sendForSignature } from '@/domain/signing/operations';
import type { Invitee } from '@/domain/signing/records';
import { DAYS_TO_SIGN } from '@/domain/signing/senderSteps';
import { useOperation } from '@/hooks/useOperation';
import { useRequestId } from '@/hooks/useRequestId';
import { call } from '@/lib/call';
import { saveFile } from '@/lib/files';
import { BeforeYouSend } from '../../leases/checklist/BeforeYouSend';
import { useReadiness } from '../../leases/checklist/useReadiness';
import { SignerList } from './SignerList';

const confirmReplacing = ({ number }: LeaseVersion) =>
  confirm({
    title: 'Void the request that is out?',
    message: `Sending version ${number} voids it, with any signatures so far. Everyone will be asked to sign again.`,
    confirmLabel: 'Void and send',
    destructive: true,
  });

export function SendForm({ lease, version }: { lease: Lease; version: LeaseVersion }) {
  const { requestId } = useRequestId();
  const { ready, data: checklist } = useReadiness(lease);
  const sending = useOperation(sendForSignature);
  const blocks = useMemo(() => parseDocument(version.body).signatures, [version.body]);
  const [changed, setChanged] = useState<Invitee[] | null>(null);
  const leave = useLeaveGuard(changed !== null);
  const signers = changed ?? inviteesFrom(version.parties);
  const back = `/leases/${lease.id}` as const;

  async function send() {
    const replaces = lease.signatureRequestId;
    // A frozen version cannot replace anything, and the server says why.
    if (replaces && !version.frozen && !(await confirmReplacing(version))) return;
    const onSuccess = () => leave(() => router.dismissTo(back));
    sending.mutate({ requestId, versionId: version.id, signers, replaces }, { onSuccess });
  }

  const footer = (
    <>
      {sending.error && <Banner tone="danger" message={messageOf(sending.error)} />}
      {checklist && !ready && (
        <Text variant="small" tone="secondary" align="center">
          Finish “Before you send” first.
        </Text>
      )}
      <Button
        label={`Send version ${version.number}`}
        icon="paper-plane-outline"
        needsConnection
        disabled={!ready}
        busy={sending.isPending}
        onPress={send}
      />
    </>
  );
  return (
    <Screen title="Send for signature" subtitle={lease.title} back={back} width="form" footer={footer}>
      <ListCard>
        <ListRow
          icon="lock-closed-outline"
          tone="gold"
          title={`Version ${version.number}`}
          subtitle={`Sending freezes this text. Signers have ${DAYS_TO_SIGN} days.`}
          href={`${back}/document`}
        />
      </ListCard>
      <BeforeYouSend lease={lease} />
      <SignerList invitees={signers} blocks={blocks} onChange={setChanged} />
      <Button
        variant="ghost"
        icon="print-outline"
        label="Download to sign on paper"
        needsConnection
        onPress={() => call(getUnsignedPdf, { versionId: version.id }).then(saveFile)}
      />
    </Screen>
  );
}
