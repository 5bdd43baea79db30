import { unreadThreads } from '@/domain/messages/queries';
import { unreadIn } from '@/domain/messages/thread';
import { sumOf } from '@/domain/values/money';
import { useRows } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';

/** One more than a badge can show. */
const MOST_COUNTED = 100;

export function useUnreadCount() {
  const { id } = useUser();
  const { data = [] } = useRows(unreadThreads({ unreadBy: id }), { limit: MOST_COUNTED, live: true });
  return sumOf(data, (thread) => unreadIn(thread, id));
}
