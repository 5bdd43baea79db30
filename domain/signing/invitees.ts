import * as v from 'valibot';
import { SIGNING_ROLES } from '../document/document';
import type { Party } from '../leases/records';
import { inviteeSchema, MAX_SIGNERS, type Invitee } from './records';

const identityOf = ({ name, email, role, party }: Invitee) =>
  JSON.stringify([name.toLowerCase(), email, role, (party || name).toLowerCase()]);

export const inviteesSchema = v.pipe(
  v.array(inviteeSchema),
  v.maxLength(MAX_SIGNERS, `A lease can have at most ${MAX_SIGNERS} signers.`),
  v.someItem(({ role }) => role === 'tenant', 'Add the person who is taking the lease as a signer.'),
  v.check((list) => new Set(list.map(identityOf)).size === list.length, 'The same signer is listed twice.'),
);

/** Tenants, then guarantors, then the lessor. */
export const inviteesFrom = (parties: readonly Party[]): Invitee[] =>
  SIGNING_ROLES.flatMap((role) =>
    parties
      .filter((party) => party.role === role)
      .map(({ name, email, representative }) => ({ name: representative ?? name, email, role, party: name })),
  );
