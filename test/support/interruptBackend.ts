import type { World } from '@/dev/world/world';

/**
 * Simulates a server crash. Once `commitCount` transactions have committed, `onInterrupt` is called and no
 * transaction of `world` resolves again. Transactions that write nothing count too.
 */
export function interruptAfterCommits(
  { store: { db } }: World,
  commitCount: number,
  onInterrupt: () => void,
) {
  const runTransaction = db.runTransaction.bind(db);
  const neverResolving = new Promise(() => undefined);
  let remainingCommits = commitCount;

  db.runTransaction = async (...args) => {
    if (remainingCommits <= 0) return neverResolving;
    const result = await runTransaction(...args);
    remainingCommits -= 1;
    if (remainingCommits > 0) return result;
    onInterrupt();
    return neverResolving;
  };
}
