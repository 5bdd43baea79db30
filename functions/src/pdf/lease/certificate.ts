import type { SignatureBlock } from '@/domain/document/document';
import { describeEvent } from '@/domain/signing/eventWords';
import type { AuditEvent, Signer } from '@/domain/signing/records';
import { roleLabel } from '@/domain/signing/signatureLines';
import type { Signing } from '@/domain/signing/signing';
import { formatInstant, type Instant } from '@/domain/values/dates';
import type { LabeledValues, PdfPart } from '../sheet';

export interface Completion extends Signing {
  events: AuditEvent[];
  verifyUrl: string;
  sealed: boolean;
}

const inUtc = (instant: Instant) => `${instant.slice(0, 10)} ${instant.slice(11, 19)}`;

function evidenceOf({ email, inApp, ip, signature }: Signer, signedAt: string): LabeledValues {
  return [
    ['E-mail', email],
    [
      'Identified by',
      inApp ? 'Signing in to their Leasemoor account' : 'A private link sent to that address',
    ],
    ['Signed', `${signedAt}, with a ${signature?.mark.kind} signature`],
    ['IP address', ip || 'Not recorded'],
    ['Device', signature?.device || 'Not recorded'],
    ['SHA-256 signed', signature?.sha256 ?? ''],
  ];
}

function buildAuditTrail({ events, sealed }: Completion): PdfPart[] {
  const protection = sealed
    ? 'This PDF is digitally sealed, so a PDF reader can show whether it has been changed.'
    : 'This PDF carries no digital seal; the Verify page can confirm that a copy is unchanged.';
  return [
    { kind: 'heading', text: 'Audit trail' },
    {
      kind: 'table',
      columns: [
        { label: 'Time (UTC)', weight: 5 },
        { label: 'Event', weight: 12 },
        { label: 'IP address', weight: 4 },
        { label: 'Chain', weight: 3 },
      ],
      rows: events.map((event) => [inUtc(event.at), describeEvent(event), event.ip, event.hash.slice(0, 8)]),
    },
    {
      kind: 'note',
      text: `Each event holds the hash of the one before it, starting from the document’s. ${protection}\nLast hash: ${events.at(-1)?.hash}`,
    },
  ];
}

function buildConsentRecord({ request }: Completion): PdfPart[] {
  return [
    { kind: 'heading', text: 'What each signer agreed to' },
    ...request.consent.disclosures.map(
      ({ title, text }) => ({ kind: 'note', text: `${title}. ${text}` }) as const,
    ),
    { kind: 'text', text: `“${request.consent.statement}”` },
  ];
}

/** The content of the certificate of completion. */
export function buildCertificate(completion: Completion, blocks: readonly SignatureBlock[]) {
  const { request, signers, verifyUrl } = completion;
  const local = (instant: Instant | null) =>
    instant ? formatInstant(instant, request.timeZone, request.locale) : '';
  const summary: LabeledValues = [
    ['Document', `${request.title}, version ${request.versionNumber}`],
    ['Document SHA-256', request.sha256],
    ['Sent by', `${request.sender.name}, ${request.sender.email}`],
    ['Sent', local(request.sentAt)],
    ['Completed', local(request.closedAt)],
  ];
  return {
    code: request.code,
    verifyUrl,
    summary,
    signers: signers.map((signer) => ({
      name: signer.name,
      role: roleLabel(blocks, signer.role),
      mark: signer.signature?.mark,
      evidence: evidenceOf(signer, local(signer.signedAt)),
    })),
    trail: buildAuditTrail(completion),
    consent: buildConsentRecord(completion),
  };
}
export type Certificate = ReturnType<typeof buildCertificate>;
