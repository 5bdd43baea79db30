import { defineQuery } from '../data/query';
import { signInLinks } from './records';

export const signInLinksByExpiry = defineQuery(signInLinks, { where: {}, orderBy: ['expiresAt', 'asc'] });
