import escape from 'escape-html';
import { mediaKey } from '@/domain/media/mediaStore';
import { DRAWING, type Mark } from '@/domain/signing/mark';
import { signers } from '@/domain/signing/records';
import type { Delivery } from '../outgoing/delivery';

const inkOf = (mark: Mark) =>
  mark.kind === 'drawn'
    ? `<path d="${mark.path}" fill="none" stroke="black" stroke-width="4" stroke-linecap="round"/>`
    : `<text x="50%" y="55%" text-anchor="middle" font-family="cursive" font-size="40">${escape(mark.name)}</text>`;

/** A picture of a signature for the media store. The signature itself is in Firestore and never waits on it. */
export const imageCopy: Delivery<{ signerId: string }> = {
  kind: 'signatureImage',
  async send({ signerId }, { store, services }) {
    const { signature } = await store.require(signers, signerId);
    if (!signature || !services.media) return;
    const signatureImageKey = mediaKey(signerId, 'signature', 'svg');
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${DRAWING.width} ${DRAWING.height}">${inkOf(signature.mark)}</svg>`;
    await services.media.put(signatureImageKey, new TextEncoder().encode(svg));
    await store.transact((tx) => tx.update(signers, signerId, { signatureImageKey }));
  },
};
