import { requestsByExpiry } from '@/domain/signing/queries';
import { expire } from '@/domain/signing/senderSteps';
import { forEachMatching } from '../core/forEachMatching';
import type { Task } from '../core/job';
import { loadSigning } from './loadSigning';
import { takeStep } from './takeStep';

export const expireRequests: Task = ({ store, now }) =>
  forEachMatching(store, requestsByExpiry({ status: 'pending' }, { to: now }), ({ id }) =>
    store.transact(async (tx) => {
      const signing = await loadSigning(tx, id);
      await takeStep(tx, signing, expire(signing, now));
    }),
  );
