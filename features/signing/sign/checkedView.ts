import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { Progress, SignerView } from '@/domain/signing/signerView';
import { nextToSign } from '@/domain/signing/signing';

export interface CheckedView extends SignerView {
  /** Computed here, from the very text that will be shown. */
  shownHash: string;
}

export const withShownHash = async (view: SignerView): Promise<CheckedView> => ({
  ...view,
  shownHash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, view.body ?? ''),
});

export const isOwnTurn = ({ status, signer, signers }: Progress) =>
  status === 'pending' && nextToSign(signers)?.id === signer.id;
