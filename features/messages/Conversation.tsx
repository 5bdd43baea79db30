import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Button, EmptyState, QueryBoundary, Stack, toast } from '@/components/ui';
import { layout, space } from '@/constants/tokens';
import type { Message, Thread } from '@/domain/messages/records';
import { readStateOf } from '@/domain/messages/thread';
import { useOnline } from '@/hooks/useOnline';
import { useUser } from '@/hooks/useUser';
import { useQueued } from '../offline/queue';
import { Bubble } from './Bubble';
import { useChatLibrary } from './useChatLibrary';
import { useMarkRead } from './useMarkRead';
import { useThreadMessages } from './useThreadMessages';
import { useWhen } from './useWhen';

/** The composer below the list already clears the home bar. */
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const asChatMessage = ({ id, senderId, sentAt, body }: Message) =>
  ({ id, type: 'text', text: body, author: { id: senderId }, createdAt: Date.parse(sentAt) }) as const;

export function Conversation({ leaseId, thread }: { leaseId: string; thread: Thread | null | undefined }) {
  const { id: userId } = useUser();
  const online = useOnline();
  const when = useWhen();
  const library = useChatLibrary();
  const history = useThreadMessages(leaseId);
  const saved = history.data ?? [];
  const unsent = useQueued('message', leaseId).filter((item) => !saved.some(({ id }) => id === item.id));
  useMarkRead(saved, thread);

  const shown = [...unsent.map(({ payload }) => payload).reverse(), ...saved];
  if (!library.data || shown.length === 0) {
    return (
      <Stack grow justify="center" padding="lg" style={styles.column}>
        <QueryBoundary<unknown> query={library.data ? history : library}>
          {() => (
            <EmptyState
              icon="chatbubbles-outline"
              title="No messages yet"
              hint="Everyone on this lease can read what is written here."
            />
          )}
        </QueryBoundary>
      </Stack>
    );
  }

  const people = thread?.participants ?? [];
  const lastOwn = saved.find(({ senderId }) => senderId === userId);

  function renderBubble({ message: { id } }: { message: { id: string } }) {
    const place = shown.findIndex((candidate) => candidate.id === id);
    const message = shown[place];
    if (!message) return null;
    const own = message.senderId === userId;
    const named = !own && people.length > 2 && shown[place + 1]?.senderId !== message.senderId;
    return (
      <Bubble
        message={message}
        own={own}
        sender={named ? people.find((person) => person.id === message.senderId)?.name : undefined}
        readState={message === lastOwn ? readStateOf(message, people) : undefined}
        unsent={unsent.find((item) => item.id === id)}
      />
    );
  }

  const { Chat, theme } = library.data;
  const earlier = history.hasOlder && (
    <Button variant="ghost" label="Earlier messages" needsConnection onPress={history.loadOlder} />
  );
  return (
    <View role="log" aria-label="Conversation" style={styles.column}>
      <SafeAreaInsetsContext value={NO_INSETS}>
        <Chat
          theme={theme}
          user={{ id: userId }}
          messages={shown.map(asChatMessage)}
          renderBubble={renderBubble}
          customDateHeaderText={(time) => when.exactly(new Date(time).toISOString())}
          isLastPage={!history.hasOlder || !online}
          onEndReached={() => history.loadOlder().catch(toast.error)}
          flatListProps={{ ListFooterComponent: earlier || null }}
          disableImageGallery
          // The library's own input cannot keep a draft or hold a photo, so the screen has a composer.
          customBottomComponent={() => null}
          onSendPress={() => undefined}
        />
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: layout.form + 2 * space.lg, alignSelf: 'center' },
});
