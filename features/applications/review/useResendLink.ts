import { toast, type Action } from '@/components/ui';
import { inviteApplicant } from '@/domain/applications/operations';
import type { Application } from '@/domain/applications/records';
import { useOperation } from '@/hooks/useOperation';

export function useResendLink({ linkId, applicantName: name, email }: Application, label: string): Action {
  const inviting = useOperation(inviteApplicant);
  async function onPress() {
    await inviting.mutateAsync({ linkId, name, email });
    toast.success(`A link is on its way to ${email}`);
  }
  return { label, needsConnection: true, onPress };
}
