import { useState } from 'react';
import { HeroPage, PublicPage, QueryBoundary } from '@/components/ui';
import { hasCode } from '@/domain/errors/AppError';
import { markViewed, openSigningLink, signByLink } from '@/domain/signing/operations';
import { useOperation } from '@/hooks/useOperation';
import { useRead } from '@/hooks/useRecords';
import { call } from '@/lib/call';
import { isOwnTurn, withShownHash, type CheckedView } from '../sign/checkedView';
import { SigningDocument } from '../sign/SigningDocument';
import { Cover } from './Cover';
import { DeclineSheet } from './DeclineSheet';
import { downloadPdf } from './downloadPdf';
import { NewLinkPage } from './NewLinkPage';

function OpenLink({ token, view }: { token: string; view: CheckedView }) {
  const [reading, setReading] = useState(false);
  const [declining, setDeclining] = useState(false);
  const signing = useOperation(signByLink);
  const viewing = useOperation(markViewed);
  const { progress, body } = view;

  function read() {
    setReading(true);
    if (progress.signer.status === 'sent') viewing.mutate({ token });
  }

  if (!reading || body === null) return <Cover token={token} progress={progress} onRead={read} />;
  return (
    <>
      <SigningDocument
        page={PublicPage}
        view={{ ...view, body }}
        onSign={(signature) => signing.mutateAsync({ token, ...signature }).then(() => setReading(false))}
        menu={[
          downloadPdf(token, 'Download a PDF copy'),
          isOwnTurn(progress) && {
            label: 'Decline to sign',
            icon: 'close-circle-outline',
            destructive: true,
            onPress: () => setDeclining(true),
          },
        ]}
      />
      {declining && (
        <DeclineSheet token={token} sender={progress.sender.name} onClose={() => setDeclining(false)} />
      )}
    </>
  );
}

export function SigningLinkScreen({ token }: { token: string }) {
  const query = useRead(
    ['link', 'signing', token],
    token ? () => call(openSigningLink, { token }).then(withShownHash) : null,
  );
  if (!token || hasCode(query.error, 'signing_link_dead', 'invalid'))
    return <NewLinkPage hadLink={Boolean(token)} />;
  if (query.data) return <OpenLink token={token} view={query.data} />;
  return (
    <HeroPage title="Opening your lease">
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </HeroPage>
  );
}
