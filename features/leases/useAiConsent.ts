import { useMutation } from '@tanstack/react-query';
import { confirm } from '@/components/ui';
import { users } from '@/domain/account/records';
import { hasCode } from '@/domain/errors/AppError';
import { useUser } from '@/hooks/useUser';
import { updateOwn } from '@/lib/records';

const QUESTION = {
  title: 'Use the AI service?',
  message:
    'To word a lease, we send an outside AI service your special terms and choices, with the parties’ names, contact details and figures taken out. To review a lease, we send its text. If you allow this, we won’t ask again.',
  confirmLabel: 'Allow',
  cancelLabel: 'Continue without AI',
};

/** Asks only when the server needs consent, so nobody is asked where no AI service is set. */
export function useAiConsent() {
  const { id } = useUser();
  const consent = useMutation({ mutationFn: () => updateOwn(users, id, { aiConsent: true }) });

  return async function withAiConsent<Result>(action: (useAi: boolean) => Promise<Result>) {
    try {
      return await action(true);
    } catch (refusal) {
      if (!hasCode(refusal, 'ai_consent_needed')) throw refusal;
      const allowed = await confirm(QUESTION);
      if (allowed) await consent.mutateAsync();
      return action(allowed);
    }
  };
}
