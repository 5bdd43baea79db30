import { defineQuery } from '../data/query';
import { properties } from '../properties/records';
import { purchases } from './records';

export const propertiesHeld = defineQuery(properties, { where: { ownerId: '==' } });

export const purchasesToCheck = defineQuery(purchases, { where: {}, orderBy: ['checkAt', 'asc'] });
