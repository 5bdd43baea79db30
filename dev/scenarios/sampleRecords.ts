import { propertiesByName, unitsOfProperty } from '@/domain/properties/queries';
import { billedLeases } from '@/domain/rent/queries';
import { searchTermOf } from '@/domain/values/search';
import type { Actor, World } from '../world/world';

export async function sampleUnit({ store }: World, { uid }: Actor, propertyName: string, label = '') {
  const [property] = await store.list(
    propertiesByName({ ownerId: uid, searchTerms: searchTermOf(propertyName) }),
  );
  const units = property ? await store.list(unitsOfProperty({ ownerId: uid, propertyId: property.id })) : [];
  const unit = units.find((each) => each.label === label);
  if (!unit) throw new Error(`There is no unit ${propertyName} ${label}.`);
  return unit;
}

/** The signed lease that a search for a tenant or property finds first. */
export async function sampleLease({ store }: World, { uid }: Actor, search: string) {
  const [lease] = await store.list(billedLeases({ managerId: uid, searchTerms: searchTermOf(search) }));
  if (!lease) throw new Error(`No lease matches ${search}.`);
  return lease;
}
