import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Banner, Button, ButtonRow, Text } from '@/components/ui';
import type { InputOf } from '@/domain/data/operation';
import { obstaclesOf } from '@/domain/drafting/findings';
import { hasCode, messageOf } from '@/domain/errors/AppError';
import { draftLease } from '@/domain/leases/operations';
import { finished } from '@/domain/leases/finished';
import { call } from '@/lib/call';
import { useUpgrade } from '../../plan/useUpgrade';
import { useAiConsent } from '../useAiConsent';
import type { WizardState } from './useWizard';

interface Props extends Pick<InputOf<typeof draftLease>, 'unitId' | 'templateId' | 'renewsLeaseId'> {
  wizard: WizardState;
}

export function CreateDraft({ wizard: { answers, requestId, forget }, ...origin }: Props) {
  const withAiConsent = useAiConsent();
  const { withUpgrade, upgradeSheet } = useUpgrade();
  const draft = (useAi: boolean) =>
    withUpgrade(() => call(draftLease, { ...origin, requestId, answers: finished(answers), useAi }));
  const { mutate, error, isPending } = useMutation({
    mutationFn: (useAi: boolean) => (useAi ? withAiConsent(draft) : draft(false)),
    onSuccess: forget,
  });
  const create = (useAi: boolean) =>
    mutate(useAi, { onSuccess: ({ leaseId }) => router.replace(`/leases/${leaseId}/document`) });
  const aiIsInTheWay = hasCode(
    error,
    'timeout',
    'ai_unavailable',
    'ai_refused',
    'ai_unusable',
    'ai_too_long',
    'upgrade_needed',
  );

  return (
    <>
      {error && <Banner tone="danger" message={messageOf(error)} />}
      {isPending && (
        <Text role="status" variant="small" tone="secondary" align="center">
          Writing your lease. AI wording can take up to 45 seconds.
        </Text>
      )}
      <ButtonRow>
        {aiIsInTheWay && (
          <Button
            needsConnection
            variant="secondary"
            label="Continue without AI wording"
            onPress={() => create(false)}
          />
        )}
        <Button
          needsConnection
          label={error ? 'Retry' : 'Create draft'}
          busy={isPending}
          disabled={obstaclesOf(answers).length > 0}
          onPress={() => create(true)}
        />
      </ButtonRow>
      {upgradeSheet}
    </>
  );
}
