import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, space } from '@/constants/tokens';
import { usePageTitle } from '@/hooks/usePageTitle';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useTheme } from '@/hooks/useTheme';
import { Brand } from './Brand';
import { PageColumn, Stack } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { Heading, Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  offlineNote?: string;
  /** Small print under the card. */
  below?: ReactNode;
  children?: ReactNode;
}

const OVERLAP = 48;

export function HeroPage({ title, subtitle, offlineNote = 'Connect to continue.', below, children }: Props) {
  const { colors } = useTheme();
  const { isWide, isNarrow } = useScreenSize();
  const insets = useSafeAreaInsets();
  const navy = { backgroundColor: colors.sidebar };
  usePageTitle(title);
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <View style={[navy, { height: insets.top }]} />
      <OfflineBanner note={offlineNote} />
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + space.xl }}
      >
        <Stack gap="xs" align="center" style={[styles.hero, navy, isWide && styles.tall]}>
          <Brand large={!isNarrow} />
          <Text color={colors.gold} align="center">
            Leases written, signed and paid.
          </Text>
        </Stack>
        <PageColumn width="dialog" style={styles.overlap}>
          <Stack
            gap="lg"
            padding={isNarrow ? 'lg' : 'xl'}
            style={[styles.card, { backgroundColor: colors.card }]}
          >
            <Stack gap="xs">
              <Heading level={1}>{title}</Heading>
              {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
            </Stack>
            {children}
          </Stack>
          {below}
        </PageColumn>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: 40, paddingBottom: OVERLAP + space.xxl, paddingHorizontal: space.lg },
  tall: { paddingTop: 88 },
  overlap: { marginTop: -OVERLAP },
  card: { borderRadius: radius.lg, boxShadow: shadow.raised },
});
