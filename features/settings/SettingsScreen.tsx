import Constants from 'expo-constants';
import { useState } from 'react';
import {
  Avatar,
  Badge,
  Button,
  ListCard,
  ListRow,
  Screen,
  Section,
  SegmentedControl,
  Text,
  type Option,
} from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { setThemePreference, useThemePreference, type ThemePreference } from '@/state/preferences';
import { usePushPermission } from '../notifications/usePush';
import { confirmSignOut } from '../offline/confirmSignOut';
import { useEntitlement } from '../plan/useEntitlement';
import { ProfileSheet } from './ProfileSheet';

const THEMES: Option<ThemePreference>[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function BusinessSettings() {
  const plan = useEntitlement().entitlement?.plan;
  const planBadge = plan === 'pro' ? <Badge label="Pro" tone="gold" /> : plan && <Badge label="Free" />;
  return (
    <Section title="Business">
      <ListCard>
        <ListRow icon="ribbon-outline" title="Plan" trailing={planBadge} href="/plan" />
        <ListRow icon="card-outline" title="Payout accounts" href="/payouts" />
        <ListRow icon="person-outline" title="Owners" href="/owners" />
        <ListRow
          icon="key-outline"
          title="Enter an invite code"
          subtitle="If you also rent from someone else"
          href="/welcome"
        />
      </ListCard>
    </Section>
  );
}

export function SettingsScreen() {
  const { name, email, role } = useUser();
  const [editing, setEditing] = useState(false);
  const pushDenied = usePushPermission().permission === 'denied';
  return (
    <Screen title="Settings" width="form" back="/more">
      <ListCard>
        <ListRow
          leading={<Avatar name={name} size={56} />}
          title={name}
          subtitle={email}
          onPress={() => setEditing(true)}
        />
      </ListCard>
      {role === 'manager' && <BusinessSettings />}
      <Section title="Theme">
        <SegmentedControl
          label="Theme"
          options={THEMES}
          value={useThemePreference()}
          onChange={setThemePreference}
        />
      </Section>
      <Section title="Account">
        <ListCard>
          <ListRow
            icon="notifications-outline"
            title="Notifications"
            subtitle={pushDenied ? 'Turned off on this device' : null}
            href="/settings/notifications"
          />
          <ListRow icon="download-outline" title="Download my data" href="/settings/data" />
          <ListRow icon="trash-outline" tone="danger" title="Delete my data" href="/settings/data" />
        </ListCard>
      </Section>
      <Section title="About">
        <ListCard>
          <ListRow icon="help-circle-outline" tone="neutral" title="Help" href="/help" />
          <ListRow icon="shield-checkmark-outline" tone="neutral" title="Privacy" href="/privacy" />
          <ListRow icon="reader-outline" tone="neutral" title="Terms" href="/terms" />
        </ListCard>
      </Section>
      <Button variant="secondary" icon="log-out-outline" label="Sign out" onPress={confirmSignOut} />
      <Text variant="small" tone="muted" align="center">
        Leasemoor {Constants.expoConfig?.version}
      </Text>
      {editing && <ProfileSheet onClose={() => setEditing(false)} />}
    </Screen>
  );
}
