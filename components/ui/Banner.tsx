import type { ReactNode } from 'react';
import type { Tone } from '@/constants/colors';
import { radius } from '@/constants/tokens';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useTheme } from '@/hooks/useTheme';
import type { Action } from './action';
import { Button, ButtonRow } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  gold: 'sparkles-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

/** With less room than this for the words, the buttons move below them. */
const WORDS_WIDTH = 320;

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action | false | null;
  secondaryAction?: Action | false | null;
  children?: ReactNode;
}

export function Banner({ tone = 'info', icon, title, message, action, secondaryAction, children }: Props) {
  const { tones } = useTheme();
  const { isWide } = useScreenSize();
  return (
    <Row
      wrap
      gap="md"
      padding="lg"
      justify="end"
      role={tone === 'danger' ? 'alert' : undefined}
      style={{ backgroundColor: tones[tone].tint, borderRadius: radius.lg }}
    >
      <Row
        gap="md"
        align="start"
        style={{ flexGrow: 1, flexShrink: 1, flexBasis: WORDS_WIDTH, maxWidth: '100%' }}
      >
        <Icon name={icon ?? ICONS[tone]} size={22} tone={tone} />
        <Stack gap="xs" grow>
          {title ? (
            <Text weight="bold" tone={tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text>{message}</Text> : null}
          {children}
        </Stack>
      </Row>
      {(action || secondaryAction) && (
        <Stack style={isWide ? { maxWidth: '100%' } : { width: '100%' }}>
          <ButtonRow>
            {secondaryAction && <Button compact variant="secondary" {...secondaryAction} />}
            {action && <Button compact {...action} />}
          </ButtonRow>
        </Stack>
      )}
    </Row>
  );
}
