import { Badge, Card, IconBadge, Row, Stack, Text } from '@/components/ui';
import { isUnresolved, STATUS_LABELS } from '@/domain/maintenance/progress';
import type { MaintenanceRequest } from '@/domain/maintenance/records';
import { plural } from '@/domain/values/text';
import { useWhen } from '../messages/useWhen';
import { CATEGORY_ICONS, STATUS_LOOKS } from './looks';

export function RequestCard({ request }: { request: MaintenanceRequest }) {
  const { id, title, leaseTitle, category, status, urgency, photoKeys, createdAt } = request;
  const pressing = urgency === 'emergency' && isUnresolved(status);
  const facts = [photoKeys.length > 0 && plural(photoKeys.length, 'photo'), useWhen().briefly(createdAt)];
  return (
    <Card href={`/maintenance/${id}`} tone={pressing ? 'danger' : undefined}>
      <Row gap="md">
        <IconBadge icon={CATEGORY_ICONS[category]} tone={pressing ? 'danger' : 'info'} />
        <Stack gap="none" grow>
          <Text weight="semibold">{title}</Text>
          <Text variant="small" tone="secondary">
            {leaseTitle}
          </Text>
        </Stack>
      </Row>
      <Row wrap justify="between">
        <Row wrap>
          {pressing && <Badge label="Emergency" tone="danger" icon="warning-outline" />}
          <Badge label={STATUS_LABELS[status]} tone={STATUS_LOOKS[status].tone} />
        </Row>
        <Text variant="small" tone="secondary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Row>
    </Card>
  );
}
