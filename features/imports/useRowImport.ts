import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { AppError } from '@/domain/errors/AppError';
import { importRows, ROWS_PER_CALL, type ImportChoices } from '@/domain/imports/operations';
import type { OutcomesByRow, PreviewRow } from '@/domain/imports/preview';
import { inGroupsOf } from '@/domain/values/groups';
import { call } from '@/lib/call';
import { queryClient } from '@/lib/queryClient';
import { useUpgrade } from '../plan/useUpgrade';

/** Sends rows in batches and keeps each row's outcome, so that a failed import resumes at the failed batch. */
export function useRowImport({ lessorId, billFrom, afterEnd }: ImportChoices) {
  const [outcomes, setOutcomes] = useState<OutcomesByRow>(new Map());
  const [sentCount, setSentCount] = useState(0);
  const { withUpgrade, upgradeSheet } = useUpgrade();

  // Leaving the screen cancels the batches that have not been sent.
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function sendBatch(batch: PreviewRow[]) {
    const entries = batch.flatMap(({ entry }) => entry ?? []);
    const response = await call(importRows, { lessorId, billFrom, afterEnd, entries });
    setOutcomes((previous) => {
      const updated = new Map(previous);
      for (const [index, { rowNumber }] of batch.entries()) {
        const outcome = response.outcomes[index];
        if (outcome) updated.set(rowNumber, outcome);
      }
      return updated;
    });
    return response.outcomes;
  }

  const mutation = useMutation({
    async mutationFn(rows: PreviewRow[]) {
      setSentCount(0);
      for (const batch of inGroupsOf(ROWS_PER_CALL, rows)) {
        if (!isMounted.current) return;
        await sendBatch(batch);
        setSentCount((count) => count + batch.length);
      }
    },
    // The batches before the failed one are saved.
    onError: () => void queryClient.invalidateQueries(),
  });

  /** Retries the first of `rows` until an upgrade admits it, then sends the others. */
  async function upgradeAndSendRows(rows: PreviewRow[]) {
    await withUpgrade(async () => {
      const [outcome] = await sendBatch(rows.slice(0, 1));
      if (outcome?.status === 'over_limit') throw new AppError('upgrade_needed', { gate: 'properties' });
    });
    mutation.mutate(rows.slice(1));
  }

  return {
    outcomes,
    progress: mutation.isPending ? { sentCount, totalCount: mutation.variables.length } : null,
    error: mutation.error,
    /** Resolves after a failure too, which `error` reports. */
    sendRows: (rows: PreviewRow[]) => mutation.mutateAsync(rows).catch(() => undefined),
    upgradeAndSendRows,
    upgradeSheet,
  };
}
