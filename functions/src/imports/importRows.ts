import { AppError, hasCode } from '@/domain/errors/AppError';
import * as operations from '@/domain/imports/operations';
import { lessors } from '@/domain/properties/records';
import { handle, type CallContext } from '../core/job';
import type { Transaction } from '../core/transaction';
import { requirePropertyRoom } from '../plan/gates';
import { bringInLease } from '../rent/bringInLease';
import { admitTenants } from '../tenants/admitTenants';
import { importEntry } from './importEntry';
import { Portfolio } from './portfolio';

/** How many of the wanted properties the plan has room for. */
async function roomFor(wanted: number, tx: Transaction, context: CallContext<'manager'>) {
  const fits = (count: number) =>
    requirePropertyRoom(tx, context, context.uid, count).then(
      () => true,
      (error: unknown) => {
        if (hasCode(error, 'upgrade_needed')) return false;
        throw error;
      },
    );
  let room = (await fits(wanted)) ? wanted : 0;
  while (room < wanted && (await fits(room + 1))) room += 1;
  return room;
}

export const importRows = handle(operations.importRows, ({ entries, ...choices }, context) =>
  context.store.transact(async (tx) => {
    const { uid, now } = context;
    await tx.owned(lessors, choices.lessorId, uid);
    const held = await Portfolio.read(tx, uid, entries);
    const ownerIds = new Set([choices, ...held.properties].map(({ lessorId }) => lessorId));
    const owners = (await tx.getMany(lessors, [...ownerIds])).filter((owner) => owner !== null);
    const unknown = new Set(
      entries.filter((entry) => !held.propertyOf(entry)).map((entry) => held.propertyIdFor(entry)),
    );
    const mostProperties = held.properties.length + (await roomFor(unknown.size, tx, context));

    const opening: Promise<unknown>[] = [];
    const outcomes = entries.map((entry): operations.ImportOutcome => {
      if (!held.propertyOf(entry) && held.properties.length >= mostProperties)
        return { status: 'over_limit' };
      try {
        const { lease, added } = importEntry(entry, { ...choices, tx, held, owners, now });
        if (lease) {
          const admitting = admitTenants(tx, lease.record, now);
          opening.push(
            admitting.then((people) => bringInLease(tx, { ...lease.record, ...people }, lease.opening, now)),
          );
        }
        return { status: added ? 'added' : 'present' };
      } catch (error) {
        if (error instanceof AppError) return { status: 'refused', problem: error.message };
        throw error;
      }
    });
    await Promise.all(opening);
    return { outcomes };
  }),
);
