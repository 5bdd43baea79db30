import { Banner } from '@/components/ui';
import { usePushPermission } from './usePush';

/** Asks where the reason is plain, since the system lets an app ask only once. */
export function PushPrompt() {
  const { permission, ask } = usePushPermission();
  if (permission !== 'undetermined') return null;
  return (
    <Banner
      icon="notifications-outline"
      message="Hear about messages, repairs and payments as they happen."
      action={{ label: 'Turn on notifications', onPress: ask }}
    />
  );
}
