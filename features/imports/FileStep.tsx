import { useState } from 'react';
import {
  Banner,
  Button,
  Card,
  Heading,
  IconBadge,
  ListCard,
  ListRow,
  Screen,
  Section,
  Stack,
  Text,
} from '@/components/ui';
import { AppError, messageOf } from '@/domain/errors/AppError';
import { SAMPLE_ROLL } from '@/domain/imports/sampleRoll';
import { MAX_ROLL_BYTES, readSheet, type Sheet } from '@/domain/imports/sheet';
import { pickFile, saveFile } from '@/lib/files';
import { IMPORT_PAGE, StepProgress } from './StepProgress';

/** Android's document providers and Windows report a CSV file under any of these types. */
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

export interface RollFile {
  name: string;
  sheet: Sheet;
}

const saveSampleFile = () =>
  saveFile({ name: 'Sample rent roll.csv', mimeType: 'text/csv', base64: btoa(SAMPLE_ROLL) });

export function FileStep({ onRead }: { onRead: (file: RollFile) => void }) {
  const [fileError, setFileError] = useState<{ title: string; message: string } | null>(null);

  async function chooseFile() {
    const picked = await pickFile(CSV_MIME_TYPES);
    if (!picked) return;
    try {
      if (picked.size > MAX_ROLL_BYTES) throw new AppError('roll_too_large');
      onRead({ name: picked.name, sheet: readSheet(new TextDecoder().decode(await picked.bytes())) });
    } catch (error) {
      setFileError({ title: picked.name, message: messageOf(error) });
    }
  }

  return (
    <Screen {...IMPORT_PAGE} top={<StepProgress step="File" />}>
      {fileError && <Banner tone="danger" {...fileError} />}
      <Card padding="xl" gap="lg">
        <Stack align="center" gap="sm">
          <IconBadge round size={64} icon="cloud-upload-outline" tone="gold" />
          <Heading variant="heading" align="center">
            Bring in what you already lease
          </Heading>
          <Text tone="secondary" align="center">
            Save your spreadsheet, or another app’s rent roll, as CSV. You check every row before anything is
            added.
          </Text>
        </Stack>
        <Stack gap="xs">
          <Button label="Choose a CSV file" onPress={chooseFile} />
          <Button
            variant="ghost"
            icon="download-outline"
            label="Get a sample file"
            onPress={saveSampleFile}
          />
        </Stack>
      </Card>
      <Section title="How it works">
        <ListCard>
          <ListRow
            icon="grid-outline"
            title="One row for each unit"
            subtitle="With its property, tenant, rent and dates, in any order. Up to 5,000 rows."
          />
          <ListRow
            icon="calendar-outline"
            title="No back charges"
            subtitle="Billing starts on the day you choose, and importing e-mails nobody."
          />
          <ListRow
            icon="repeat-outline"
            title="Safe to run again"
            subtitle="Fix a row and import the same file. Nothing is added twice."
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
