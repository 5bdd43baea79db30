import { Card, LoadMore, QueryBoundary, Sheet, Text, Timeline, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { describeEvent } from '@/domain/signing/eventWords';
import { eventsOfRequest } from '@/domain/signing/queries';
import type { AuditEvent, SignatureRequest } from '@/domain/signing/records';
import { useFormat } from '@/hooks/useFormat';
import { usePaged } from '@/hooks/useRecords';
import { Hash } from '../Hash';

const LOOKS: Record<AuditEvent['type'], { icon: IconName; tone: Tone }> = {
  sent: { icon: 'lock-closed-outline', tone: 'info' },
  link_mailed: { icon: 'mail-outline', tone: 'neutral' },
  not_delivered: { icon: 'alert-circle-outline', tone: 'danger' },
  reminded: { icon: 'notifications-outline', tone: 'neutral' },
  address_corrected: { icon: 'at-outline', tone: 'warning' },
  viewed: { icon: 'eye-outline', tone: 'info' },
  consented: { icon: 'checkbox-outline', tone: 'info' },
  signed: { icon: 'create-outline', tone: 'success' },
  declined: { icon: 'close-outline', tone: 'danger' },
  voided: { icon: 'close-outline', tone: 'danger' },
  expired: { icon: 'time-outline', tone: 'warning' },
  completed: { icon: 'ribbon-outline', tone: 'success' },
  pdf_made: { icon: 'document-text-outline', tone: 'gold' },
  copy_mailed: { icon: 'mail-outline', tone: 'neutral' },
};

export function AuditSheet({ request, onClose }: { request: SignatureRequest; onClose: () => void }) {
  const format = useFormat();
  const query = usePaged(eventsOfRequest({ managerId: request.managerId, requestId: request.id }));
  const entryOf = (event: AuditEvent) => ({
    ...LOOKS[event.type],
    key: event.id,
    title: describeEvent(event),
    when: [format.instant(event.at), event.ip].filter(Boolean).join(' · '),
  });
  return (
    <Sheet title="Audit trail" onClose={onClose}>
      <Card gap="xs">
        <Text weight="semibold">Version {request.versionNumber}</Text>
        {request.status === 'completed' && (
          <Text selectable variant="small">
            Verification code {request.code}
          </Text>
        )}
        <Hash value={request.sha256} />
      </Card>
      <QueryBoundary query={query}>{(events) => <Timeline events={events.map(entryOf)} />}</QueryBoundary>
      <LoadMore query={query} />
    </Sheet>
  );
}
