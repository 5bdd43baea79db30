import * as v from 'valibot';
import { consentSchema } from '../signing/consent';
import { blankForm, unfinishedFormSchema, type ApplicationForm } from './form';
import { offerSchema, type Application } from './records';

const ownApplicationSchema = v.object({
  email: v.string(),
  stage: v.picklist(['unfinished', 'in_review', 'approved', 'conditional', 'declined']),
  form: unfinishedFormSchema,
  authorization: consentSchema,
  consent: v.boolean(),
});
export type OwnApplication = v.InferOutput<typeof ownApplicationSchema>;

/** All that the holder of a link may see. The shared link shows no application, and none shows screening. */
export const applicantViewSchema = v.object({
  offer: offerSchema,
  open: v.boolean(),
  application: v.nullable(ownApplicationSchema),
});

export function ownApplicationOf(application: Application, draft?: ApplicationForm): OwnApplication {
  const { applicantName, email, status, decision, authorization, consent } = application;
  const stage = decision?.outcome ?? (status === 'invited' ? 'unfinished' : 'in_review');
  return {
    email,
    stage,
    form: application.form ?? draft ?? blankForm(applicantName),
    authorization,
    consent,
  };
}
