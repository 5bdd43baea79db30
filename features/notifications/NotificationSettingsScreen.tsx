import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { SwitchInput } from '@/components/forms';
import { Banner, Card, Screen, Section, toast } from '@/components/ui';
import { NOTIFICATION_TOPICS, users, type NotificationTopic } from '@/domain/account/records';
import { useOnline } from '@/hooks/useOnline';
import { useUser } from '@/hooks/useUser';
import { updateOwn } from '@/lib/records';
import { services } from '@/lib/services';
import { PushPrompt } from './PushPrompt';
import { TOPICS } from './topics';
import { usePushPermission } from './usePush';

function TopicSwitches({ label, field }: { label: string; field: 'mutedEmail' | 'mutedPush' }) {
  const user = useUser();
  const online = useOnline();
  const mutation = useMutation({
    mutationFn: (topics: NotificationTopic[]) => updateOwn(users, user.id, { [field]: topics }),
    // Mutations that share a scope run serially, so rapid toggles are saved in order.
    scope: { id: field },
    onError: (error) => toast.error(error),
  });
  const mutedTopics = mutation.isPending ? mutation.variables : user[field];

  return (
    <Card label={label}>
      {NOTIFICATION_TOPICS.map((topic) => (
        <SwitchInput
          key={topic}
          label={TOPICS[topic].label}
          hint={TOPICS[topic].hint}
          disabled={!online}
          value={!mutedTopics.includes(topic)}
          onChange={(isEnabled) =>
            mutation.mutate(
              isEnabled ? mutedTopics.filter((other) => other !== topic) : [...mutedTopics, topic],
            )
          }
        />
      ))}
    </Card>
  );
}

export function NotificationSettingsScreen() {
  const { permission } = usePushPermission();
  return (
    <Screen title="Notifications" back="/settings" width="form">
      <PushPrompt />
      {permission === 'denied' && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          title="Notifications are turned off on this device"
          message="You will still find them in the app, and get the e-mails chosen below."
          action={{ label: 'Open device settings', onPress: () => Linking.openSettings() }}
        />
      )}
      <Section title="By e-mail" hint="Sign-in links, leases to sign and autopay notices are always sent.">
        <TopicSwitches label="By e-mail" field="mutedEmail" />
      </Section>
      <Section
        title="On your phone"
        hint={services().push ? undefined : 'These reach the phone app, not this browser.'}
      >
        <TopicSwitches label="On your phone" field="mutedPush" />
      </Section>
    </Screen>
  );
}
