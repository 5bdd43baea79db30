import { signerIn, type Signing } from '@/domain/signing/signing';
import { defineMail } from '../../outgoing/defineMail';
import { loadSigning } from '../loadSigning';

// A signer's reason for declining is for the manager alone.
function causeOf({ request, signers }: Signing) {
  if (request.status === 'expired') return 'The request expired before everyone had signed.';
  const decliner = signers.find(({ status }) => status === 'declined');
  if (decliner) return `${decliner.name} declined to sign.`;
  return `${request.sender.name} canceled the request${request.reason ? `: “${request.reason}”` : '.'}`;
}

export const closureMail = defineMail<{ requestId: string; signerId: string }>({
  kind: 'signingClosure',
  async write({ requestId, signerId }, { store }) {
    const signing = await loadSigning(store, requestId);
    const { sender, title, agreementNoun, versionNumber } = signing.request;
    return {
      to: signerIn(signing, signerId),
      replyTo: sender,
      subject: `Signing has stopped for ${title}`,
      heading: 'This signature request has ended',
      paragraphs: [
        causeOf(signing),
        `Version ${versionNumber} of the ${agreementNoun} for ${title} was not completed. If ${sender.name} sends it again, you will get a new link.`,
      ],
    };
  },
});
