import { newManager } from '@/dev/scenarios/account';
import { draftLease, type DraftDetails } from '@/dev/scenarios/leases';
import { invitationTo, sendLease, signAs } from '@/dev/scenarios/signing';
import type { World } from '@/dev/world/world';
import { leases } from '@/domain/leases/records';
import { signByLink } from '@/domain/signing/operations';
import { eventsOfRequest } from '@/domain/signing/queries';
import { loadSigning } from '@/functions/src/signing/loadSigning';

/** A new manager's lease, just sent. `token` is the first signer's. */
export async function outForSignature(world: World, details: DraftDetails = {}) {
  const manager = await newManager(world);
  const { lease, version } = await draftLease(world, manager, details);
  const { request, signers } = await sendLease(world, manager, lease);
  const { token, link } = await invitationTo(world, signers[0]);
  const signature = {
    mark: { kind: 'typed', name: 'Jordan' },
    consented: true,
    shownHash: request.sha256,
  } as const;
  return {
    manager,
    lease,
    version,
    request,
    signers,
    token,
    link,
    signature,
    sign: (change = {}) => world.visitor.call(signByLink, { token, ...signature, ...change }),
    async signAll() {
      for (const signer of signers) await signAs(world, request, signer);
    },
    current: async () => ({
      ...(await loadSigning(world.store, request.id)),
      lease: await world.store.require(leases, lease.id),
      events: await world.store.list(eventsOfRequest({ managerId: manager.uid, requestId: request.id })),
    }),
  };
}
