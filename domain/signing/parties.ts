import type { Party } from '../leases/records';
import type { Contact } from './consent';
import type { Invitee, Signer } from './records';
import type { Signing } from './signing';

export const signsFor = (
  { role, name, party }: Omit<Invitee, 'email'>,
  named: Pick<Party, 'role' | 'name'>,
) => role === named.role && (party || name) === named.name;

/** Each party with the address that was signed from, so that a mistyped one gets no copy and no rent notice. */
export const partiesAsSigned = (parties: readonly Party[], signers: readonly Signer[]): Party[] =>
  parties.map((party) => ({
    ...party,
    email: signers.find((signer) => !signer.inApp && signsFor(signer, party))?.email ?? party.email,
  }));

/** Signers, the sender, and parties whom someone else signed for: one copy to a mailbox. */
export const copyRecipients = ({ request, signers }: Signing, parties: readonly Party[]): Contact[] =>
  [...signers, request.sender, ...parties]
    .filter(({ email }, at, everyone) => email && everyone.findIndex((other) => other.email === email) === at)
    .map(({ name, email }) => ({ name, email }));
