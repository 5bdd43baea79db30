import { useState } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { ActionMenu, Banner, Button, Row, type MenuItem, type PublicPage } from '@/components/ui';
import type { SignatureInput } from '@/domain/signing/operations';
import { Contents } from '../../document/Contents';
import { Paper } from '../../document/Paper';
import { SIGNATURE_LINES, usePaper } from '../../document/usePaper';
import { Hash } from '../Hash';
import { isOwnTurn, type CheckedView } from './checkedView';
import { SignSheet } from './SignSheet';

interface Props {
  page: typeof PublicPage;
  view: CheckedView & { body: string };
  menu?: (MenuItem | false)[];
  onSign: (signature: SignatureInput) => Promise<unknown>;
}

const MATCHES = {
  tone: 'success',
  icon: 'shield-checkmark-outline',
  title: 'Unchanged since it was sent',
} as const;
const DIFFERS = {
  tone: 'danger',
  title: 'Signing is blocked',
  message: 'This text does not match the version that was sent. Ask the sender to send it again.',
} as const;

const isNearEnd = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) =>
  contentOffset.y > contentSize.height - 1.5 * layoutMeasurement.height;

/** The lease to read, under a bar that always leads to the signature. */
export function SigningDocument({
  page: Page,
  view: { progress, body, shownHash },
  menu = [],
  onSign,
}: Props) {
  const { paper, attachScroller, jumpTo } = usePaper(body);
  const [reachedEnd, setReachedEnd] = useState(false);
  const [signing, setSigning] = useState(false);
  const matches = shownHash === progress.sha256;
  const maySign = matches && isOwnTurn(progress);
  const begin = { icon: 'create-outline', needsConnection: true, onPress: () => setSigning(true) } as const;

  function goToSignatures() {
    jumpTo(SIGNATURE_LINES);
    setReachedEnd(true);
  }

  const lead =
    maySign && reachedEnd
      ? { ...begin, label: 'Sign' }
      : { label: maySign ? 'Go to signature' : 'Signatures', onPress: goToSignatures };

  return (
    <Page
      title={progress.title}
      subtitle={`Version ${progress.versionNumber}, from ${progress.sender.name}`}
      width="form"
      offlineNote="Signing needs a connection."
      scrollRef={attachScroller}
      onScroll={({ nativeEvent }) => isNearEnd(nativeEvent) && setReachedEnd(true)}
      footer={
        <Row>
          <Contents paper={paper} jumpTo={jumpTo} />
          <Button grow variant={maySign ? 'gold' : 'secondary'} {...lead} />
          <ActionMenu items={menu} />
        </Row>
      }
    >
      <Banner {...(matches ? MATCHES : DIFFERS)}>
        <Hash value={shownHash} />
      </Banner>
      <Paper
        paper={paper}
        signatories={progress.signers}
        onLine={{ signerId: progress.signer.id, control: maySign && <Button label="Sign here" {...begin} /> }}
      />
      <SignSheet
        visible={signing && maySign}
        progress={progress}
        onSign={(mark) => onSign({ mark, consented: true, shownHash })}
        onClose={() => setSigning(false)}
      />
    </Page>
  );
}
