import { router, useLocalSearchParams } from 'expo-router';
import { Banner, Button, QueryScreen, Row, Screen, Text } from '@/components/ui';
import { DISCLAIMER } from '@/domain/document/document';
import { isEditable } from '@/domain/leases/status';
import { getUnsignedPdf } from '@/domain/signing/operations';
import { useScreenSize } from '@/hooks/useScreenSize';
import { call } from '@/lib/call';
import { saveFile } from '@/lib/files';
import { Contents } from '../../document/Contents';
import { Paper } from '../../document/Paper';
import { usePaper } from '../../document/usePaper';
import { SignedPdfButton } from '../../signing/SignedPdfButton';
import { useSignatories } from '../../signing/useSigners';
import { useSaveTemplate } from '../../templates/useSaveTemplate';
import { useLeaseText, type LeaseText } from '../useLeaseText';

function titleOf({ lease, version }: LeaseText) {
  if (version.id === lease.signedVersionId) return 'Signed lease';
  return version.frozen ? `Sent v${version.number}` : `Draft v${version.number}`;
}

function Document(text: LeaseText) {
  const { lease, version } = text;
  const { paper, attachScroller, jumpTo } = usePaper(version.body);
  const signatories = useSignatories(lease, version.id);
  const { saveTemplate, templateSheet } = useSaveTemplate(text);
  const { isWide } = useScreenSize();
  const path = `/leases/${lease.id}` as const;
  const isLatest = version.id === lease.latestVersionId;
  const isSignedVersion = version.id === lease.signedVersionId && !lease.signedElsewhere;
  const editable = isLatest && isEditable(lease);
  const canSend = editable && (lease.status === 'draft' || !version.frozen);

  return (
    <Screen
      title={titleOf(text)}
      subtitle={lease.title}
      onBack={() => router.dismissTo(path)}
      scrollRef={attachScroller}
      actions={[editable && { label: 'Edit text', icon: 'create-outline', href: `${path}/edit` }]}
      menu={[
        editable && { label: 'Change answers', icon: 'options-outline', href: `${path}/answers` },
        version.number > 1 && {
          label: 'See what changed',
          icon: 'git-compare-outline',
          href: `${path}/compare?to=${version.number}`,
        },
        saveTemplate,
        !isSignedVersion && {
          label: 'Download unsigned PDF',
          icon: 'download-outline',
          needsConnection: true,
          onPress: () => call(getUnsignedPdf, { versionId: version.id }).then(saveFile),
        },
      ]}
      footer={
        <Row justify="between">
          <Contents paper={paper} jumpTo={jumpTo} />
          {canSend && <Button grow={!isWide} label="Send for signature" href={`${path}/send`} />}
          {isSignedVersion && <SignedPdfButton leaseId={lease.id} />}
          {!canSend && !isSignedVersion && (
            <Text variant="small" tone="secondary">
              Version {version.number} of {lease.latestVersionNumber}
            </Text>
          )}
        </Row>
      }
    >
      {editable && (
        <Banner tone="gold" icon="information-circle-outline" message={DISCLAIMER}>
          <Text variant="small" weight="semibold">
            Saved. {version.summary}.
          </Text>
        </Banner>
      )}
      <Paper paper={paper} signatories={signatories} />
      {templateSheet}
    </Screen>
  );
}

export function DocumentScreen() {
  const { id, version } = useLocalSearchParams<{ id: string; version?: string }>();
  return (
    <QueryScreen title="Lease" back={`/leases/${id}`} query={useLeaseText(id, Number(version) || undefined)}>
      {(text) => <Document {...text} />}
    </QueryScreen>
  );
}
