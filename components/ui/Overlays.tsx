import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, radius, shadow, space } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';
import { Button, ButtonRow } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { useOverlayState, type Notice, type OpenQuestion } from './overlayStore';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

const NOTICE_ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  danger: 'alert-circle',
} as const;

function Toast({ tone, message }: Notice) {
  const { colors } = useTheme();
  return (
    <View style={[styles.toastLane, { top: useSafeAreaInsets().top + space.sm }]}>
      <Row role="status" style={[styles.toast, { backgroundColor: colors.card, borderColor: colors.track }]}>
        <Icon name={NOTICE_ICONS[tone]} tone={tone} size={22} />
        <Text weight="medium">{message}</Text>
      </Row>
    </View>
  );
}

function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  answer,
}: OpenQuestion) {
  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={cancelLabel} onPress={() => answer(false)} />
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => answer(true)}
      />
    </ButtonRow>
  );
  return (
    <SheetFrame title={title} onClose={() => answer(false)} footer={footer}>
      {message ? <Text>{message}</Text> : null}
    </SheetFrame>
  );
}

/**
 * Shows the current toast and question. A phone draws nothing over an open sheet except from inside it,
 * so the app and every sheet each hold one of these, and only the topmost draws.
 */
export function Overlays({ sheetId }: { sheetId?: string }) {
  const { question, notice, sheets } = useOverlayState();
  if (sheets.at(-1) !== sheetId) return null;
  return (
    <>
      {question && <ConfirmSheet {...question} />}
      {notice && <Toast {...notice} />}
    </>
  );
}

const styles = StyleSheet.create({
  toastLane: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: layout.dialog,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    boxShadow: shadow.raised,
  },
});
