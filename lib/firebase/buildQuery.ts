import type { Query } from '@/domain/data/query';

interface QueryParts<Constraint, Field> {
  where(...filter: Query['filters'][number]): Constraint;
  orderBy(field: string | NoInfer<Field>, direction?: 'asc' | 'desc'): Constraint;
  documentId(): Field;
  limit(count: number): Constraint;
}

/** Firestore's two builds have the same query functions but cannot share their results. */
export const matching = <Constraint, Field>(
  parts: QueryParts<Constraint, Field>,
  { filters, orderBy }: Query,
) => [...filters.map((filter) => parts.where(...filter)), ...(orderBy ? [parts.orderBy(...orderBy)] : [])];

export const pageOf = <Constraint, Field>(
  parts: QueryParts<Constraint, Field>,
  query: Query,
  size: number,
) => [...matching(parts, query), parts.orderBy(parts.documentId(), query.orderBy?.[1]), parts.limit(size)];
