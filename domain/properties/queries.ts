import { defineQuery } from '../data/query';
import { lessors, properties, units } from './records';

export const propertiesByName = defineQuery(properties, {
  where: { ownerId: '==', assetType: 'in?', searchTerms: 'array-contains?' },
  orderBy: ['sortName', 'asc'],
});

export const unitsOfProperty = defineQuery(units, {
  where: { ownerId: '==', propertyId: '==' },
  orderBy: ['label', 'asc'],
});

export const lessorsByName = defineQuery(lessors, { where: { managerId: '==' }, orderBy: ['name', 'asc'] });
