import { defineQuery } from '../data/query';
import { reviews } from './records';

export const reviewsByDate = defineQuery(reviews, {
  where: { managerId: '==', leaseId: '==?' },
  orderBy: ['createdAt', 'desc'],
});
