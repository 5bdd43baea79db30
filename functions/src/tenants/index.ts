import { invitesByExpiry } from '@/domain/tenants/queries';
import { deleteMatching } from '../core/deleteMatching';
import type { Job } from '../core/job';
import { acceptInvite } from './acceptInvite';
import { createInviteCode } from './createInviteCode';
import { invitationMail } from './invitationMail';
import { inviteTenant } from './inviteTenant';
import { revokeAccess } from './revokeAccess';

export const tenantsJob: Job = {
  handlers: [inviteTenant, createInviteCode, acceptInvite, revokeAccess],
  deliveries: [invitationMail],
  tasks: [({ store, now }) => deleteMatching(store, invitesByExpiry({}, { below: now }))],
};
