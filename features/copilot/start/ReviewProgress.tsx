import { useEffect, useState } from 'react';
import { ProgressBar, Stack, Text } from '@/components/ui';

const TICK_MS = 200;
const USUAL_MS = 8_000;

/** The server reports nothing until it is done, so the bar slows as it goes and never claims the end. */
export function ReviewProgress() {
  const [elapsed, setElapsed] = useState(TICK_MS);
  useEffect(() => {
    const timer = setInterval(() => setElapsed((ms) => ms + TICK_MS), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <Stack gap="sm">
      <Text variant="small" tone="secondary" aria-live="polite">
        {elapsed < USUAL_MS
          ? 'Reading the clauses and checking the figures…'
          : 'Still reading. A long lease can take up to 45 seconds.'}
      </Text>
      <ProgressBar label="Reviewing" value={elapsed / (elapsed + USUAL_MS)} />
    </Stack>
  );
}
