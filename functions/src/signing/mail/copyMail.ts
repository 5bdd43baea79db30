import type { Contact } from '@/domain/signing/consent';
import { signatureRequests } from '@/domain/signing/records';
import type { Store } from '../../core/store';
import { defineMail } from '../../outgoing/defineMail';
import { pdfName } from '../../pdf/makePdf';
import { issueLink, LINK_DAYS } from '../links';
import { loadSigning } from '../loadSigning';
import { readPdf, getSignedFileName } from '../pdfChunks';
import { saveStep } from '../saveStep';

/** Copies go out together but join one chain, so a call records them in turn rather than contend for it. */
const recordings = new WeakMap<Store, Promise<void>>();

export const copyMail = defineMail<{ requestId: string; to: Contact }>({
  kind: 'signedCopy',

  async write({ requestId, to }, context) {
    const { request, signers } = await loadSigning(context.store, requestId);
    const signer = signers.find(({ email, inApp }) => email === to.email && !inApp);
    const content = await readPdf(context.store, request);
    return {
      to,
      replyTo: request.sender,
      subject: `Your signed ${request.agreementNoun} for ${request.title}`,
      heading: 'Everyone has signed',
      paragraphs: [
        `The signed ${request.agreementNoun} is attached, with its certificate of completion. Keep it for your records.`,
      ],
      facts: [
        { label: 'Lease', value: request.title },
        { label: 'Verification code', value: request.code },
      ],
      attachments: [
        { filename: pdfName(getSignedFileName(request)), contentType: 'application/pdf', content },
      ],
      ...(signer && {
        action: { label: 'View the signed lease', url: await issueLink(context, signer) },
        footnote: `This link works for ${LINK_DAYS} days. After that, open it to ask for a new one.`,
      }),
    };
  },

  async report({ requestId, to }, outcome, { store, now }) {
    if (outcome === 'delayed') return;
    const type = outcome === 'delivered' ? 'copy_mailed' : 'not_delivered';
    const record = () =>
      store.transact(async (tx) => {
        const request = await tx.require(signatureRequests, requestId);
        saveStep(tx, { request, signers: [], happenings: [{ type, at: now, ...to }] });
      });
    const recording = (recordings.get(store) ?? Promise.resolve()).then(record, record);
    recordings.set(store, recording);
    await recording;
  },
});
