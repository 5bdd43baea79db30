import { useMutation } from '@tanstack/react-query';
import { confirm, goBack, toast, type MenuItem } from '@/components/ui';
import { discardDraft } from '@/domain/leases/operations';
import type { Lease } from '@/domain/leases/records';
import { call } from '@/lib/call';

const QUESTION = {
  title: 'Discard this draft?',
  message:
    'A draft that was never sent is deleted with all its versions. One that was sent is marked as voided and keeps its signing record.',
  confirmLabel: 'Discard',
  destructive: true,
};

export function useDiscard({ id }: Lease): MenuItem {
  const { mutateAsync } = useMutation({
    mutationFn: () => call(discardDraft, { leaseId: id }),
    onSuccess({ deleted }) {
      toast.success(deleted ? 'Draft deleted' : 'Lease voided');
      if (deleted) goBack('/leases');
    },
  });
  return {
    label: 'Discard draft',
    icon: 'trash-outline',
    destructive: true,
    needsConnection: true,
    onPress: async () => (await confirm(QUESTION)) && mutateAsync(),
  };
}
