import type { Collection, Identified } from './collection';

/** A field of a record, or one inside a nested object: `status`, `billing.balance`. */
export type FieldPath<Row> = {
  [Key in keyof Row & string]: NonNullable<Row[Key]> extends readonly unknown[] | string | number | boolean
    ? Key
    : Key | `${Key}.${keyof NonNullable<Row[Key]> & string}`;
}[keyof Row & string];

type ValueAt<Row, Path> = Path extends keyof Row
  ? Row[Path]
  : Path extends `${infer Outer extends keyof Row & string}.${infer Inner}`
    ? ValueAt<NonNullable<Row[Outer]>, Inner>
    : never;

/** Firestore's limit on the values of an `in` filter. */
export const MAX_IN_VALUES = 30;

type Operator = '==' | 'in' | 'array-contains';
/** A trailing `?` makes a filter one that the caller may leave out. */
type Filters<Row> = Partial<Record<FieldPath<Row>, Operator | `${Operator}?`>>;

type Operand<Value, Op> = Op extends `in${string}`
  ? readonly Value[]
  : Op extends `array-contains${string}`
    ? Value extends readonly (infer Item)[]
      ? Item
      : never
    : Value;

type FilterValues<Row, Where> = {
  [Path in keyof Where as Where[Path] extends Operator ? Path : never]: Operand<
    ValueAt<Row, Path>,
    Where[Path]
  >;
} & {
  [Path in keyof Where as Where[Path] extends Operator ? never : Path]?: Operand<
    ValueAt<Row, Path>,
    Where[Path]
  >;
};

const BOUNDS = { from: '>=', to: '<=', above: '>', below: '<' } as const;
/** Bounds on the field that a query is ordered by. `from` and `to` are inclusive. */
type Range = Partial<Record<keyof typeof BOUNDS, string | number>>;

type Order<Path = string> = readonly [Path, 'asc' | 'desc'];

export interface QueryShape {
  where: Partial<Record<string, string>>;
  orderBy?: Order;
  sum?: readonly string[];
}

export interface Query<Row extends Identified = Identified, Summed extends string = string> {
  collection: Collection<Row>;
  filters: [field: string, operator: Operator | (typeof BOUNDS)[keyof typeof BOUNDS], value: unknown][];
  orderBy: Order | null;
  sum: readonly Summed[];
}

/**
 * Declares a query's shape once, for the app and the server alike. The emulator runs queries that
 * production would refuse for want of an index, so firestore.indexes.json is derived from these shapes.
 */
export function defineQuery<
  Row extends Identified,
  const Where extends Filters<Row>,
  const Summed extends FieldPath<Row> = never,
>(
  collection: Collection<Row>,
  shape: { where: Where; orderBy?: Order<FieldPath<Row>>; sum?: readonly Summed[] },
) {
  const { where, orderBy }: QueryShape = shape;
  const build = (values: FilterValues<Row, Where>, range: Range = {}): Query<Row, Summed> => {
    const filters: Query['filters'] = [];
    for (const [field, operator = ''] of Object.entries(where)) {
      const value = (values as Record<string, unknown>)[field];
      if (value === undefined && operator.endsWith('?')) continue;
      filters.push([field, operator.replace('?', '') as Operator, value]);
    }
    for (const [bound, operator] of Object.entries(BOUNDS)) {
      const value = range[bound as keyof Range];
      if (value === undefined) continue;
      if (!orderBy) throw new Error(`A range on ${collection.name} needs a query with orderBy.`);
      filters.push([orderBy[0], operator, asStored(collection, orderBy[0], value)]);
    }
    return { collection, filters, orderBy: orderBy ?? null, sum: shape.sum ?? [] };
  };
  return Object.assign(build, { kind: 'query' as const, collection, shape });
}

const asStored = (collection: Collection, field: string, value: unknown) =>
  field === collection.serverTime ? new Date(value as string) : value;

/** Where the page after `row` starts: its place in the order, then its id to break ties. */
export function cursorAfter<Row extends Identified>(query: Query<Row>, row: Row): unknown[] {
  if (!query.orderBy) return [row.id];
  const [field] = query.orderBy;
  const value = field
    .split('.')
    .reduce<unknown>((outer, key) => (outer as Record<string, unknown>)[key], row);
  return [asStored(query.collection, field, value), row.id];
}

/** How many records match a query, and the sum of each field that it names in `sum`. */
export type Totals<Summed extends string> = Record<Summed | 'count', number>;

// Firestore refuses a dot in an aggregate's name.
const aliasOf = (field: string) => field.replace('.', '_');

export const aliasedSums = <Sum>(query: Query, sumOf: (field: string) => Sum) =>
  Object.fromEntries(query.sum.map((field) => [aliasOf(field), sumOf(field)]));

export const totalsFrom = <Summed extends string>(
  query: Query<Identified, Summed>,
  found: Record<string, number>,
) =>
  Object.fromEntries(
    ['count', ...query.sum].map((field) => [field, found[aliasOf(field)] ?? 0]),
  ) as Totals<Summed>;
