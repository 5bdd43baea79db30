import { useState } from 'react';
import { TextInput } from '@/components/forms';
import { Banner, Text } from '@/components/ui';
import type { Finding } from '@/domain/drafting/advice';
import { isSettled } from '@/domain/drafting/findings';
import type { WizardState } from './useWizard';

const LONGEST_REASON = 300;

const TITLES = {
  stop: 'This lease can’t be written as answered',
  limit: 'Past a local limit',
  warning: undefined,
};

export function FindingNote({ wizard, finding }: { wizard: WizardState; finding: Finding }) {
  const { answers, attempted, answer, change } = wizard;
  const { id, level, message, cite, fix } = finding;
  const reason = answers.reasons[id];
  const [keeping, setKeeping] = useState(Boolean(reason));
  const blocks = !isSettled(finding, answers) && (attempted || level === 'stop');
  return (
    <>
      <Banner
        tone={blocks ? 'danger' : 'warning'}
        title={TITLES[level]}
        message={message}
        action={fix && { label: fix.label, onPress: () => answer(fix.values) }}
        secondaryAction={
          level === 'limit' && !keeping && { label: 'Keep it', onPress: () => setKeeping(true) }
        }
      >
        {cite ? (
          <Text variant="small" weight="medium">
            {cite}
          </Text>
        ) : null}
      </Banner>
      {keeping && (
        <TextInput
          label="Why doesn’t this limit apply?"
          hint="Kept for your records. It is not part of the lease."
          autoFocus={!reason}
          limit={LONGEST_REASON}
          value={reason}
          error={blocks ? 'Give a reason, or change the answer.' : undefined}
          onChange={(typed) => change('reasons', { ...answers.reasons, [id]: typed })}
        />
      )}
    </>
  );
}
