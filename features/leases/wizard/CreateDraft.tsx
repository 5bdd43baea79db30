import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { Banner, Button, ButtonRow, Text } from '@/components/ui';
import type { InputOf } from '@/domain/data/operation';
import { obstaclesOf } from '@/domain/drafting/findings';
import { hasCode, messageOf } from '@/domain/errors/AppError';
import { draftLease } from '@/domain/leases/operations';
import { finished } from '@/domain/leases/finished';
import { call } from '@/lib/call';
import { useUpgrade } from '../../plan/useUpgrade';
import { useAiConsent } from '../useAiConsent';
import { prefetchNewDraft } from '../useLeaseText';
import type { WizardState } from './useWizard';

interface Props extends Pick<InputOf<typeof draftLease>, 'unitId' | 'templateId' | 'renewsLeaseId'> {
  wizard: WizardState;
}

export function CreateDraft({ wizard: { answers, requestId, forget }, ...origin }: Props) {
  const withAiConsent = useAiConsent();
  const { withUpgrade, upgradeSheet } = useUpgrade();
  const navigation = useNavigation();
  const requestDraft = (useAi: boolean) =>
    withUpgrade(() => call(draftLease, { ...origin, requestId, answers: finished(answers), useAi }));
  const {
    mutate: createDraft,
    error,
    isPending,
  } = useMutation({
    // Navigates here because `onSuccess` runs only after the wizard's own queries have been refetched.
    async mutationFn(useAi: boolean) {
      const { leaseId } = await (useAi ? withAiConsent(requestDraft) : requestDraft(false));
      forget();
      await prefetchNewDraft(leaseId);
      if (navigation.isFocused()) router.replace(`/leases/${leaseId}/document`);
    },
  });
  const canDraftWithoutAi = hasCode(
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
        {canDraftWithoutAi && (
          <Button
            needsConnection
            variant="secondary"
            label="Continue without AI wording"
            onPress={() => createDraft(false)}
          />
        )}
        <Button
          needsConnection
          label={error ? 'Retry' : 'Create draft'}
          busy={isPending}
          disabled={obstaclesOf(answers).length > 0}
          onPress={() => createDraft(true)}
        />
      </ButtonRow>
      {upgradeSheet}
    </>
  );
}
