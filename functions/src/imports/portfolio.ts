import { MAX_IN_VALUES } from '@/domain/data/query';
import { propertiesNamed, unitsOfProperties } from '@/domain/imports/queries';
import { propertyKey, unitKey, type RollEntry } from '@/domain/imports/rollEntry';
import type { Lease } from '@/domain/leases/records';
import { leasesWith } from '@/domain/properties/queries';
import { properties, type Property, type Unit } from '@/domain/properties/records';
import { inGroupsOf } from '@/domain/values/groups';
import { sortKeyOf } from '@/domain/values/sortKey';
import { derivedId } from '../core/hashes';
import type { Transaction } from '../core/transaction';

async function listInGroups<Row>(values: string[], listGroup: (group: string[]) => Promise<Row[]>) {
  const groups = inGroupsOf(MAX_IN_VALUES, [...new Set(values)]);
  return (await Promise.all(groups.map(listGroup))).flat();
}

/** The part of a manager's portfolio that some rows refer to. It grows as the rows are added. */
export class Portfolio {
  readonly properties: Property[] = [];
  readonly units: Unit[] = [];
  readonly leases: Lease[] = [];

  private constructor(readonly ownerId: string) {}

  static async read(tx: Transaction, ownerId: string, entries: RollEntry[]) {
    const portfolio = new Portfolio(ownerId);
    const names = entries.map(({ property }) => sortKeyOf(property.name));
    const named = await listInGroups(names, (sortName) => tx.list(propertiesNamed({ ownerId, sortName })));
    const imported = await tx.getMany(properties, [
      ...new Set(entries.map((entry) => portfolio.propertyIdFor(entry))),
    ]);
    const renamed = imported
      .filter((property) => property !== null)
      .filter(({ id }) => !named.some((other) => other.id === id));
    portfolio.properties.push(...named, ...renamed);

    const propertyIds = portfolio.properties.map(({ id }) => id);
    portfolio.units.push(
      ...(await listInGroups(propertyIds, (propertyId) =>
        tx.list(unitsOfProperties({ ownerId, propertyId })),
      )),
    );

    const unitIds = entries.flatMap((entry) => portfolio.unitOf(entry)?.id ?? []);
    portfolio.leases.push(
      ...(await listInGroups(unitIds, (unitId) => tx.list(leasesWith({ managerId: ownerId, unitId })))),
    );
    return portfolio;
  }

  /** Ids follow from the row, so a record is found again even after it has been renamed. */
  propertyIdFor({ property }: RollEntry) {
    return derivedId('importedProperty', this.ownerId, propertyKey(property));
  }

  unitIdFor(entry: RollEntry) {
    return derivedId('importedUnit', this.propertyIdFor(entry), unitKey(entry.unit.label));
  }

  propertyOf(entry: RollEntry) {
    const [id, key] = [this.propertyIdFor(entry), propertyKey(entry.property)];
    const sortName = sortKeyOf(entry.property.name);
    const [namesake, another] = this.properties.filter((property) => property.sortName === sortName);
    const toldApart = another ?? (namesake?.identifier && entry.property.identifier);
    return (
      this.properties.find((property) => property.id === id || propertyKey(property) === key) ??
      (toldApart ? undefined : namesake)
    );
  }

  unitOf(entry: RollEntry) {
    const [id, key, propertyId] = [
      this.unitIdFor(entry),
      unitKey(entry.unit.label),
      this.propertyOf(entry)?.id,
    ];
    const siblings = this.units.filter((unit) => unit.propertyId === propertyId);
    if (!key && siblings.length === 1) return siblings[0];
    return siblings.find((unit) => unit.id === id || unitKey(unit.label) === key);
  }
}
