import {
  AggregateField,
  FieldPath,
  type Firestore,
  type Query as FirestoreQuery,
  type Transaction,
} from 'firebase-admin/firestore';
import { recordFrom, type Collection, type Identified } from '@/domain/data/collection';
import { aliasedSums, cursorAfter, totalsFrom, type Query, type Totals } from '@/domain/data/query';
import { AppError } from '@/domain/errors/AppError';

interface Page<Row> {
  limit?: number;
  after?: Row;
}

type Owned = Identified & ({ managerId: string } | { ownerId: string });

/** Typed reads, inside a transaction or outside one. */
export class Reader {
  constructor(
    readonly db: Firestore,
    private readonly within?: Transaction,
  ) {}

  protected ref(collection: Collection, id: string) {
    return this.db.collection(collection.name).doc(id);
  }

  /** In the order asked, with null for a record that does not exist. */
  async getMany<Row extends Identified>(collection: Collection<Row>, ids: readonly string[]) {
    if (ids.length === 0) return [];
    const found = await (this.within ?? this.db).getAll(...ids.map((id) => this.ref(collection, id)));
    return found.map((snapshot) => {
      const stored = snapshot.data();
      return stored ? recordFrom(collection, stored) : null;
    });
  }

  async get<Row extends Identified>(collection: Collection<Row>, id: string): Promise<Row | null> {
    const [row] = await this.getMany(collection, [id]);
    return row ?? null;
  }

  async require<Row extends Identified>(collection: Collection<Row>, id: string): Promise<Row> {
    const row = await this.get(collection, id);
    if (!row) throw new AppError('not_found');
    return row;
  }

  /** Another account's record is reported as missing, so that a reply never confirms an id. */
  async owned<Row extends Owned>(collection: Collection<Row>, id: string, uid: string): Promise<Row> {
    const row = await this.require(collection, id);
    const owned: Owned = row;
    if (('managerId' in owned ? owned.managerId : owned.ownerId) !== uid) throw new AppError('not_found');
    return row;
  }

  async list<Row extends Identified>(query: Query<Row>, { limit, after }: Page<Row> = {}): Promise<Row[]> {
    let matching = this.matching(query).orderBy(FieldPath.documentId(), query.orderBy?.[1]);
    if (after) matching = matching.startAfter(...cursorAfter(query, after));
    if (limit) matching = matching.limit(limit);
    const found = await (this.within ? this.within.get(matching) : matching.get());
    return found.docs.map((snapshot) => recordFrom(query.collection, snapshot.data()));
  }

  /** Every match, a page at a time, so that memory stays bounded. */
  async *pages<Row extends Identified>(query: Query<Row>, size = 200): AsyncGenerator<Row[]> {
    let page: Row[] = [];
    do {
      page = await this.list(query, { limit: size, after: page.at(-1) });
      if (page.length > 0) yield page;
    } while (page.length === size);
  }

  async totals<Summed extends string>(query: Query<Identified, Summed>): Promise<Totals<Summed>> {
    const aggregate = this.matching(query).aggregate({
      count: AggregateField.count(),
      ...aliasedSums(query, (field) => AggregateField.sum(field)),
    });
    const found = await (this.within ? this.within.get(aggregate) : aggregate.get());
    return totalsFrom(query, found.data());
  }

  private matching({ collection, filters, orderBy }: Query) {
    const filtered = filters.reduce<FirestoreQuery>(
      (narrowed, filter) => narrowed.where(...filter),
      this.db.collection(collection.name),
    );
    return orderBy ? filtered.orderBy(...orderBy) : filtered;
  }
}
