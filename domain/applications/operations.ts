import * as v from 'valibot';
import { defineOperation, noOutput } from '../data/operation';
import { amountSchema } from '../values/money';
import {
  emailSchema,
  idSchema,
  nameSchema,
  requestIdSchema,
  requiredLine,
  tokenSchema,
} from '../values/text';
import { applicantViewSchema } from './applicantView';
import { finishedFormSchema, unfinishedFormSchema } from './form';
import { decisionSchema } from './records';
import { reportSchema } from './report';

const ofLink = { token: tokenSchema };
const ofApplication = { applicationId: idSchema };

const applicantSchema = v.object({ name: nameSchema, email: emailSchema });

const certified = v.pipe(v.boolean(), v.value(true, 'Certify your purpose to continue.'));

export const openApplications = defineOperation({
  name: 'openApplications',
  access: 'manager',
  input: v.object({ requestId: requestIdSchema, unitId: idSchema, rent: amountSchema }),
  output: v.object({ linkId: idSchema }),
});

/** Only a token's hash is kept, so each call makes another address for the same link. */
export const shareApplicationLink = defineOperation({
  name: 'shareApplicationLink',
  access: 'manager',
  perHour: 120,
  input: v.object({ linkId: idSchema }),
  output: v.object({ url: v.string() }),
});

export const closeApplications = defineOperation({
  name: 'closeApplications',
  access: 'manager',
  input: v.object({ linkId: idSchema }),
  output: noOutput,
});

export const inviteApplicant = defineOperation({
  name: 'inviteApplicant',
  access: 'manager',
  perHour: 60,
  input: v.object({ linkId: idSchema, ...applicantSchema.entries }),
  output: noOutput,
});

/** Asking again never places a second order: it has the agency take up the first. */
export const orderScreening = defineOperation({
  name: 'orderScreening',
  access: 'manager',
  perHour: 60,
  input: v.object({ ...ofApplication, certified }),
  output: noOutput,
});

export const recordReport = defineOperation({
  name: 'recordReport',
  access: 'manager',
  input: v.object({ ...ofApplication, certified, report: reportSchema }),
  output: noOutput,
});

export const getScreeningAgency = defineOperation({
  name: 'getScreeningAgency',
  access: 'manager',
  input: v.object({}),
  output: v.object({ name: v.nullable(v.string()) }),
});

export const decideApplication = defineOperation({
  name: 'decideApplication',
  access: 'manager',
  perHour: 120,
  input: v.pipe(
    v.object({ ...ofApplication, ...decisionSchema.entries }),
    v.forward(
      v.check(
        ({ outcome, message }) => outcome !== 'conditional' || message !== '',
        'Say what the conditions are.',
      ),
      ['message'],
    ),
  ),
  output: noOutput,
});

export const convertApplication = defineOperation({
  name: 'convertApplication',
  access: 'manager',
  input: v.object(ofApplication),
  output: v.object({ leaseId: idSchema }),
});

export const openApplicationLink = defineOperation({
  name: 'openApplicationLink',
  access: 'public',
  input: v.object(ofLink),
  output: applicantViewSchema,
});

/** Mails someone who holds the shared link a private one, which also proves that the address is theirs. */
export const startApplication = defineOperation({
  name: 'startApplication',
  access: 'public',
  perHour: 60,
  input: v.object({ ...ofLink, ...applicantSchema.entries }),
  output: noOutput,
});

export const saveApplication = defineOperation({
  name: 'saveApplication',
  access: 'public',
  input: v.object({ ...ofLink, form: unfinishedFormSchema }),
  output: noOutput,
});

export const submitApplication = defineOperation({
  name: 'submitApplication',
  access: 'public',
  perHour: 20,
  input: v.object({ ...ofLink, form: finishedFormSchema }),
  output: noOutput,
});

export const authorizeScreening = defineOperation({
  name: 'authorizeScreening',
  access: 'public',
  perHour: 10,
  input: v.object({
    ...ofLink,
    agreed: v.pipe(v.boolean(), v.value(true, 'Check the box to authorize screening.')),
    signedName: requiredLine(120, 'Type your name to sign.'),
  }),
  output: noOutput,
});

export const withdrawAuthorization = defineOperation({
  name: 'withdrawAuthorization',
  access: 'public',
  input: v.object(ofLink),
  output: noOutput,
});
