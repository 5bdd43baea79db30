import type { Collection } from '@/domain/data/collection';
import type { QueryShape } from '@/domain/data/query';
import { declaredInDomain } from './declaredInDomain';

type IndexField = { fieldPath: string } & (
  { order: 'ASCENDING' | 'DESCENDING' } | { arrayConfig: 'CONTAINS' }
);

const ascending = (fieldPath: string): IndexField => ({ fieldPath, order: 'ASCENDING' });

/** Each set of filters that a shape can be called with: every optional one both there and not. */
function filterSets({ where }: QueryShape) {
  return Object.entries(where)
    .sort()
    .reduce<IndexField[][]>(
      (sets, [fieldPath, operator = '']) => {
        const field: IndexField = operator.startsWith('array')
          ? { fieldPath, arrayConfig: 'CONTAINS' }
          : ascending(fieldPath);
        return [...sets.map((set) => [...set, field]), ...(operator.endsWith('?') ? sets : [])];
      },
      [[]],
    );
}

/** Filters alone need no composite index. An order or a sum needs one: the filters, the order, the summed fields. */
function indexesFor(shape: QueryShape): IndexField[][] {
  const { orderBy, sum = [] } = shape;
  const ordered: IndexField[] = orderBy
    ? [{ fieldPath: orderBy[0], order: orderBy[1] === 'asc' ? 'ASCENDING' : 'DESCENDING' }]
    : [];
  const summed = sum
    .filter((field) => field !== orderBy?.[0])
    .sort()
    .map(ascending);
  const endings = [ordered, [...ordered, ...summed]].filter((ending) => ending.length > 0);
  return filterSets(shape)
    .flatMap((filters) => endings.map((ending) => [...filters, ...ending]))
    .filter((fields) => fields.length > 1);
}

const distinctInOrder = <Item>(items: Item[]) =>
  [...new Map(items.map((item) => [JSON.stringify(item), item]))].sort().map(([, item]) => item);

/** What firestore.indexes.json must hold for the queries and collections that domain/ declares. */
export async function firestoreIndexes() {
  const queries = await declaredInDomain<{ collection: Collection; shape: QueryShape }>('query');
  const collections = await declaredInDomain<Collection>('collection');
  return {
    indexes: distinctInOrder(
      queries.flatMap(({ collection, shape }) =>
        indexesFor(shape).map((fields) => ({
          collectionGroup: collection.name,
          queryScope: 'COLLECTION',
          fields,
        })),
      ),
    ),
    fieldOverrides: distinctInOrder(
      collections.flatMap(({ name, unindexed = [] }) =>
        unindexed.map((fieldPath) => ({ collectionGroup: name, fieldPath, indexes: [] })),
      ),
    ),
  };
}
