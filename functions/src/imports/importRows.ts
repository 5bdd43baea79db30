import { AppError, hasCode } from '@/domain/errors/AppError';
import * as operations from '@/domain/imports/operations';
import type { Lease } from '@/domain/leases/records';
import { lessors } from '@/domain/properties/records';
import type { Opening } from '@/domain/rent/operations';
import { handle, type CallContext } from '../core/job';
import type { Transaction } from '../core/transaction';
import { requirePropertyRoom } from '../plan/gates';
import { bringInLease } from '../rent/bringInLease';
import { linkTenants, listTenantContacts, readKnownTenants } from '../tenants/admitTenants';
import { importEntry } from './importEntry';
import { Portfolio } from './portfolio';

/** Returns how many of `requestedCount` new properties the plan allows. */
async function countAllowedProperties(
  requestedCount: number,
  tx: Transaction,
  context: CallContext<'manager'>,
) {
  const isAllowed = (count: number) =>
    requirePropertyRoom(tx, context, context.uid, count).then(
      () => true,
      (error: unknown) => {
        if (hasCode(error, 'upgrade_needed')) return false;
        throw error;
      },
    );
  let allowedCount = (await isAllowed(requestedCount)) ? requestedCount : 0;
  while (allowedCount < requestedCount && (await isAllowed(allowedCount + 1))) allowedCount += 1;
  return allowedCount;
}

export const importRows = handle(operations.importRows, ({ entries, ...choices }, context) =>
  context.store.transact(async (tx) => {
    const { uid, now } = context;
    await tx.owned(lessors, choices.lessorId, uid);
    const portfolio = await Portfolio.read(tx, uid, entries);
    const ownerIds = new Set([choices, ...portfolio.properties].map(({ lessorId }) => lessorId));
    const owners = (await tx.getMany(lessors, [...ownerIds])).filter((owner) => owner !== null);
    const newPropertyIds = new Set(
      entries.filter((entry) => !portfolio.propertyOf(entry)).map((entry) => portfolio.propertyIdFor(entry)),
    );
    const maxPropertyCount =
      portfolio.properties.length + (await countAllowedProperties(newPropertyIds.size, tx, context));

    const newLeases: { record: Lease; opening: Opening }[] = [];
    const outcomes = entries.map((entry): operations.ImportOutcome => {
      if (!portfolio.propertyOf(entry) && portfolio.properties.length >= maxPropertyCount)
        return { status: 'over_limit' };
      try {
        const { lease, added } = importEntry(entry, { ...choices, tx, portfolio, owners, now });
        if (lease) newLeases.push(lease);
        return { status: added ? 'added' : 'present' };
      } catch (error) {
        if (error instanceof AppError) return { status: 'refused', problem: error.message };
        throw error;
      }
    });

    const contacts = newLeases.flatMap(({ record }) => listTenantContacts(record));
    const knownTenants = await readKnownTenants(tx, uid, contacts, now);
    for (const { record, opening } of newLeases)
      bringInLease(tx, { ...record, ...linkTenants(tx, record, knownTenants, now) }, opening, now);
    return { outcomes };
  }),
);
