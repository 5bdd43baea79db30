import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { space } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';
import { IconBadge, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface TimelineEvent {
  key: string;
  title: string;
  detail?: string | null;
  when?: string | null;
  icon?: IconName;
  tone?: Tone;
}

export function Timeline({ events }: { events: readonly TimelineEvent[] }) {
  const { colors } = useTheme();
  return (
    <View role="list">
      {events.map(({ key, title, detail, when, icon = 'ellipse-outline', tone }, position) => {
        const continues = position < events.length - 1;
        return (
          <Row key={key} role="listitem" gap="md" align="stretch">
            <Stack gap="none" align="center">
              <IconBadge round icon={icon} tone={tone} size={32} />
              {continues && <View style={[styles.thread, { backgroundColor: colors.track }]} />}
            </Stack>
            <Stack gap="none" grow style={[styles.words, continues && styles.spaced]}>
              <Text weight="semibold">{title}</Text>
              {detail ? <Text variant="small">{detail}</Text> : null}
              {when ? (
                <Text variant="small" tone="secondary">
                  {when}
                </Text>
              ) : null}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1, width: 2 },
  words: { paddingTop: space.xs },
  spaced: { paddingBottom: space.lg },
});
