import { defineQuery } from '../data/query';
import { notifications, pushTickets, pushTokens } from './records';

export const notificationsOf = defineQuery(notifications, {
  where: { userId: '==', read: '==?' },
  orderBy: ['createdAt', 'desc'],
});

export const devicesOf = defineQuery(pushTokens, {
  where: { userId: '==' },
  orderBy: ['registeredAt', 'desc'],
});

export const ticketsByCheckTime = defineQuery(pushTickets, { where: {}, orderBy: ['checkAt', 'asc'] });
