import { useMemo } from 'react';
import type { InputOf } from '@/domain/data/operation';
import { AppError } from '@/domain/errors/AppError';
import type { MaintenanceRequest } from '@/domain/maintenance/records';
import type { Message } from '@/domain/messages/records';
import type { recordPayment } from '@/domain/rent/operations';
import { now } from '@/lib/services';
import { MOST_QUEUED, outbox, type Queued } from '@/state/outbox';
import { persistor, store, useStored } from '@/state/store';

interface Payloads {
  message: Message;
  maintenance: MaintenanceRequest;
  payment: InputOf<typeof recordPayment>;
}

export type Unsent<Kind extends Queued['kind'] = Queued['kind']> = {
  [Each in Kind]: Queued & { kind: Each; payload: Payloads[Each] };
}[Kind];

/** Resolves once the item is safe on the device. An id that is already queued is replaced in its place. */
export async function enqueue<Kind extends Queued['kind']>(
  item: Omit<Queued, 'queuedAt' | 'refusal'> & { kind: Kind; payload: Payloads[Kind] },
) {
  const others = store.getState().outbox.entries.filter(({ id }) => id !== item.id);
  if (others.length >= MOST_QUEUED) throw new AppError('outbox_full');
  store.dispatch(outbox.actions.queued({ ...item, queuedAt: now(), refusal: null }));
  await persistor.flush();
}

export const discardQueued = (id: string) => store.dispatch(outbox.actions.removed(id));
export const retryQueued = (id: string) =>
  store.dispatch(outbox.actions.refusalChanged({ id, refusal: null }));

/** What has not reached the server yet, oldest first. */
export function useQueued<Kind extends Queued['kind']>(kind: Kind, leaseId?: string) {
  const all = useStored((state) => state.outbox.entries);
  return useMemo(
    () =>
      all.filter((item) => item.kind === kind && (!leaseId || item.leaseId === leaseId)) as Unsent<Kind>[],
    [all, kind, leaseId],
  );
}
