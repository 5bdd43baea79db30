import { toast } from '@/components/ui';
import { editLease } from '@/domain/leases/operations';
import type { LeaseVersion } from '@/domain/leases/records';
import type { SectionEdit } from '@/domain/leases/sectionEdit';
import { useOperation } from '@/hooks/useOperation';

export function useEdit({ id, number }: LeaseVersion) {
  const { mutateAsync } = useOperation(editLease);
  return async (edit: SectionEdit) => {
    const { versionId } = await mutateAsync({ versionId: id, edit });
    if (versionId !== id) toast.success(`Saved as v${number + 1}`);
  };
}
