import { useState } from 'react';
import { Banner, Button, Card, IconBadge, Stack, Text } from '@/components/ui';
import { MAX_UPLOAD_BYTES } from '@/domain/copilot/input';
import { readLeaseFile, type LeaseText } from '@/domain/copilot/operations';
import { AppError, messageOf } from '@/domain/errors/AppError';
import { plural } from '@/domain/values/text';
import { call } from '@/lib/call';
import { pickFile } from '@/lib/files';
import { UnreadPages } from '../UnreadPages';

const FILE_TYPES = [
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'text/plain',
];

export function FileSource({
  file,
  onChange,
}: {
  file: LeaseText | null;
  onChange: (file: LeaseText | null) => void;
}) {
  const [refusal, setRefusal] = useState<{ title: string; message: string } | null>(null);

  async function choose() {
    const picked = await pickFile(FILE_TYPES);
    if (!picked) return;
    setRefusal(null);
    onChange(null);
    try {
      if (picked.size > MAX_UPLOAD_BYTES) throw new AppError('upload_too_large');
      onChange(await call(readLeaseFile, { fileName: picked.name, base64: await picked.base64() }));
    } catch (error) {
      setRefusal({ title: picked.name, message: messageOf(error) });
    }
  }

  return (
    <>
      <Card padding="xl">
        <Stack align="center">
          <IconBadge
            size={56}
            icon={file ? 'document-text-outline' : 'cloud-upload-outline'}
            tone={file ? 'success' : 'gold'}
          />
          <Text weight="semibold" align="center">
            {file?.fileName ?? 'PDF, DOCX or TXT'}
          </Text>
          <Text variant="small" tone="secondary" align="center">
            {file
              ? `${plural(file.text.length, 'character')}, ready to review`
              : 'Up to 10 MB and 60,000 characters'}
          </Text>
        </Stack>
        <Button
          needsConnection
          variant="secondary"
          label={file ? 'Choose another file' : 'Choose a file'}
          onPress={choose}
        />
      </Card>
      {refusal && <Banner tone="danger" {...refusal} />}
      {file && <UnreadPages pages={file.pagesWithoutText} />}
    </>
  );
}
