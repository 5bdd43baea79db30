import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { AppError } from '@/domain/errors/AppError';
import { queuedItem, startStore } from '@/test/support/deviceStore';
import { accountOpened } from './account';
import { outbox } from './outbox';
import { runOutbox } from './runOutbox';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function line(online = true) {
  const listeners = new Set<() => void>();
  return {
    isOnline: () => online,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    set(value) {
      online = value;
      listeners.forEach((listener) => listener());
    },
  };
}

async function startApp(send, connection = line(), disk = new Map()) {
  const { store, flush } = await startStore(disk, 'ana');
  return {
    store,
    flush,
    stop: runOutbox({ store, accountId: 'ana', connection, send }),
    queue: (id, changes = {}) => store.dispatch(outbox.actions.queued(queuedItem(id, changes))),
    waiting: () => store.getState().outbox.entries,
  };
}

const step = fc.oneof(
  fc.record({
    queue: fc.record({ kind: fc.constantFrom('message', 'payment'), leaseId: fc.constantFrom('a', 'b') }),
  }),
  fc.record({ wait: fc.nat(300) }),
  fc.record({ network: fc.constantFrom('up', 'down', 'silently down') }),
  fc.constant({ restart: true }),
);

test('wherever the connection is cut or the app closed, nothing is lost, doubled or reordered', async () => {
  const property = fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), async (steps) => {
    const connection = line();
    const queued: ReturnType<typeof queuedItem>[] = [];
    const saved = new Map();
    let network = 'up';
    const travel = async () => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      if (network !== 'up') throw new AppError('offline');
    };
    const send = async (item) => {
      await travel();
      if (!saved.has(item.id)) saved.set(item.id, item);
      await travel();
    };

    let disk = new Map();
    let app = await startApp(send, connection, disk);
    for (const next of [...steps, { network: 'up' }, { wait: 300_000 }]) {
      if ('queue' in next) queued.push(app.queue(`item ${queued.length}`, next.queue).payload as never);
      if ('queue' in next) await app.flush();
      if ('wait' in next) await vi.advanceTimersByTimeAsync(next.wait);
      if ('network' in next) connection.set((network = next.network) !== 'down');
      if ('restart' in next) {
        app.stop();
        app = await startApp(send, connection, (disk = new Map(disk)));
      }
    }
    app.stop();

    const byLane = (items) =>
      [...items].sort((a, b) => (a.kind + a.leaseId).localeCompare(b.kind + b.leaseId));
    expect(byLane(saved.values())).toEqual(byLane(queued));
    expect(app.waiting()).toEqual([]);
  });
  await fc.assert(property, { numRuns: 60 });
});

test('a refusal is parked with its reason and holds up nothing', async () => {
  const app = await startApp(async ({ id }) => {
    if (id === 'first') throw new AppError('media_too_large');
  });
  app.queue('first');
  app.queue('second');
  await vi.advanceTimersByTimeAsync(0);
  expect(app.waiting()).toMatchObject([{ id: 'first', refusal: expect.stringContaining('over 10 MB') }]);
});

test('a failure stays queued, is tried less and less often, and holds up only its own lane', async () => {
  const send = vi.fn(async ({ id }) => {
    if (id === 'photo') throw new Error('The media store is down.');
  });
  const app = await startApp(send);
  app.queue('photo');
  app.queue('caption');
  app.queue('cash', { kind: 'payment' });
  await vi.advanceTimersByTimeAsync(10_000);
  expect(send.mock.calls.map(([{ id }]) => id)).toEqual(['photo', 'cash', 'photo', 'photo', 'photo']);
  expect(app.waiting()).toMatchObject([{ id: 'photo', refusal: null }, { id: 'caption' }]);
});

test('nothing is sent across a change of account', async () => {
  const send = vi.fn();
  const connection = line(false);
  const app = await startApp(send, connection);
  app.queue('from Ana');
  app.store.dispatch(accountOpened('ben'));
  app.queue('from Ben');
  connection.set(true);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(send).not.toHaveBeenCalled();
  expect(app.waiting()).toMatchObject([{ id: 'from Ben' }]);
});
