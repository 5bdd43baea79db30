import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { FieldError } from '@/components/forms/FieldFrame';
import { IconButton, Row, Stack, toast } from '@/components/ui';
import { InputBox } from '@/components/ui/InputBox';
import type { Lease } from '@/domain/leases/records';
import { MAX_MESSAGE_CHARACTERS } from '@/domain/messages/records';
import { newMessage, previewOf } from '@/domain/messages/thread';
import { plural } from '@/domain/values/text';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useTheme } from '@/hooks/useTheme';
import { useUser } from '@/hooks/useUser';
import { now } from '@/lib/services';
import { enqueue } from '../offline/queue';
import { PhotoStrip } from '../photos/PhotoStrip';
import { usePhotoActions } from '../photos/usePhotoActions';
import { useMessageDraft } from './useMessageDraft';

const TALLEST = 132;

export function Composer({ lease }: { lease: Lease }) {
  const { colors } = useTheme();
  const { isDesktop } = useScreenSize();
  const { id: senderId } = useUser();
  const { body, imageKey, setBody, setImageKey } = useMessageDraft(lease.id);
  const photo = usePhotoActions(1, ([key]) => setImageKey(key));
  // A browser's text area does not grow by itself.
  const [height, setHeight] = useState<number>();

  const photoKeys = imageKey ? [imageKey] : [];
  const excess = body.trim().length - MAX_MESSAGE_CHARACTERS;
  const ready = Boolean(body.trim() || imageKey) && excess <= 0;

  function send() {
    const message = newMessage(lease, {
      id: randomUUID(),
      senderId,
      body: body.trim(),
      imageKey,
      sentAt: now(),
    });
    setBody('');
    setImageKey(null);
    setHeight(undefined);
    const item = { id: message.id, leaseId: lease.id, summary: previewOf(message), photoKeys };
    enqueue({ ...item, kind: 'message', payload: message }).catch((error: unknown) => {
      setBody(body);
      setImageKey(imageKey);
      toast.error(error);
    });
  }

  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    if (ready) send();
  }

  return (
    <>
      <PhotoStrip photoKeys={photoKeys} onRemove={() => setImageKey(null)} />
      <FieldError
        error={excess > 0 ? `This is ${plural(excess, 'character')} too long to send.` : photo.problem}
      />
      <Row gap="xs" align="end">
        {photo.actions.map((action) => (
          <IconButton key={action.label} {...action} tone="secondary" />
        ))}
        <Stack grow>
          <InputBox
            multiline
            aria-label="Message"
            placeholder="Write a message"
            value={body}
            onChangeText={setBody}
            invalid={excess > 0}
            style={{ maxHeight: TALLEST, height: body ? height : undefined }}
            {...(Platform.OS === 'web' && {
              numberOfLines: 1,
              onContentSizeChange: ({ nativeEvent }) => setHeight(nativeEvent.contentSize.height),
              onKeyPress: isDesktop ? sendOnEnter : undefined,
            })}
          />
        </Stack>
        <IconButton
          icon="arrow-up"
          label="Send"
          color={colors.onPrimary}
          fill={colors.primary}
          disabled={!ready}
          onPress={send}
        />
      </Row>
    </>
  );
}
