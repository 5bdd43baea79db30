import { linksByExpiry } from '@/domain/signing/queries';
import { deleteMatching } from '../core/deleteMatching';
import type { Job } from '../core/job';
import { correctSignerAddress } from './correctSignerAddress';
import { declineToSign } from './declineToSign';
import { expireRequests } from './expireRequests';
import { getPdfByLink } from './getPdfByLink';
import { getSignedPdf } from './getSignedPdf';
import { getUnsignedPdf } from './getUnsignedPdf';
import { imageCopy } from './imageCopy';
import { finishing } from './leasePdf';
import { closureMail } from './mail/closureMail';
import { copyMail } from './mail/copyMail';
import { invitationMail } from './mail/invitationMail';
import { markViewed } from './markViewed';
import { openOwnSigning } from './openOwnSigning';
import { openSigningLink } from './openSigningLink';
import { remindSigner } from './remindSigner';
import { requestSignedCopies } from './requestSignedCopies';
import { sendForSignature } from './sendForSignature';
import { signByLink } from './signByLink';
import { signInApp } from './signInApp';
import { verifyCertificate } from './verifyCertificate';
import { voidSignatureRequest } from './voidSignatureRequest';

export const signingJob: Job = {
  handlers: [
    correctSignerAddress,
    declineToSign,
    getPdfByLink,
    getSignedPdf,
    getUnsignedPdf,
    markViewed,
    openOwnSigning,
    openSigningLink,
    remindSigner,
    requestSignedCopies,
    sendForSignature,
    signByLink,
    signInApp,
    verifyCertificate,
    voidSignatureRequest,
  ],
  deliveries: [invitationMail, closureMail, finishing, copyMail, imageCopy],
  tasks: [expireRequests, ({ store, now }) => deleteMatching(store, linksByExpiry({}, { below: now }))],
};
