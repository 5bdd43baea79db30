import { isAwaitingLink, noteDelivery, type Invitation } from '@/domain/signing/delivery';
import { signerIn } from '@/domain/signing/signing';
import { formatInstant } from '@/domain/values/dates';
import { capitalized } from '@/domain/values/text';
import { defineMail } from '../../outgoing/defineMail';
import { issueLink } from '../links';
import { loadSigning } from '../loadSigning';
import { saveStep } from '../saveStep';
import { tellManager } from '../tellManager';

export const invitationMail = defineMail<Invitation>({
  kind: 'signingInvitation',

  async write(invitation, context) {
    const signing = await loadSigning(context.store, invitation.requestId);
    if (!isAwaitingLink(signing, invitation, context.now)) return null;
    const { sender, title, agreementNoun, expiresAt, timeZone, locale } = signing.request;
    const signer = signerIn(signing, invitation.signerId);
    return {
      to: signer,
      replyTo: sender,
      // The name tells apart two signers who share a mailbox.
      subject: `${signer.remindedAt ? 'Reminder: ' : ''}${signer.name}, please sign the ${agreementNoun} for ${title}`,
      heading: 'Your signature is requested',
      paragraphs: [
        `${sender.name} has sent you a ${agreementNoun} to read and sign. You do not need an account.`,
      ],
      facts: [
        { label: capitalized(agreementNoun), value: title },
        { label: 'Signing as', value: signer.name },
        ...(signer.party && signer.party !== signer.name
          ? [{ label: 'On behalf of', value: signer.party }]
          : []),
        { label: 'Sign by', value: formatInstant(expiresAt, timeZone, locale) },
      ],
      action: { label: 'Review and sign', url: await issueLink(context, signer) },
      footnote: 'Do not forward this e-mail: anyone with the link can sign in your name.',
    };
  },

  async report(invitation, outcome, { store, now }) {
    if (outcome === 'delayed') return;
    await store.transact(async (tx) => {
      const signing = await loadSigning(tx, invitation.requestId);
      if (!isAwaitingLink(signing, invitation, now)) return;
      const accepted = outcome === 'delivered';
      saveStep(tx, noteDelivery(signing, invitation.signerId, accepted, now), signing.signers);
      if (accepted) return;
      const { name, email } = signerIn(signing, invitation.signerId);
      const advice = `The signing link for ${signing.request.title} did not reach ${email}. Correct the address to send it again.`;
      tellManager(tx, signing.request, `Not delivered to ${name}`, advice);
    });
  },
});
