import { defineQuery } from '../data/query';
import { properties, units } from '../properties/records';

export const propertiesNamed = defineQuery(properties, { where: { ownerId: '==', sortName: 'in' } });

export const unitsOfProperties = defineQuery(units, { where: { ownerId: '==', propertyId: 'in' } });
