import { MAX_IN_VALUES } from '@/domain/data/query';
import { properties } from '@/domain/properties/records';
import * as operations from '@/domain/reports/operations';
import { sumOf } from '@/domain/values/money';
import { handle } from '../core/job';
import { loadRentRoll } from './loadRentRoll';
import { scopeOf } from './scope';

/** A page ends with the property that takes it past this many units. */
const UNITS_A_PAGE = 25;

export const listRentRoll = handle(
  operations.listRentRoll,
  async ({ afterPropertyId, ...filter }, context) => {
    const { store, uid } = context;
    const scope = await scopeOf(filter, context);
    const after = afterPropertyId ? await store.owned(properties, afterPropertyId, uid) : undefined;
    const next = await store.list(scope.propertiesQuery, { limit: MAX_IN_VALUES, after });
    const page = next.filter(
      (_, at) => sumOf(next.slice(0, at), ({ unitCount }) => unitCount) < UNITS_A_PAGE,
    );
    return {
      table: await loadRentRoll(scope, page),
      lastPropertyId: page.length < next.length ? (page.at(-1)?.id ?? null) : null,
    };
  },
);
