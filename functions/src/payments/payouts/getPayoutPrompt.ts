import * as operations from '@/domain/payments/operations';
import { propertiesPayingTo } from '@/domain/payments/queries';
import { lessorsByName } from '@/domain/properties/queries';
import { lessors, type Lessor } from '@/domain/properties/records';
import { handle } from '../../core/job';
import type { Reader } from '../../core/reader';
import { payoutAccountOf } from './payoutAccount';

const MOST_OWNERS = 50;

async function promptFor(reader: Reader, owner: Lessor) {
  const { id: lessorId, name, managerId } = owner;
  const { state } = await payoutAccountOf(reader, owner);
  if (state === 'ready' || state === 'not_served') return null;
  const [property] = await reader.list(propertiesPayingTo({ ownerId: managerId, lessorId }), { limit: 1 });
  return property ? { lessorId, name, state } : null;
}

export const getPayoutPrompt = handle(
  operations.getPayoutPrompt,
  async ({ lessorId }, { store, services, uid }) => {
    const owners = lessorId
      ? [await store.owned(lessors, lessorId, uid)]
      : await store.list(lessorsByName({ managerId: uid }), { limit: MOST_OWNERS });
    if (!services.payments) return null;
    const prompts = await Promise.all(owners.map((owner) => promptFor(store, owner)));
    return prompts.find(Boolean) ?? null;
  },
);
