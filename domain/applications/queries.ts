import { defineQuery } from '../data/query';
import { applicationLinks, applications, applicationTokens, screeningRecords } from './records';

export const linksOfManager = defineQuery(applicationLinks, {
  where: { managerId: '==', propertyId: '==?' },
  orderBy: ['createdAt', 'desc'],
});

export const linksOfUnit = defineQuery(applicationLinks, { where: { unitId: '==', open: '==' } });

export const applicationsOfLink = defineQuery(applications, {
  where: { managerId: '==', linkId: '==' },
  orderBy: ['createdAt', 'asc'],
});

export const recordsOfApplication = defineQuery(screeningRecords, {
  where: { managerId: '==', applicationId: '==' },
  orderBy: ['at', 'desc'],
});

export const tokensByExpiry = defineQuery(applicationTokens, { where: {}, orderBy: ['expiresAt', 'asc'] });
