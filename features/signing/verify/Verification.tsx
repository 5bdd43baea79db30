import { Banner, Card, Section, Timeline } from '@/components/ui';
import type { OutputOf } from '@/domain/data/operation';
import type { verifyCertificate } from '@/domain/signing/operations';
import { formatInstant } from '@/domain/values/dates';
import { useFormat } from '@/hooks/useFormat';
import { Hash } from '../Hash';
import { FileCheck } from './FileCheck';

const INTACT = {
  tone: 'success',
  icon: 'shield-checkmark-outline',
  title: 'Signed and unchanged',
  message: 'Every signer signed the text with this hash, and the audit trail is unbroken.',
} as const;
const BROKEN = {
  tone: 'danger',
  title: 'This record does not verify',
  message: 'The stored text or its audit trail no longer matches the hash that was signed.',
} as const;

export function Verification({ record }: { record: NonNullable<OutputOf<typeof verifyCertificate>> }) {
  const { locale } = useFormat();
  // The lease's own time zone, so that these read the same as on the certificate.
  const when = (instant: string) => formatInstant(instant, record.timeZone, locale);
  const signatures = record.signatures.map(({ role, signedAt }, index) => ({
    key: String(index),
    title: `${role} signed`,
    when: when(signedAt),
    icon: 'checkmark-outline' as const,
    tone: 'success' as const,
  }));
  const sent = {
    key: 'sent',
    title: 'Sent for signature',
    when: when(record.sentAt),
    icon: 'mail-outline',
  } as const;

  return (
    <>
      <Banner {...(record.intact ? INTACT : BROKEN)}>
        <Hash value={record.sha256} />
      </Banner>
      <Section title="Signing times">
        <Card>
          <Timeline events={[sent, ...signatures]} />
        </Card>
      </Section>
      {record.pdfSha256 && <FileCheck sha256={record.pdfSha256} />}
    </>
  );
}
