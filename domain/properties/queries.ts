import { defineQuery } from '../data/query';
import { leases } from '../leases/records';
import { lessors, properties, units } from './records';

export const propertiesByName = defineQuery(properties, {
  where: { ownerId: '==', assetType: 'in?', searchTerms: 'array-contains?' },
  orderBy: ['sortName', 'asc'],
});

export const propertiesOfLessor = defineQuery(properties, {
  where: { ownerId: '==', lessorId: '==' },
  orderBy: ['sortName', 'asc'],
});

export const portfolioSize = defineQuery(properties, { where: { ownerId: '==' }, sum: ['unitCount'] });

export const unitsOfProperty = defineQuery(units, {
  where: { ownerId: '==', propertyId: '==' },
  orderBy: ['sortLabel', 'asc'],
});

export const lessorsByName = defineQuery(lessors, { where: { managerId: '==' }, orderBy: ['name', 'asc'] });

export const leasesWith = defineQuery(leases, {
  where: { managerId: '==', lessorId: '==?', propertyId: '==?', unitId: 'in?', status: '==?' },
});

export const leasesAtProperty = defineQuery(leases, {
  where: { managerId: '==', propertyId: '==', status: 'in' },
  orderBy: ['startDate', 'desc'],
});

export const rentAtProperty = defineQuery(leases, {
  where: { managerId: '==', propertyId: '==', currency: '==', status: '==' },
  sum: ['billing.monthlyRent'],
});
