import { router } from 'expo-router';
import { useState } from 'react';
import { reviewLease } from '@/domain/copilot/operations';
import type { InputOf } from '@/domain/data/operation';
import { useOperation } from '@/hooks/useOperation';
import { useRequestId } from '@/hooks/useRequestId';
import { useAiConsent } from '../../leases/useAiConsent';
import { useUpgrade } from '../../plan/useUpgrade';

export type Source = InputOf<typeof reviewLease>['source'];

interface Attempt {
  anyway?: boolean;
  withoutAi?: boolean;
}

export function useReviewRequest(readSource: () => Source, onDone: () => void) {
  const { requestId, renewRequestId } = useRequestId();
  const { withUpgrade, upgradeSheet } = useUpgrade();
  const withAiConsent = useAiConsent();
  const operation = useOperation(reviewLease);
  const [failure, setFailure] = useState<{ error: unknown; anyway: boolean } | null>(null);

  /** Other text is another request: the old id could return the old text's review. */
  function startOver() {
    renewRequestId();
    setFailure(null);
  }

  async function review({ anyway = failure?.anyway ?? false, withoutAi }: Attempt = {}) {
    setFailure(null);
    try {
      const source = readSource();
      const send = (useAi: boolean) =>
        withUpgrade(() => operation.mutateAsync({ requestId, source, anyway, useAi }));
      const { reviewId } = await (withoutAi ? send(false) : withAiConsent(send));
      startOver();
      onDone();
      router.push(`/copilot/${reviewId}`);
    } catch (error) {
      setFailure({ error, anyway });
    }
  }

  return { review, startOver, failure, working: operation.isPending, upgradeSheet };
}
