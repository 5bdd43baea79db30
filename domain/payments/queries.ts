import { defineQuery } from '../data/query';
import { properties } from '../properties/records';
import { autopays, autopaySetups, paymentAttempts, payoutAccounts, retiredMethods } from './records';

export const propertiesPayingTo = defineQuery(properties, { where: { ownerId: '==', lessorId: '==' } });

export const payoutAccountsManaged = defineQuery(payoutAccounts, { where: { managerId: '==' } });
export const payoutAccountByRef = defineQuery(payoutAccounts, { where: { accountRef: '==' } });
export const payoutAccountByLink = defineQuery(payoutAccounts, { where: { linkHash: '==' } });
export const payoutAccountsToCheck = defineQuery(payoutAccounts, { where: {}, orderBy: ['checkAt', 'asc'] });

export const attemptsOnLease = defineQuery(paymentAttempts, { where: { leaseId: '==', status: '==' } });
export const attemptByPayment = defineQuery(paymentAttempts, { where: { paymentRef: '==' } });
export const attemptsToCheck = defineQuery(paymentAttempts, { where: {}, orderBy: ['checkAt', 'asc'] });

export const autopaysOfPayer = defineQuery(autopays, { where: { payerId: '==', leaseId: '==?' } });
export const autopaysManaged = defineQuery(autopays, { where: { managerId: '==', leaseId: '==?' } });
export const autopaysByMethod = defineQuery(autopays, {
  where: { accountRef: '==', 'saved.methodRef': '==' },
});
export const autopaysToAttend = defineQuery(autopays, { where: {}, orderBy: ['attendAt', 'asc'] });
export const setupsOfPayer = defineQuery(autopaySetups, { where: { payerId: '==' } });
export const setupsManaged = defineQuery(autopaySetups, { where: { managerId: '==' } });
export const setupsToCheck = defineQuery(autopaySetups, { where: {}, orderBy: ['checkAt', 'asc'] });
export const methodsToRemove = defineQuery(retiredMethods, { where: {}, orderBy: ['removeAt', 'asc'] });
