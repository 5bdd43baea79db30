import type { Collection, Identified } from '../data/collection';
import { defineQuery, type Query } from '../data/query';
import { leases } from '../leases/records';
import { deletions } from './records';

export const deletionsByDueTime = defineQuery(deletions, { where: {}, orderBy: ['dueAt', 'asc'] });

/** Across every manager: a draft knows its tenants only by name. */
export const leasesNaming = defineQuery(leases, { where: { searchTerms: 'array-contains' } });

/** One field of any collection. Firestore indexes each field by itself, so this needs no declared shape. */
export const having = <Row extends Identified>(
  collection: Collection<Row>,
  field: keyof Row & string,
  value: string,
): Query<Row> => ({ collection, filters: [[field, '==', value]], orderBy: null, sum: [] });
