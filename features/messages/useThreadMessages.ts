import { useState } from 'react';
import { latestMessages } from '@/domain/messages/queries';
import type { Message } from '@/domain/messages/records';
import { joinNewest, THREAD_PAGE } from '@/domain/messages/thread';
import { useRows } from '@/hooks/useRecords';
import { readRows } from '@/lib/records';

/** A thread's messages, newest first. Only the newest page is listened to, however long the thread. */
export function useThreadMessages(leaseId: string) {
  const query = latestMessages({ leaseId });
  const { data: newest, error, refetch } = useRows(query, { limit: THREAD_PAGE, live: true });
  const [held, setHeld] = useState<{ newest?: Message[]; all: Message[] }>({ all: [] });
  const [firstEverId, setFirstEverId] = useState<string>();
  if (newest && newest !== held.newest) setHeld({ newest, all: joinNewest(newest, held.all) });

  const oldest = held.all.at(-1);

  async function loadOlder() {
    const older = await readRows(query, THREAD_PAGE, oldest);
    if (older.length < THREAD_PAGE) setFirstEverId((older.at(-1) ?? oldest)?.id);
    setHeld((now) => (now.all.at(-1)?.id === oldest?.id ? { ...now, all: [...now.all, ...older] } : now));
  }

  const hasOlder = held.all.length >= THREAD_PAGE && oldest?.id !== firstEverId;
  return { data: newest && held.all, error, refetch, hasOlder, loadOlder };
}
