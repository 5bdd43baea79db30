import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useSavedSince } from '@/hooks/useSavedSince';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBanner({ note }: { note?: string }) {
  const { tones } = useTheme();
  const format = useFormat();
  const online = useOnline();
  const savedSince = useSavedSince();
  if (online && !savedSince) return null;
  return (
    <Row role="alert" justify="center" padding="sm" style={{ backgroundColor: tones.warning.tint }}>
      <Icon name="cloud-offline-outline" size={16} tone="warning" />
      <Text variant="small" weight="medium" tone="warning">
        {online ? 'Leasemoor cannot be reached. ' : 'You are offline. '}
        {note ?? (savedSince && `Showing what was saved ${format.instant(savedSince)}.`)}
      </Text>
    </Row>
  );
}
