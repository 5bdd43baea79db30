import { blocksOf } from '@/domain/document/blocks';
import { parseDocument } from '@/domain/document/parseDocument';
import type { LeaseVersion } from '@/domain/leases/records';
import { signatureLines, type SignatureLine } from '@/domain/signing/signatureLines';
import { signatoryOf } from '@/domain/signing/signerView';
import { formatInstant } from '@/domain/values/dates';
import { Frame } from '../Frame';
import { render } from '../render';
import type { Paper } from '../sheet';
import { buildCertificate, type Completion } from './certificate';
import { CertificatePages } from './CertificatePages';
import { LeaseText } from './LeaseText';

export interface PrintedLease {
  title: string;
  paper: Paper;
  version: Pick<LeaseVersion, 'number' | 'body' | 'sha256'>;
  /** Without it, the PDF is an unsigned copy that can be signed on paper. */
  completion?: Completion;
}

function datedOf({ signedAt }: SignatureLine, completion?: Completion) {
  if (!completion) return '\nDate: ______________________';
  const { timeZone, locale } = completion.request;
  return signedAt
    ? `Signed electronically ${formatInstant(signedAt, timeZone, locale)}`
    : 'Was not asked to sign this copy';
}

export function renderLease({ title, paper, version, completion }: PrintedLease): Promise<Buffer> {
  const document = parseDocument(version.body);
  const lines = signatureLines(document.signatures, completion?.signers.map(signatoryOf) ?? []);
  const footer = `Version ${version.number} · SHA-256 ${version.sha256}`;
  const content = {
    title,
    blocks: blocksOf(document),
    lines: lines.map((line) => ({ ...line, dated: datedOf(line, completion) })),
    certificate: completion && buildCertificate(completion, document.signatures),
  };
  return render(content, (printed, fonts) => {
    const frame = { paper, footer, fonts, header: printed.title };
    return (
      <>
        <Frame {...frame}>
          <LeaseText blocks={printed.blocks} lines={printed.lines} fonts={fonts} />
        </Frame>
        {printed.certificate && (
          <Frame {...frame}>
            <CertificatePages certificate={printed.certificate} fonts={fonts} />
          </Frame>
        )}
      </>
    );
  });
}
