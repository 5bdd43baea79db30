import { applications, type Application } from '@/domain/applications/records';
import { decisionLetter } from '@/domain/applications/wording';
import type { Context } from '../core/job';
import { defineMail } from '../outgoing/defineMail';
import type { Letter } from '../outgoing/letter';
import { issueLink } from './links';

type Content = Omit<Letter, 'to' | 'replyTo'> | null;

const mailToApplicant = (
  kind: string,
  write: (application: Application, context: Context) => Content | Promise<Content>,
) =>
  defineMail<{ applicationId: string }>({
    kind,
    async write({ applicationId }, context) {
      const application = await context.store.get(applications, applicationId);
      if (!application) return null;
      const { applicantName: name, email, offer } = application;
      const content = await write(application, context);
      return content && { ...content, to: { name, email }, replyTo: offer.manager };
    },
    report: ({ applicationId }, outcome, { store }) =>
      store.transact(async (tx) => {
        if (!(await tx.get(applications, applicationId))) return;
        tx.update(applications, applicationId, { undelivered: outcome !== 'delivered' });
      }),
  });

function purposeOf({ status, consent, offer }: Application) {
  if (status === 'invited')
    return 'It takes about five minutes. Your answers are saved as you go, and you need no account.';
  if (status === 'submitted' && !consent)
    return `${offer.manager.name} can screen you only if you authorize it there.`;
  return 'It shows where your application stands.';
}

export const privateLinkMail = mailToApplicant('applicationLink', async (application, context) => ({
  subject: `Your application for ${application.offer.title}`,
  heading: application.offer.title,
  paragraphs: [`Here is your own link to apply to ${application.offer.lessorName}.`, purposeOf(application)],
  action: { label: 'Open my application', url: await issueLink(context, application.linkId, application.id) },
  footnote: 'Do not forward this e-mail: anyone with the link can read your answers.',
}));

export const decisionMail = mailToApplicant('applicationDecision', ({ offer, decision, result }) => {
  const letter = decision && decisionLetter(offer, decision, result);
  return letter && { ...letter, subject: `${letter.heading}: ${offer.title}` };
});
