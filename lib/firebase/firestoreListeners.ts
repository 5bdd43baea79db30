import {
  collection,
  doc,
  documentId,
  initializeFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  setLogLevel,
  where,
  type FieldPath,
  type QueryConstraint,
} from 'firebase/firestore';
import { recordFrom, type Collection, type Identified } from '@/domain/data/collection';
import type { Query } from '@/domain/data/query';
import { services } from '../services';
import { pageOf } from './buildQuery';

// The SDK logs a lost connection as an error, which the app already handles and reports.
setLogLevel('silent');

const { app, firestoreSettings } = services().firebase;
const db = initializeFirestore(app, firestoreSettings);

// With no connection the SDK answers from its empty cache, which must not replace what was saved.
const HEAR_SERVER_CONFIRM = { includeMetadataChanges: true };

export interface Listener<Value> {
  changed(value: Value): void;
  /** The record can no longer be read. */
  ended(): void;
}

export const watchRecord = <Row extends Identified>(
  from: Collection<Row>,
  id: string,
  listener: Listener<Row | null>,
) =>
  onSnapshot(
    doc(db, from.name, id),
    HEAR_SERVER_CONFIRM,
    (snapshot) => {
      if (!snapshot.metadata.fromCache)
        listener.changed(snapshot.exists() ? recordFrom(from, snapshot.data()) : null);
    },
    listener.ended,
  );

export function watchRows<Row extends Identified>(
  asked: Query<Row>,
  size: number,
  listener: Listener<Row[]>,
) {
  const page = pageOf<QueryConstraint, FieldPath>({ where, orderBy, documentId, limit }, asked, size);
  return onSnapshot(
    query(collection(db, asked.collection.name), ...page),
    HEAR_SERVER_CONFIRM,
    ({ docs, metadata }) => {
      if (!metadata.fromCache)
        listener.changed(docs.map((snapshot) => recordFrom(asked.collection, snapshot.data())));
    },
    listener.ended,
  );
}
