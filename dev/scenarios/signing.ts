import { randomUUID } from 'node:crypto';
import { editLease } from '@/domain/leases/operations';
import { leases, MAX_BODY_CHARACTERS, type Lease } from '@/domain/leases/records';
import { inviteesFrom } from '@/domain/signing/invitees';
import type { Mark } from '@/domain/signing/mark';
import { markViewed, sendForSignature, signByLink, signInApp } from '@/domain/signing/operations';
import type { Invitee, SignatureRequest, Signer } from '@/domain/signing/records';
import { loadSigning } from '@/functions/src/signing/loadSigning';
import type { Actor, World } from '../world/world';
import { draftLease, latestOf, type DraftDetails } from './leases';

/** Sends a draft's latest version, to its parties unless other signers are given. */
export async function sendLease(
  world: World,
  manager: Actor,
  { id }: Pick<Lease, 'id'>,
  signers?: Invitee[],
) {
  const lease = await world.store.require(leases, id);
  const { signatureRequestId } = await manager.call(sendForSignature, {
    requestId: randomUUID(),
    versionId: lease.latestVersionId ?? '',
    signers: signers ?? inviteesFrom(lease.parties),
    replaces: lease.signatureRequestId,
  });
  return loadSigning(world.store, signatureRequestId);
}

/** The newest e-mail that asks this person to sign. */
export async function invitationTo(world: World, { name, email }: Pick<Signer, 'name' | 'email'>) {
  const mail = (await world.mailbox.all(email)).findLast(({ subject }) =>
    subject.includes(`${name}, please sign`),
  );
  if (!mail) throw new Error(`${name} has not been asked to sign.`);
  return mail;
}

export async function signAs(
  world: World,
  request: SignatureRequest,
  signer: Signer,
  mark: Mark = { kind: 'typed', name: signer.name },
) {
  const signature = { mark, consented: true, shownHash: request.sha256 };
  if (signer.inApp)
    return (await world.actor(signer.email)).call(signInApp, { leaseId: request.leaseId, ...signature });
  const { token } = await invitationTo(world, signer);
  await world.visitor.call(markViewed, { token });
  await world.visitor.call(signByLink, { token, ...signature });
}

/** Sends a draft and has everyone sign it. */
export async function signedLease(world: World, manager: Actor, draft: Pick<Lease, 'id'>) {
  const { request, signers } = await sendLease(world, manager, draft);
  for (const signer of signers) await signAs(world, request, signer);
  return world.store.require(leases, draft.id);
}

const HOUSE_RULE = `${'Residents keep the shared halls, stairs and yards clear, and report any damage that they see. '.repeat(4)}\n`;
const RULES_PER_SECTION = 30;

/** A draft padded with house rules to within a paragraph of the longest that a lease may be. */
export async function longestLease(world: World, manager: Actor, details?: DraftDetails) {
  let draft = await draftLease(world, manager, details);
  const room = () => Math.floor((MAX_BODY_CHARACTERS - draft.version.body.length - 60) / HOUSE_RULE.length);
  while (room() > 0) {
    const { id: versionId, number } = draft.version;
    const text = HOUSE_RULE.repeat(Math.min(room(), RULES_PER_SECTION));
    await manager.call(editLease, {
      versionId,
      edit: { kind: 'add', title: `House rules, part ${number}`, text },
    });
    draft = await latestOf(world, draft.lease.id);
  }
  return draft;
}
