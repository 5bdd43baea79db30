import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colors';
import { space } from '@/constants/tokens';
import { messageOf } from '@/domain/errors/AppError';
import type { Action } from './action';
import { Button } from './Button';
import { IconBadge, type IconName } from './Icon';
import { Stack } from './Layout';
import { Heading, Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: Action | false;
  secondaryAction?: Action | false;
  /** For one section of a screen. */
  compact?: boolean;
}

export function EmptyState({
  icon,
  title,
  hint,
  tone = 'gold',
  action,
  secondaryAction,
  compact,
}: EmptyStateProps) {
  return (
    <Stack align="center" gap={compact ? 'md' : 'lg'} style={[styles.state, compact && styles.compact]}>
      <IconBadge round icon={icon} tone={tone} size={compact ? 48 : 80} />
      <Stack gap="xs" style={styles.words}>
        <Heading variant={compact ? 'body' : 'heading'} align="center">
          {title}
        </Heading>
        {hint ? (
          <Text tone="secondary" align="center">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {(action || secondaryAction) && (
        <Stack gap="xs">
          {action && <Button variant={compact ? 'secondary' : 'primary'} {...action} />}
          {secondaryAction && <Button variant="ghost" {...secondaryAction} />}
        </Stack>
      )}
    </Stack>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="This did not load"
      hint={messageOf(error)}
      action={{ label: 'Retry', icon: 'refresh-outline', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: space.xxl },
  compact: { paddingVertical: space.lg },
  words: { width: '100%', maxWidth: 360 },
});
