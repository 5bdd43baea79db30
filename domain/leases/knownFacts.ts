import type { User } from '../account/records';
import type { Lessor, Property, Unit } from '../properties/records';
import { todayIn, type Instant } from '../values/dates';

export interface LeasedUnit {
  property: Property;
  unit: Unit;
  lessor: Lessor;
}

/** What the records already say, for a lease's first answers. */
export const knownFacts = (leased: LeasedUnit, manager: User, now: Instant) => ({
  ...leased,
  agentName: leased.lessor.id === manager.id ? '' : manager.name,
  today: todayIn(leased.property.timeZone, now),
});
