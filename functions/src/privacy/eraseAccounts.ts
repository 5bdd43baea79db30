import { deletionsByDueTime } from '@/domain/privacy/queries';
import { deletions, type Deletion } from '@/domain/privacy/records';
import { addMs, HOUR_MS } from '@/domain/values/dates';
import { forEachMatching } from '../core/forEachMatching';
import type { Context, Task } from '../core/job';
import type { Transaction } from '../core/transaction';
import { deletionMail } from './deletionMail';
import { DELETION_RULES } from './rules';

/** A session on another device can go on writing for up to an hour after its account is gone. */
const LAST_WRITE_MS = 2 * HOUR_MS;

async function eraseAccount(context: Context, deletion: Deletion) {
  const { id, person, requestedAt } = deletion;
  // Two runs may overlap, and the slower one must not undo what the faster has recorded.
  const record = (change: (tx: Transaction, current: Deletion) => void) =>
    context.store.transact(async (tx) => {
      const current = await tx.get(deletions, id);
      if (current?.dueAt === deletion.dueAt) change(tx, current);
    });

  for (const { name, erase } of DELETION_RULES.filter((rule) => !deletion.done.includes(rule.name))) {
    await erase(context, deletion);
    await record((tx, { done }) => tx.update(deletions, id, { done: [...done, name] }));
  }

  const lastLookAt = addMs(requestedAt, LAST_WRITE_MS);
  await record((tx) => {
    if (context.now >= lastLookAt) tx.delete(deletions, id);
    else tx.update(deletions, id, { person: null, done: [], dueAt: lastLookAt });
    if (person) tx.send(deletionMail, { to: person, stage: 'done' });
  });
}

export const eraseAccounts: Task = (context) =>
  forEachMatching(context.store, deletionsByDueTime({}, { to: context.now }), (deletion) =>
    eraseAccount(context, deletion),
  );
