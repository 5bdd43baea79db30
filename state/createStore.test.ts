import { expect, test } from 'vitest';
import { queuedItem, startStore } from '@/test/support/deviceStore';
import { accountClosed } from './account';
import { outbox } from './outbox';
import { drafts, savedReads } from './shelves';

const entry = (key, size = 2) => ({ key, json: '1'.repeat(size), savedAt: 1 });
const counts = (store) =>
  ['drafts', 'savedReads', 'outbox'].map((part) => store.getState()[part].entries.length);

async function usedDevice() {
  const disk = new Map();
  const { store, flush } = await startStore(disk, 'ana');
  store.dispatch(drafts.actions.saved(entry('private draft')));
  store.dispatch(savedReads.actions.saved(entry('private list')));
  store.dispatch(outbox.actions.queued(queuedItem('private message')));
  await flush();
  return { disk, store, flush };
}

test('the same account finds everything after a restart', async () => {
  const { store } = await startStore((await usedDevice()).disk, 'ana');
  expect(counts(store)).toEqual([1, 1, 1]);
});

test('another account finds nothing', async () => {
  const { disk } = await usedDevice();
  const { store, flush } = await startStore(disk, 'ben');
  await flush();
  expect(counts(store)).toEqual([0, 0, 0]);
  expect([...disk.values()].join()).not.toContain('private');
});

test('signing out leaves nothing of the account stored', async () => {
  const { disk, store, flush } = await usedDevice();
  store.dispatch(accountClosed());
  await flush();
  expect([...disk.values()].join()).not.toMatch(/private|ana/);
});

test.each([
  ['cut short', (text) => text.slice(0, 20)],
  ['of another shape', (text) => text.replace('savedAt', 'at')],
  ['of another version', (text) => text.replace('version\\":1', 'version\\":2')],
])('a stored part that is %s is dropped, and the rest is kept', async (_, damage) => {
  const { disk } = await usedDevice();
  disk.set('leasemoor.savedReads', damage(disk.get('leasemoor.savedReads')));
  expect(counts((await startStore(disk, 'ana')).store)).toEqual([1, 0, 1]);
});

test('saved reads stay within their bound by dropping the oldest', async () => {
  const { store } = await startStore(new Map(), 'ana');
  for (const key of 'abcd') store.dispatch(savedReads.actions.saved(entry(key, 250_000)));
  store.dispatch(savedReads.actions.saved(entry('too large', 700_000)));
  expect(store.getState().savedReads.entries.map(({ key }) => key)).toEqual(['d', 'c']);
});
