import { useLocalSearchParams } from 'expo-router';
import { Banner, ButtonRow, QueryScreen, Screen } from '@/components/ui';
import { leases, leaseVersions, type Lease } from '@/domain/leases/records';
import { useRecord } from '@/hooks/useRecords';
import { Contents } from '../../document/Contents';
import { Paper } from '../../document/Paper';
import { usePaper } from '../../document/usePaper';
import { SignedPdfButton } from '../../signing/SignedPdfButton';

const PAGE = { title: 'Your lease', back: '/my-lease' };

function SignedText({ lease, body }: { lease: Lease; body: string }) {
  const { paper, attachScroller, jumpTo } = usePaper(body);
  const footer = (
    <ButtonRow>
      <Contents paper={paper} jumpTo={jumpTo} />
      {!lease.signedElsewhere && <SignedPdfButton leaseId={lease.id} />}
    </ButtonRow>
  );
  const origin = lease.signedElsewhere
    ? 'Your manager added this text from a lease that was signed elsewhere.'
    : 'This is the text that everyone signed. The signatures are in the PDF.';
  return (
    <Screen {...PAGE} subtitle={lease.title} scrollRef={attachScroller} footer={footer}>
      <Banner message={origin} />
      <Paper paper={paper} />
    </Screen>
  );
}

function SignedVersion({ lease }: { lease: Lease }) {
  const version = useRecord(leaseVersions, lease.signedVersionId);
  return (
    <QueryScreen {...PAGE} query={lease.signedVersionId ? version : { ...version, data: null }}>
      {({ body }) => <SignedText lease={lease} body={body} />}
    </QueryScreen>
  );
}

export function SignedLeaseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen {...PAGE} query={useRecord(leases, id)}>
      {(lease) => <SignedVersion lease={lease} />}
    </QueryScreen>
  );
}
