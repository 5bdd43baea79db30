import { useState } from 'react';
import { hasCode } from '@/domain/errors/AppError';
import { UpgradeSheet, type UpgradePrompt } from './UpgradeSheet';

/** Offers an upgrade when the server says that a limit is met, and finishes the action after the purchase. */
export function useUpgrade() {
  const [prompt, setPrompt] = useState<UpgradePrompt | null>(null);

  async function withUpgrade<Result>(action: () => Promise<Result>): Promise<Result> {
    try {
      return await action();
    } catch (refusal) {
      if (!hasCode(refusal, 'upgrade_needed')) throw refusal;
      const bought = await new Promise<boolean>((answer) => setPrompt({ refusal, answer }));
      setPrompt(null);
      if (!bought) throw refusal;
      return withUpgrade(action);
    }
  }

  return { withUpgrade, upgradeSheet: prompt && <UpgradeSheet {...prompt} /> };
}
