import { Banner } from '@/components/ui';
import { usePushPermission } from './usePush';

/** The system shows its permission prompt only once, so this banner explains the purpose first. */
export function PushPrompt() {
  const { permission, requestPermission } = usePushPermission();
  if (permission !== 'undetermined') return null;
  return (
    <Banner
      icon="notifications-outline"
      message="Hear about messages, repairs and payments as they happen."
      action={{ label: 'Turn on notifications', onPress: requestPermission }}
    />
  );
}
