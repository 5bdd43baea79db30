import { lessors, properties } from '@/domain/properties/records';
import type { ReportFilter } from '@/domain/reports/operations';
import { propertiesInScope } from '@/domain/reports/queries';
import type { CallContext } from '../core/job';

/** What a report covers, once the filters are known to name the caller's own records. */
export async function scopeOf(filter: ReportFilter, { store, uid, now }: CallContext<'manager'>) {
  const [property, lessor] = await Promise.all([
    filter.propertyId ? store.owned(properties, filter.propertyId, uid) : null,
    filter.lessorId ? store.owned(lessors, filter.lessorId, uid) : null,
  ]);
  const where = {
    managerId: uid,
    ownerId: uid,
    currency: filter.currency,
    propertyId: property?.id,
    lessorId: lessor?.id,
  };
  return {
    store,
    now,
    range: filter.range,
    name: property?.name ?? lessor?.name ?? 'All properties',
    where,
    propertiesQuery: propertiesInScope({ ...where, id: property?.id }),
  };
}

export type Scope = Awaited<ReturnType<typeof scopeOf>>;
