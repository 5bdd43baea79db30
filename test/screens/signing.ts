import { invitationTo } from '@/dev/scenarios/signing';
import type { Actor, World } from '@/dev/world/world';
import { leasesByActivity } from '@/domain/leases/queries';
import { loadSigning } from '@/functions/src/signing/loadSigning';
import type { ScreenCase } from '../support/screens';
import { reachSignature } from '../support/signingPage';
import { clickButton } from '../support/controls';

/** Search terms for the sample leases, by the state of their signature request. */
const AWAITING_TENANT = 'amara';
const AWAITING_MANAGER = 'felix';
const COMPLETED = 'zoe';

async function loadSampleSigning({ store }: World, manager: Actor, searchTerms: string) {
  const [lease] = await store.list(leasesByActivity({ managerId: manager.uid, searchTerms }));
  return loadSigning(store, lease.signatureRequestId);
}

const getLeasePath =
  (searchTerms: string, suffix = '') =>
  async (world: World, manager: Actor) => {
    const { request } = await loadSampleSigning(world, manager, searchTerms);
    return `/leases/${request.leaseId}${suffix}`;
  };

async function getSigningLink(world: World, manager: Actor) {
  const { signers } = await loadSampleSigning(world, manager, AWAITING_TENANT);
  return (await invitationTo(world, signers[0])).link;
}

async function getVerifyPath(world: World, manager: Actor) {
  const { request } = await loadSampleSigning(world, manager, COMPLETED);
  return `/verify#${request.code}`;
}

export default [
  { name: 'signing-progress', as: 'manager', path: getLeasePath(AWAITING_MANAGER), shows: 'Your turn' },
  {
    name: 'signing-in-app',
    as: 'manager',
    path: getLeasePath(AWAITING_MANAGER, '/sign'),
    shows: 'Unchanged since it was sent',
  },
  { name: 'signing-cover', as: 'visitor', path: getSigningLink, shows: 'Your lease is ready to sign' },
  {
    name: 'signing-signature',
    as: 'visitor',
    path: getSigningLink,
    async open(page) {
      await clickButton(page, 'Review and sign');
      await reachSignature(page);
    },
    shows: 'Full name',
  },
  { name: 'signing-verify', as: 'visitor', path: getVerifyPath, shows: 'Signed and unchanged' },
] satisfies ScreenCase[];
