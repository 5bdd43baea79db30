import { useWatch } from 'react-hook-form';
import { ChoiceField, FormSheet, SwitchField, TextField, useSchemaForm } from '@/components/forms';
import { Card, Section, Text } from '@/components/ui';
import { decideApplication } from '@/domain/applications/operations';
import type { Application } from '@/domain/applications/records';
import { decisionLetter } from '@/domain/applications/wording';
import { useOperation } from '@/hooks/useOperation';

const APPROVALS = [
  { value: 'approved', label: 'As applied' },
  { value: 'conditional', label: 'With conditions' },
];
const SHEETS = {
  approved: { title: 'Approve application', submit: { label: 'Approve and send' } },
  declined: { title: 'Decline application', submit: { label: 'Decline and send', variant: 'danger' } },
} as const;
const CONDITIONS = { label: 'Conditions', hint: 'Such as a guarantor or a higher deposit.' };
const MESSAGE = { label: 'Message', optional: true };

interface Props {
  application: Application;
  initial: keyof typeof SHEETS;
  onClose: () => void;
}

export function DecisionSheet({ application: { id, offer, email, result }, initial, onClose }: Props) {
  const form = useSchemaForm(decideApplication.input, {
    applicationId: id,
    outcome: initial,
    message: '',
    reportPlayedPart: result !== null,
  });
  const { control } = form;
  const [outcome, message, reportPlayedPart] = useWatch({
    control,
    name: ['outcome', 'message', 'reportPlayedPart'],
  });
  const letter = decisionLetter(offer, { outcome, message, reportPlayedPart }, result);

  return (
    <FormSheet
      {...SHEETS[initial]}
      form={form}
      onSubmit={useOperation(decideApplication).mutateAsync}
      onClose={onClose}
    >
      {initial === 'approved' && (
        <ChoiceField control={control} name="outcome" label="Approve" options={APPROVALS} />
      )}
      <TextField
        control={control}
        name="message"
        multiline
        rows={2}
        {...(outcome === 'conditional' ? CONDITIONS : MESSAGE)}
      />
      {result && outcome !== 'approved' && (
        <SwitchField
          control={control}
          name="reportPlayedPart"
          label="The report played a part"
          hint="If it did, even a small one, the applicant is owed the notice below."
        />
      )}
      <Section title="What we will send" hint={`To ${email}`}>
        <Card gap="sm">
          <Text weight="bold">{letter.heading}</Text>
          <Text variant="small">{letter.paragraphs.join('\n\n')}</Text>
        </Card>
      </Section>
    </FormSheet>
  );
}
