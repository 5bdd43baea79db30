import {
  FieldValue,
  type Firestore,
  type Transaction as FirestoreTransaction,
} from 'firebase-admin/firestore';
import type { Collection, Identified } from '@/domain/data/collection';
import type { Delivery, Parcel } from '../outgoing/delivery';
import { Reader } from './reader';

type Change = { collection: Collection; id: string } & (
  { action: 'set' | 'create' | 'update'; fields: object } | { action: 'delete' }
);

const pathOf = (collection: Collection, id: string) => `${collection.name}/${id}`;

function asStored({ serverTime }: Collection, fields: object) {
  const instant = serverTime && (fields as Record<string, string>)[serverTime];
  return instant ? { ...fields, [serverTime]: new Date(instant) } : fields;
}

/**
 * Firestore wants every read before the first write. Holding writes until the end lets routines that
 * read and write be called one after another. A read by id sees the held writes; a query does not.
 */
export class Transaction extends Reader {
  readonly parcels: Parcel[] = [];
  private readonly changes = new Map<string, Change>();
  private readonly increments: { collection: Collection; fields: Identified }[] = [];

  constructor(
    db: Firestore,
    private readonly raw: FirestoreTransaction,
  ) {
    super(db, raw);
  }

  override async getMany<Row extends Identified>(collection: Collection<Row>, ids: readonly string[]) {
    const changeTo = (id: string) => this.changes.get(pathOf(collection, id));
    const unknown = ids.filter((id) => (changeTo(id)?.action ?? 'update') === 'update');
    const stored = new Map((await super.getMany(collection, unknown)).map((row, at) => [unknown[at], row]));
    return ids.map((id) => {
      const change = changeTo(id);
      if (!change) return stored.get(id) ?? null;
      return change.action === 'delete' ? null : ({ ...stored.get(id), ...change.fields } as Row);
    });
  }

  set<Row extends Identified>(collection: Collection<Row>, row: NoInfer<Row>) {
    this.hold({ collection, id: row.id, action: 'set', fields: row });
  }

  /** Fails the transaction if the record exists, which keeps append-only records from being rewritten. */
  create<Row extends Identified>(collection: Collection<Row>, row: NoInfer<Row>) {
    this.hold({ collection, id: row.id, action: 'create', fields: row });
  }

  /** Replaces the named top-level fields. */
  update<Row extends Identified>(collection: Collection<Row>, id: string, fields: NoInfer<Partial<Row>>) {
    const held = this.changes.get(pathOf(collection, id));
    if (held?.action === 'delete') throw new Error(`${pathOf(collection, id)} was just deleted.`);
    this.hold({ collection, id, action: held?.action ?? 'update', fields: { ...held?.fields, ...fields } });
  }

  /** Adds `deltas` to a counter document without reading it, creating it if absent. Reads do not see this write. */
  increment<Row extends Identified, Counter extends keyof Row & string>(
    collection: Collection<Row>,
    fields: NoInfer<Identified & Omit<Row, Counter>>,
    deltas: Record<Counter, number>,
  ) {
    const transforms = Object.entries<number>(deltas).map(
      ([field, delta]) => [field, FieldValue.increment(delta)] as const,
    );
    this.increments.push({ collection, fields: { ...fields, ...Object.fromEntries(transforms) } });
  }

  delete(collection: Collection, id: string) {
    this.hold({ collection, id, action: 'delete' });
  }

  /** Queues mail or a push. It is stored with the change, and delivered once that has been committed. */
  send<Payload extends object>(delivery: Delivery<Payload>, payload: NoInfer<Payload>) {
    this.parcels.push({ kind: delivery.kind, payload });
  }

  flush() {
    for (const change of this.changes.values()) {
      const ref = this.ref(change.collection, change.id);
      if (change.action === 'delete') this.raw.delete(ref);
      else if (change.action === 'update') this.raw.update(ref, asStored(change.collection, change.fields));
      else this.raw[change.action](ref, asStored(change.collection, change.fields));
    }
    for (const { collection, fields } of this.increments)
      this.raw.set(this.ref(collection, fields.id), fields, { merge: true });
  }

  private hold(change: Change) {
    this.changes.set(pathOf(change.collection, change.id), change);
  }
}
