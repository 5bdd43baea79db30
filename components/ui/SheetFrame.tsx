import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, radius, shadow, space } from '@/constants/tokens';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useTheme } from '@/hooks/useTheme';
import { InListCard } from './Card';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Heading } from './Text';

export interface SheetFrameProps {
  title: string;
  onClose: () => void;
  /** Stays under the title while the content scrolls. The sheet then keeps one height. */
  top?: ReactNode;
  footer?: ReactNode;
  scrollEnabled?: boolean;
  children?: ReactNode;
}

function useRise() {
  const [translateY] = useState(() => new Animated.Value(space.xxl));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.cubic),
      useNativeDriver,
    }).start();
  }, [translateY]);
  return { transform: [{ translateY }] };
}

/** A bottom sheet on a phone, a centred dialog on a wide screen. */
export function SheetFrame({
  title,
  onClose,
  top,
  footer,
  scrollEnabled,
  children,
  above,
}: SheetFrameProps & { above?: ReactNode }) {
  const { colors } = useTheme();
  const { isWide } = useScreenSize();
  const insets = useSafeAreaInsets();
  const rise = useRise();
  const shape = isWide ? styles.dialog : { marginTop: insets.top + space.xl, paddingBottom: insets.bottom };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, isWide && styles.centered]}>
        <Animated.View
          style={[styles.sheet, shape, Boolean(top) && styles.tall, rise, { backgroundColor: colors.card }]}
        >
          <Row style={styles.title}>
            <Heading variant="heading" grow>
              {title}
            </Heading>
            <IconButton icon="close" label="Close" tone="secondary" onPress={onClose} />
          </Row>
          <InListCard value={false}>
            {top ? <View style={styles.top}>{top}</View> : null}
            <ScrollView
              tabIndex={0}
              scrollEnabled={scrollEnabled}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
            {footer ? (
              <Stack gap="sm" style={styles.footer}>
                {footer}
              </Stack>
            ) : null}
          </InListCard>
        </Animated.View>
      </KeyboardAvoidingView>
      {above}
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centered: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    boxShadow: shadow.raised,
  },
  dialog: { width: layout.dialog, marginVertical: space.xxl, borderRadius: radius.lg },
  tall: { height: 600 },
  title: { padding: space.sm, paddingLeft: space.lg },
  top: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  body: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: { padding: space.lg, paddingTop: space.sm },
});
