import type * as v from 'valibot';

export interface Identified {
  id: string;
}

interface CollectionOptions {
  /** Long text and nested data that no query reads. Firestore would index it for nothing. */
  unindexed?: readonly string[];
  /** The field that Firestore stamps with its own clock when a device creates the record. */
  serverTime?: string;
}

export interface Collection<Row extends Identified = Identified> extends CollectionOptions {
  kind: 'collection';
  name: string;
  schema: v.GenericSchema<unknown, Row>;
}

/** Names a top-level Firestore collection and its record. Every record stores its own id. */
export const defineCollection = <Row extends Identified>(
  name: string,
  schema: v.GenericSchema<unknown, Row>,
  options: CollectionOptions = {},
): Collection<Row> => ({ kind: 'collection', name, schema, ...options });

/** A stored document as its record. The rules and the server have already checked its shape. */
export function recordFrom<Row extends Identified>(collection: Collection<Row>, stored: object): Row {
  const field = collection.serverTime;
  if (!field) return stored as Row;
  const stamp = (stored as Record<string, { toDate(): Date }>)[field];
  return { ...stored, [field]: stamp?.toDate().toISOString() } as unknown as Row;
}
