import * as v from 'valibot';
import { defineOperation, noOutput } from '../data/operation';
import { idSchema } from '../values/text';
import { inviteCodeSchema } from './inviteCode';

const oneTenant = v.object({ tenantId: idSchema });

export const inviteTenant = defineOperation({
  name: 'inviteTenant',
  access: 'manager',
  perHour: 100,
  input: oneTenant,
  output: noOutput,
});

export const createInviteCode = defineOperation({
  name: 'createInviteCode',
  access: 'manager',
  input: oneTenant,
  output: v.object({ code: v.string() }),
});

/** For an account that already has a profile; a new one gives its code to `setUpTenant`. */
export const acceptInvite = defineOperation({
  name: 'acceptInvite',
  access: 'member',
  perHour: 20,
  input: v.object({ code: inviteCodeSchema }),
  output: noOutput,
});

/** Ends a tenant's invitation, or unties the account that accepted it. */
export const revokeAccess = defineOperation({
  name: 'revokeAccess',
  access: 'manager',
  input: oneTenant,
  output: noOutput,
});
