import * as v from 'valibot';
import { defineOperation, noOutput } from '../data/operation';
import { inviteCodeSchema } from '../tenants/inviteCode';
import { countrySchema, emailSchema, nameSchema, requestIdSchema, tokenSchema } from '../values/text';

export const requestSignInLink = defineOperation({
  name: 'requestSignInLink',
  access: 'public',
  perHour: 60,
  input: v.object({ email: emailSchema, requestId: requestIdSchema }),
  output: noOutput,
});

export const redeemSignInLink = defineOperation({
  name: 'redeemSignInLink',
  access: 'public',
  input: v.object({
    token: tokenSchema,
    /** A mail scanner opens links too, so one is spent only by a tap or by the device that asked for it. */
    tapped: v.boolean(),
    requestId: v.nullable(requestIdSchema),
  }),
  /** No custom token means that the link is good and waits for a tap. */
  output: v.object({ email: v.string(), customToken: v.nullable(v.string()) }),
});

export const setUpManager = defineOperation({
  name: 'setUpManager',
  access: 'signedIn',
  input: v.object({ name: nameSchema, country: countrySchema }),
  output: noOutput,
});

export const setUpTenant = defineOperation({
  name: 'setUpTenant',
  access: 'signedIn',
  perHour: 20,
  input: v.object({ ...setUpManager.input.entries, code: inviteCodeSchema }),
  output: noOutput,
});
