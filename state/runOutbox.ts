import { AppError, hasCode, messageOf } from '@/domain/errors/AppError';
import type { AppStore } from './createStore';
import { outbox, type Queued } from './outbox';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 120_000;
const GIVE_UP_MS = 180_000;

interface Connection {
  isOnline(): boolean;
  subscribe(onChange: () => void): () => void;
}

interface Options {
  store: AppStore;
  accountId: string;
  connection: Connection;
  /** Must be safe to repeat: a reply can be lost after the item was saved. */
  send(item: Queued): Promise<void>;
  onRefused?(item: Queued, reason: string): void;
}

const isRefusal = (error: unknown) =>
  error instanceof AppError &&
  !hasCode(error, 'offline', 'unexpected', 'timeout', 'rate_limited', 'signed_out');

/** Order matters only among one lease's items of one kind, so a stuck photo holds up no payment. */
const laneOf = (item: Queued) => `${item.kind} ${item.leaseId}`;

/** A request on a dead connection may never settle, and would hold the whole queue. */
function unlessStalled(attempt: Promise<void>) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AppError('offline')), GIVE_UP_MS);
    void attempt.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Sends one account's queued items one at a time, oldest first, until the returned function is called. */
export function runOutbox({ store, accountId, connection, send, onRefused }: Options) {
  const waits = new Map<string, number>();
  const restingLanes = new Map<string, ReturnType<typeof setTimeout>>();
  let sending = false;
  let stopped = false;

  function nextItem() {
    const queue = store.getState().outbox;
    if (stopped || queue.accountId !== accountId || !connection.isOnline()) return undefined;
    return queue.entries.find((item) => !item.refusal && !restingLanes.has(laneOf(item)));
  }

  function rest(item: Queued) {
    const wait = waits.get(item.id) ?? FIRST_WAIT_MS;
    waits.set(item.id, Math.min(wait * 2, LONGEST_WAIT_MS));
    const wake = () => {
      restingLanes.delete(laneOf(item));
      void sendAll();
    };
    restingLanes.set(laneOf(item), setTimeout(wake, wait));
  }

  function park(item: Queued, refusal: string) {
    store.dispatch(outbox.actions.refusalChanged({ id: item.id, refusal }));
    if (!stopped) onRefused?.(item, refusal);
  }

  async function sendAll() {
    if (sending) return;
    sending = true;
    for (let item = nextItem(); item; item = nextItem()) {
      try {
        await unlessStalled(send(item));
        store.dispatch(outbox.actions.removed(item.id));
      } catch (error) {
        if (isRefusal(error)) park(item, messageOf(error));
        else rest(item);
      }
    }
    sending = false;
  }

  function wakeAllLanes() {
    restingLanes.forEach((timer) => clearTimeout(timer));
    restingLanes.clear();
    waits.clear();
    void sendAll();
  }

  const subscriptions = [store.subscribe(sendAll), connection.subscribe(wakeAllLanes)];
  void sendAll();

  return () => {
    stopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    restingLanes.forEach((timer) => clearTimeout(timer));
  };
}
