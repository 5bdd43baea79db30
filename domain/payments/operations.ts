import * as v from 'valibot';
import { defineOperation, noOutput } from '../data/operation';

import { amountSchema } from '../values/money';
import { idSchema, requestIdSchema, tokenSchema } from '../values/text';
import { TOWARD } from './payable';
import { DEBIT_RAILS } from './rails';
import { invitationSchema, payoutSchema, payoutStateSchema, railSchema } from './records';

/** Where the service's page sends the user afterwards. */
const returnTo = v.picklist(['web', 'phone']);
export type ReturnTo = v.InferOutput<typeof returnTo>;

const hostedPage = v.object({ url: v.string() });
const ofOwner = { lessorId: idSchema };
const ofLease = { leaseId: idSchema };

/** Asks the service, so the answer holds even if a webhook was lost. Null without a payment service. */
export const getPayoutStatus = defineOperation({
  name: 'getPayoutStatus',
  access: 'manager',
  input: v.object(ofOwner),
  output: v.nullable(
    v.object({
      state: payoutStateSchema,
      debit: v.nullable(v.picklist(DEBIT_RAILS)),
      invitation: v.nullable(invitationSchema),
    }),
  ),
});

/** The first owner with a property whose tenants cannot pay online yet. */
export const getPayoutPrompt = defineOperation({
  name: 'getPayoutPrompt',
  access: 'manager',
  input: v.object({ lessorId: v.nullable(idSchema) }),
  output: v.nullable(v.object({ ...ofOwner, name: v.string(), state: payoutStateSchema })),
});

export const startPayoutSetup = defineOperation({
  name: 'startPayoutSetup',
  access: 'manager',
  perHour: 60,
  input: v.object({ ...ofOwner, returnTo }),
  output: hostedPage,
});

export const emailPayoutLink = defineOperation({
  name: 'emailPayoutLink',
  access: 'manager',
  perHour: 20,
  input: v.object(ofOwner),
  output: noOutput,
});

export const readPayoutLink = defineOperation({
  name: 'readPayoutLink',
  access: 'public',
  perHour: 120,
  input: v.object({ token: tokenSchema }),
  output: v.object({ ownerName: v.string(), managerName: v.string(), state: payoutStateSchema }),
});

export const followPayoutLink = defineOperation({
  name: 'followPayoutLink',
  access: 'public',
  perHour: 30,
  input: v.object({ token: tokenSchema }),
  output: hostedPage,
});

export const listPayouts = defineOperation({
  name: 'listPayouts',
  access: 'manager',
  input: v.object({ ...ofOwner, after: v.nullable(idSchema) }),
  output: v.object({ payouts: v.array(payoutSchema), more: v.boolean() }),
});

/** Null while the owner cannot be paid online. */
export const getPayOptions = defineOperation({
  name: 'getPayOptions',
  access: 'member',
  input: v.object(ofLease),
  output: v.nullable(v.object({ ownerName: v.string(), rails: v.array(railSchema) })),
});

export const startPayment = defineOperation({
  name: 'startPayment',
  access: 'member',
  perHour: 30,
  input: v.object({
    ...ofLease,
    requestId: requestIdSchema,
    toward: v.picklist(TOWARD),
    part: v.nullable(amountSchema),
    rail: railSchema,
    returnTo,
  }),
  output: v.object({ ...hostedPage.entries, attemptId: idSchema }),
});

/** Called on coming back from the service's page: records what was paid there, or frees the amount. */
export const finishPayment = defineOperation({
  name: 'finishPayment',
  access: 'member',
  perHour: 120,
  input: v.object({ attemptId: idSchema }),
  output: noOutput,
});

export const autopayAgreementSchema = v.object({
  rail: railSchema,
  limit: amountSchema,
  agreed: v.pipe(v.boolean(), v.value(true, 'Check the box to agree.')),
});

export const startAutopay = defineOperation({
  name: 'startAutopay',
  access: 'member',
  perHour: 20,
  input: v.object({ ...ofLease, ...autopayAgreementSchema.entries, returnTo }),
  output: hostedPage,
});

/** Called on coming back from the service's page: turns autopay on if a method was saved there. */
export const finishAutopay = defineOperation({
  name: 'finishAutopay',
  access: 'member',
  perHour: 60,
  input: v.object(ofLease),
  output: noOutput,
});

export const changeAutopayLimit = defineOperation({
  name: 'changeAutopayLimit',
  access: 'member',
  perHour: 20,
  input: v.object({ ...ofLease, ...v.omit(autopayAgreementSchema, ['rail']).entries }),
  output: noOutput,
});

export const stopAutopay = defineOperation({
  name: 'stopAutopay',
  access: 'member',
  perHour: 60,
  input: v.object(ofLease),
  output: noOutput,
});
