import { CheckboxField, FormSheet, useSchemaForm } from '@/components/forms';
import { Banner, Text } from '@/components/ui';
import { checksFor, criminalHistoryNote } from '@/domain/applications/localRules';
import { orderScreening } from '@/domain/applications/operations';
import type { Application } from '@/domain/applications/records';
import { purposeCertification } from '@/domain/applications/wording';
import { listOf } from '@/domain/values/text';
import { useOperation } from '@/hooks/useOperation';
import { useUpgrade } from '../../plan/useUpgrade';

interface Props {
  application: Application;
  agency: string;
  onClose: () => void;
}

export function OrderSheet({ application, agency, onClose }: Props) {
  const form = useSchemaForm(orderScreening.input, { applicationId: application.id, certified: false });
  const ordering = useOperation(orderScreening);
  const { withUpgrade, upgradeSheet } = useUpgrade();
  const note = criminalHistoryNote(application.offer);
  return (
    <FormSheet
      title="Order screening"
      form={form}
      submit={{ label: 'Place order' }}
      onSubmit={(order) => withUpgrade(() => ordering.mutateAsync(order))}
      onClose={onClose}
    >
      <Text>
        {agency} will check {listOf(checksFor(application.offer))} history. We will tell you when the report
        is in.
      </Text>
      {note ? <Banner message={note} /> : null}
      <CheckboxField control={form.control} name="certified" label={purposeCertification(application)} />
      {upgradeSheet}
    </FormSheet>
  );
}
