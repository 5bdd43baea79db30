import { defineQuery } from '../data/query';
import { calcResults } from './records';

export const calcResultsByDate = defineQuery(calcResults, {
  where: { ownerId: '==', propertyId: '==?' },
  orderBy: ['createdAt', 'desc'],
});
