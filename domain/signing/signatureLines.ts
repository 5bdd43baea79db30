import type { SignatureBlock } from '../document/document';
import type { Instant } from '../values/dates';
import type { Mark } from './mark';
import { signsFor } from './parties';
import type { Invitee } from './records';

const ROLE_LABELS = { tenant: 'Tenant', guarantor: 'Guarantor', lessor: 'Owner' };

export interface Signatory extends Omit<Invitee, 'email'> {
  id: string;
  mark: Mark | null;
  signedAt: Instant | null;
}

export type SignatureLine = SignatureBlock &
  Pick<Signatory, 'mark' | 'signedAt'> & { signerId: string | null };

/** What the lease calls a role: "Landlord", "Charterer". */
export const roleLabel = (blocks: readonly SignatureBlock[], role: Invitee['role']) =>
  blocks.find((block) => block.role === role)?.label ?? ROLE_LABELS[role];

/** Puts each signer on their party's line. A signer whom the lease does not name gets a line after the rest. */
export function signatureLines(blocks: readonly SignatureBlock[], signatories: readonly Signatory[]) {
  const unplaced = [...signatories];
  const named = blocks.map((block): SignatureLine => {
    const index = unplaced.findIndex((signatory) => signsFor(signatory, block));
    const [signer] = index < 0 ? [] : unplaced.splice(index, 1);
    if (!signer) return { ...block, signerId: null, mark: null, signedAt: null };
    const isNamed = signer.name === block.name || block.capacity.includes(signer.name);
    const capacity = isNamed
      ? block.capacity
      : [block.capacity, `Signer: ${signer.name}`].filter(Boolean).join(' · ');
    return { ...block, capacity, signerId: signer.id, mark: signer.mark, signedAt: signer.signedAt };
  });
  const added = unplaced.map(({ id, role, name, party, mark, signedAt }): SignatureLine => {
    const capacity = party && party !== name ? `For ${party}` : '';
    return { role, label: roleLabel(blocks, role), name, capacity, signerId: id, mark, signedAt };
  });
  return [...named, ...added];
}
