import type { Collection, Identified } from '@/domain/data/collection';
import type { Query } from '@/domain/data/query';
import { AppError } from '@/domain/errors/AppError';
import { rethrow } from './firebase/asAppError';

export const loadFirestore = () => import('./firebase/firestoreRequests');

async function request<Result>(
  make: (firestore: Awaited<ReturnType<typeof loadFirestore>>) => Promise<Result>,
) {
  const firestore = await loadFirestore().catch(() => rethrow(new AppError('offline')));
  return make(firestore).catch(rethrow);
}

export const readRecord = <Row extends Identified>(collection: Collection<Row>, id: string) =>
  request((firestore) => firestore.readRecord(collection, id));

export const readRows = <Row extends Identified>(query: Query<Row>, limit: number, after?: Row | null) =>
  request((firestore) => firestore.readRows(query, limit, after));

export const readTotals = <Summed extends string>(query: Query<Identified, Summed>) =>
  request((firestore) => firestore.readTotals(query));

/** Direct writes, for the few records that the rules let their owner write. */
export const createOwn = <Row extends Identified>(collection: Collection<Row>, row: NoInfer<Row>) =>
  request((firestore) => firestore.createRecord(collection, row));

export const updateOwn = <Row extends Identified>(
  collection: Collection<Row>,
  id: string,
  fields: NoInfer<Partial<Row>>,
) => request((firestore) => firestore.updateRecord(collection, id, fields));

export const deleteOwn = (collection: Collection, id: string) =>
  request((firestore) => firestore.deleteRecord(collection, id));
