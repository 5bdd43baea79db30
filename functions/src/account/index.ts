import { signInLinksByExpiry } from '@/domain/account/queries';
import { deleteMatching } from '../core/deleteMatching';
import type { Job } from '../core/job';
import { redeemSignInLink } from './redeemSignInLink';
import { requestSignInLink } from './requestSignInLink';
import { setUpManager } from './setUpManager';
import { setUpTenant } from './setUpTenant';

export const accountJob: Job = {
  handlers: [requestSignInLink, redeemSignInLink, setUpManager, setUpTenant],
  tasks: [({ store, now }) => deleteMatching(store, signInLinksByExpiry({}, { below: now }))],
};
