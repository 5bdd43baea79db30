// The lite build has no cache of its own: every read is the server's answer, and a write that cannot be
// sent fails instead of waiting unseen. It is also a fifth of the size.
import {
  collection,
  count,
  deleteDoc,
  doc,
  documentId,
  getAggregate,
  getDoc,
  getDocs,
  initializeFirestore,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  sum,
  updateDoc,
  setLogLevel,
  where,
  type QueryConstraint,
  type FieldPath,
} from 'firebase/firestore/lite';
import { recordFrom, type Collection, type Identified } from '@/domain/data/collection';
import { aliasedSums, cursorAfter, totalsFrom, type Query } from '@/domain/data/query';
import { services } from '../services';
import { matching, pageOf } from './buildQuery';

// The SDK logs a lost connection as an error, which the app already handles and reports.
setLogLevel('silent');

const { app, firestoreSettings } = services().firebase;
const db = initializeFirestore(app, firestoreSettings);
const parts = { where, orderBy, documentId, limit };

export async function readRecord<Row extends Identified>(from: Collection<Row>, id: string) {
  const stored = (await getDoc(doc(db, from.name, id))).data();
  return stored ? recordFrom(from, stored) : null;
}

export async function readRows<Row extends Identified>(asked: Query<Row>, size: number, after?: Row | null) {
  const page = pageOf<QueryConstraint, FieldPath>(parts, asked, size);
  if (after) page.push(startAfter(...cursorAfter(asked, after)));
  const found = await getDocs(query(collection(db, asked.collection.name), ...page));
  return found.docs.map((snapshot) => recordFrom(asked.collection, snapshot.data()));
}

export async function readTotals<Summed extends string>(asked: Query<Identified, Summed>) {
  const all = query(
    collection(db, asked.collection.name),
    ...matching<QueryConstraint, FieldPath>(parts, asked),
  );
  return totalsFrom(asked, (await getAggregate(all, { count: count(), ...aliasedSums(asked, sum) })).data());
}

export const createRecord = ({ name, serverTime }: Collection, row: Identified) =>
  setDoc(doc(db, name, row.id), serverTime ? { ...row, [serverTime]: serverTimestamp() } : row);

export const updateRecord = ({ name }: Collection, id: string, fields: object) =>
  updateDoc(doc(db, name, id), { ...fields });

export const deleteRecord = ({ name }: Collection, id: string) => deleteDoc(doc(db, name, id));
