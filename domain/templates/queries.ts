import { defineQuery } from '../data/query';
import { templates } from './records';

export const templatesOf = defineQuery(templates, {
  where: { ownerId: '==', assetType: 'in?' },
  orderBy: ['createdAt', 'desc'],
});
