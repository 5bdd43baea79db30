import { useOnline } from '@/hooks/useOnline';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBanner({ note = 'Showing what is saved on this device.' }: { note?: string }) {
  const { tones } = useTheme();
  if (useOnline()) return null;
  return (
    <Row role="alert" justify="center" padding="sm" style={{ backgroundColor: tones.warning.tint }}>
      <Icon name="cloud-offline-outline" size={16} tone="warning" />
      <Text variant="small" weight="medium" tone="warning">
        You are offline. {note}
      </Text>
    </Row>
  );
}
