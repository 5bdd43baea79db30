import type { Collection, Identified } from '@/domain/data/collection';
import { hasCode } from '@/domain/errors/AppError';
import { maintenanceRequests } from '@/domain/maintenance/records';
import { messages } from '@/domain/messages/records';
import { recordPayment } from '@/domain/rent/operations';
import { call } from '@/lib/call';
import { storePhotos } from '@/lib/photos/storePhotos';
import { queryClient } from '@/lib/queryClient';
import { createOwn, readRecord } from '@/lib/records';
import type { Unsent } from './queue';

/** The rules refuse to overwrite a record, so a refusal may mean that an earlier attempt saved it. */
async function createOnce<Row extends Identified>(collection: Collection<Row>, row: Row) {
  try {
    await createOwn(collection, row);
  } catch (error) {
    if (!hasCode(error, 'forbidden') || !(await readRecord(collection, row.id))) throw error;
  }
}

export async function sendQueued(item: Unsent) {
  await storePhotos(item.photoKeys);
  if (item.kind === 'message') await createOnce(messages, item.payload);
  else if (item.kind === 'maintenance') await createOnce(maintenanceRequests, item.payload);
  else await call(recordPayment, item.payload);
  // The saved record comes into view before the queued one leaves it.
  await queryClient.invalidateQueries(item.kind === 'message' ? { queryKey: [messages.name] } : {});
}
