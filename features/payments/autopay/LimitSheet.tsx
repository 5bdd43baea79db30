import { FormSheet } from '@/components/forms';
import { toast } from '@/components/ui';
import { changeAutopayLimit } from '@/domain/payments/operations';
import type { Autopay } from '@/domain/payments/records';
import type { BilledLease } from '@/domain/rent/closing';
import { useOperation } from '@/hooks/useOperation';
import { AgreementFields, useAgreementForm } from './AgreementFields';

interface Props {
  lease: BilledLease;
  ownerName: string;
  agreement: Autopay['agreement'];
  onClose: () => void;
}

export function LimitSheet({ lease, ownerName, agreement, onClose }: Props) {
  const form = useAgreementForm(agreement.rail, agreement.limit);
  const change = useOperation(changeAutopayLimit);
  return (
    <FormSheet
      title="Change limit"
      form={form}
      submit={{ label: 'Agree and save' }}
      onClose={onClose}
      onSubmit={async ({ limit, agreed }) => {
        await change.mutateAsync({ leaseId: lease.id, limit, agreed });
        toast.success('Limit changed');
      }}
    >
      <AgreementFields form={form} lease={lease} ownerName={ownerName} />
    </FormSheet>
  );
}
