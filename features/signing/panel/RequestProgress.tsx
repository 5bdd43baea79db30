import { useState } from 'react';
import { Banner, Button, ButtonRow, ListCard, QueryBoundary, Section } from '@/components/ui';
import type { SignatureRequest, Signer } from '@/domain/signing/records';
import { statusAt } from '@/domain/signing/signing';
import { useFormat } from '@/hooks/useFormat';
import { now } from '@/lib/services';
import { SignedPdfButton } from '../SignedPdfButton';
import { useSigners } from '../useSigners';
import { AuditSheet } from './AuditSheet';
import { SignerRow } from './SignerRow';
import { VoidSheet } from './VoidSheet';

const ENDINGS = { pending: 'expires', completed: 'completed', voided: 'voided', expired: 'expired' };

function Ending({ request: { status, reason }, signers }: { request: SignatureRequest; signers: Signer[] }) {
  if (status !== 'voided')
    return <Banner tone="warning" title="The request expired before everyone signed" />;
  const decliner = signers.find((signer) => signer.status === 'declined');
  const title = decliner ? `${decliner.name} declined to sign` : 'You voided this request';
  return <Banner tone={decliner ? 'warning' : 'neutral'} title={title} message={reason && `“${reason}”`} />;
}

export function RequestProgress({ request }: { request: SignatureRequest }) {
  const format = useFormat();
  const query = useSigners(request, { live: true });
  const [sheet, setSheet] = useState<'audit' | 'void' | null>(null);
  const close = () => setSheet(null);
  const status = statusAt(request, now());
  const pending = status === 'pending';
  const hint = `Version ${request.versionNumber}, ${ENDINGS[status]} ${format.day(request.closedAt ?? request.expiresAt)}`;

  return (
    <Section
      title="Signatures"
      hint={hint}
      action={{ label: 'Audit trail', onPress: () => setSheet('audit') }}
    >
      <QueryBoundary query={query}>
        {(signers) => (
          <>
            {(status === 'voided' || status === 'expired') && <Ending request={request} signers={signers} />}
            <ListCard label="Signers">
              {signers.map((signer) => (
                <SignerRow key={signer.id} signer={signer} pending={pending} />
              ))}
            </ListCard>
            <ButtonRow>
              {request.status === 'pending' && (
                <Button variant="secondary" label="Void" needsConnection onPress={() => setSheet('void')} />
              )}
              {status === 'completed' && <SignedPdfButton leaseId={request.leaseId} />}
            </ButtonRow>
          </>
        )}
      </QueryBoundary>
      {sheet === 'audit' && <AuditSheet request={request} onClose={close} />}
      {sheet === 'void' && <VoidSheet signatureRequestId={request.id} onClose={close} />}
    </Section>
  );
}
