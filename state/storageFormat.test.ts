import { onlineManager, QueryClient } from '@tanstack/react-query';
import * as v from 'valibot';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { users } from '@/domain/account/records';
import { answersSchema } from '@/domain/drafting/answers';
import { leases } from '@/domain/leases/records';
import { maintenanceRequests } from '@/domain/maintenance/records';
import { messages } from '@/domain/messages/records';
import { recordPayment } from '@/domain/rent/operations';
import { ledgers } from '@/domain/rent/records';
import storageV1 from '@/test/fixtures/deviceStorage.v1.json';
import { startStore } from '@/test/support/deviceStore';
import { keepReads } from './keepReads';
import { loadPreferences } from './preferences';

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: async (key) => storageV1[key] },
}));

/** redux-persist stores an object whose values are each JSON text. */
const readStoredField = (slice, field) => JSON.parse(JSON.parse(storageV1[`leasemoor.${slice}`])[field]);

const accountId = readStoredField('outbox', 'accountId');
const [{ leaseId }] = readStoredField('outbox', 'entries');

const openStore = async () => (await startStore(new Map(Object.entries(storageV1)), accountId)).store;

afterEach(() => onlineManager.setOnline(true));

describe('device storage in format version 1', () => {
  test.each(['savedReads', 'outbox', 'drafts'])('rehydrates every entry of %s', async (slice) => {
    const { entries } = (await openStore()).getState()[slice];
    expect(entries).not.toHaveLength(0);
    expect(entries).toEqual(readStoredField(slice, 'entries'));
  });

  test.each([
    ['message', messages.schema],
    ['maintenance', maintenanceRequests.schema],
    ['payment', recordPayment.input],
  ])('has a queued %s that matches the current schema', async (kind, schema) => {
    const { payload } = (await openStore()).getState().outbox.entries.find((item) => item.kind === kind);
    expect(v.safeParse(schema, payload).issues).toBeUndefined();
  });

  test.each([
    { collection: users, id: accountId },
    { collection: leases, id: leaseId },
    { collection: ledgers, id: leaseId },
  ])('serves a valid record of $collection.name offline', async ({ collection, id }) => {
    const client = new QueryClient();
    const unsubscribe = keepReads(await openStore(), client);
    onlineManager.setOnline(false);
    const query = client.getQueryCache().build(client, { queryKey: [collection.name, 'record', id] });
    unsubscribe();
    expect(v.safeParse(collection.schema, query.state.data).issues).toBeUndefined();
  });

  test('has a wizard draft whose answers match the current schema', async () => {
    const { json } = (await openStore())
      .getState()
      .drafts.entries.find(({ key }) => key.startsWith('wizard:'));
    expect(v.parse(answersSchema, JSON.parse(json).answers).values).toMatchObject({ yearBuilt: 1995 });
  });

  test('loads the preferences', async () => {
    expect(await loadPreferences()).toMatchObject({ theme: 'dark' });
  });
});
