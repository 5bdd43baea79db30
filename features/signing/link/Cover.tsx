import { Button, DetailRows, Divider, HeroPage, ListRow, Stack, Timeline } from '@/components/ui';
import type { Progress } from '@/domain/signing/signerView';
import { useFormat } from '@/hooks/useFormat';
import { isOwnTurn } from '../sign/checkedView';
import { standingOf } from '../standingOf';
import { downloadPdf } from './downloadPdf';

function getHeadline({ status, signer, sender, agreementNoun }: Progress) {
  const askSender = `${sender.name} can send it again. You can reach them at ${sender.email}.`;
  if (signer.status === 'declined') {
    return { title: 'You declined to sign', subtitle: `We have told ${sender.name}, with your reason.` };
  }
  if (status === 'voided') return { title: 'This request was canceled', subtitle: askSender };
  if (status === 'expired') return { title: 'This request has expired', subtitle: askSender };
  if (status === 'completed') {
    return {
      title: 'Everyone has signed',
      subtitle: `Each party also gets the signed ${agreementNoun} by e-mail.`,
    };
  }
  if (signer.status === 'signed') {
    return {
      title: 'You have signed',
      subtitle: 'We will e-mail you the finished PDF once everyone has signed.',
    };
  }
  return {
    title: `Your ${agreementNoun} is ready to sign`,
    subtitle: `Sent by ${sender.name} (${sender.email})`,
  };
}

interface Props {
  token: string;
  progress: Progress;
  onRead: () => void;
}

/** Where a request stands for one signer, before they read the lease and after they act on it. */
export function Cover({ token, progress, onRead }: Props) {
  const format = useFormat();
  const { title, status, code, signer, signers, expiresAt, versionNumber } = progress;
  const ownTurn = isOwnTurn(progress);
  const readable = status === 'pending' || status === 'completed';
  const order = signers.map((each) => {
    const { label, icon, tone } = standingOf(each, status === 'pending');
    const isSelf = each.id === signer.id;
    const when = each.signedAt
      ? `Signed ${format.instant(each.signedAt)}`
      : isSelf && ownTurn
        ? 'Your turn'
        : label;
    return { key: each.id, title: isSelf ? `${each.name} (you)` : each.name, when, icon, tone };
  });

  return (
    <HeroPage {...getHeadline(progress)}>
      <ListRow
        icon={code ? 'ribbon-outline' : 'document-text-outline'}
        tone={code ? 'success' : 'gold'}
        title={title}
        subtitle={ownTurn ? `Sign by ${format.day(expiresAt)}` : `Version ${versionNumber}`}
      />
      {readable && (
        <Stack gap="sm">
          {code && <Button variant="gold" {...downloadPdf(token, 'Download signed PDF')} />}
          <Button
            variant={ownTurn ? 'gold' : 'secondary'}
            label={ownTurn ? 'Review and sign' : `Read the ${progress.agreementNoun}`}
            onPress={onRead}
          />
        </Stack>
      )}
      <Divider />
      <Timeline events={order} />
      {code && <DetailRows rows={[{ label: 'Verification code', value: code }]} />}
    </HeroPage>
  );
}
