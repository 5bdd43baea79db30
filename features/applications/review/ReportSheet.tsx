import { useWatch } from 'react-hook-form';
import {
  CheckboxField,
  DateField,
  FormSheet,
  NumberField,
  TextField,
  useSchemaForm,
} from '@/components/forms';
import { Text } from '@/components/ui';
import { checksFor } from '@/domain/applications/localRules';
import { recordReport } from '@/domain/applications/operations';
import type { Application } from '@/domain/applications/records';
import { purposeCertification } from '@/domain/applications/wording';
import { todayIn } from '@/domain/values/dates';
import { useOperation } from '@/hooks/useOperation';
import { now } from '@/lib/services';
import { useUpgrade } from '../../plan/useUpgrade';

const BLANK = {
  agency: { name: '', address: '', phone: '' },
  score: null,
  scoreRange: '',
  scoreFactors: '',
  evictions: null,
  criminalRecords: null,
  summary: '',
};

export function ReportSheet({ application, onClose }: { application: Application; onClose: () => void }) {
  const { id: applicationId, offer, result } = application;
  const today = todayIn(offer.timeZone, now());
  const report = result ?? { ...BLANK, date: today };
  const form = useSchemaForm(recordReport.input, { applicationId, certified: false, report });
  const { control } = form;
  const hasScore = useWatch({ control, name: 'report.score' }) !== null;
  const recording = useOperation(recordReport);
  const { withUpgrade, upgradeSheet } = useUpgrade();

  return (
    <FormSheet
      title="Record a report"
      form={form}
      submit={{ label: 'Save report' }}
      onSubmit={(input) => withUpgrade(() => recording.mutateAsync(input))}
      onClose={onClose}
    >
      <Text>
        Summarize a report that you obtained elsewhere. An adverse action notice has to name its agency.
      </Text>
      <TextField control={control} name="report.agency.name" kind="name" label="Agency name" />
      <TextField control={control} name="report.agency.address" label="Agency address" />
      <TextField control={control} name="report.agency.phone" kind="phone" label="Agency phone" />
      <DateField control={control} name="report.date" label="Report date" max={today} />
      <NumberField control={control} name="report.score" label="Credit score" optional />
      {hasScore && (
        <>
          <TextField
            control={control}
            name="report.scoreRange"
            label="Score range"
            placeholder="300 to 850"
          />
          <TextField
            control={control}
            name="report.scoreFactors"
            label="What lowered the score"
            hint="The key factors that the report lists, one a line."
            multiline
            rows={3}
          />
        </>
      )}
      <NumberField control={control} name="report.evictions" label="Evictions found" optional />
      {checksFor(offer).includes('criminal') && (
        <NumberField
          control={control}
          name="report.criminalRecords"
          label="Criminal records found"
          optional
        />
      )}
      <TextField control={control} name="report.summary" label="Summary" optional multiline rows={3} />
      <CheckboxField control={control} name="certified" label={purposeCertification(application)} />
      {upgradeSheet}
    </FormSheet>
  );
}
