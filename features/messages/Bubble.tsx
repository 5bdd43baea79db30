import { StyleSheet, View } from 'react-native';
import { Row, Stack, Text } from '@/components/ui';
import { radius, space } from '@/constants/tokens';
import type { Message } from '@/domain/messages/records';
import { useOnline } from '@/hooks/useOnline';
import { useTheme } from '@/hooks/useTheme';
import { discardQueued, type Unsent } from '../offline/queue';
import { QueuedMenu } from '../offline/QueuedItems';
import { PhotoStrip } from '../photos/PhotoStrip';
import { useMessageDraft } from './useMessageDraft';

const PHOTO_SIZE = 200;

function UnsentNote({ item }: { item: Unsent<'message'> }) {
  const online = useOnline();
  const draft = useMessageDraft(item.leaseId);

  function takeBack() {
    draft.setBody([item.payload.body, draft.body].filter(Boolean).join('\n'));
    draft.setImageKey(item.payload.imageKey ?? draft.imageKey);
    discardQueued(item.id);
  }

  return item.refusal ? (
    <Row gap="none">
      <Text variant="small" tone="danger" align="right">
        Not sent. {item.refusal}
      </Text>
      <QueuedMenu item={item} onEdit={takeBack} />
    </Row>
  ) : (
    <Caption text={online ? 'Sending…' : 'Queued'} />
  );
}

const Caption = ({ text }: { text?: string }) =>
  text ? (
    <Text variant="small" tone="secondary" style={styles.caption}>
      {text}
    </Text>
  ) : null;

interface Props {
  message: Message;
  own: boolean;
  sender?: string;
  readState?: string;
  unsent?: Unsent<'message'>;
}

export function Bubble({ message: { body, imageKey }, own, sender, readState, unsent }: Props) {
  const { colors, tones } = useTheme();
  return (
    <Stack gap="xs" align={own ? 'end' : 'start'}>
      <Caption text={sender} />
      {imageKey && <PhotoStrip photoKeys={[imageKey]} size={PHOTO_SIZE} />}
      {body ? (
        <View
          style={[
            styles.bubble,
            own ? styles.own : styles.theirs,
            { backgroundColor: own ? colors.primary : tones.info.tint },
          ]}
        >
          <Text selectable color={own ? colors.onPrimary : colors.text}>
            {body}
          </Text>
        </View>
      ) : null}
      {unsent ? <UnsentNote item={unsent} /> : <Caption text={readState} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  own: { borderBottomRightRadius: space.xs },
  theirs: { borderBottomLeftRadius: space.xs },
  caption: { paddingHorizontal: space.xs },
});
