import { useState } from 'react';
import { Banner, Button, Card, Heading, IconBadge, Row, Text, toast } from '@/components/ui';
import { hasCode } from '@/domain/errors/AppError';
import { downloadMyData, type NextPart } from '@/domain/privacy/operations';
import { useUser } from '@/hooks/useUser';
import { call } from '@/lib/call';
import { saveFile } from '@/lib/files';

const CONTENTS = {
  manager:
    'your profile, properties, tenants, leases, signed PDFs, ledgers, expenses, applications, messages and photos',
  tenant:
    'your profile, signed leases, payment history, applications, maintenance requests, messages and photos',
};

export function DownloadMyData() {
  const { role } = useUser();
  const [part, setPart] = useState<NextPart | null>(null);

  async function download() {
    const { file, next } = await call(downloadMyData, { part }).catch((error: unknown) => {
      if (hasCode(error, 'download_outdated')) setPart(null);
      throw error;
    });
    await saveFile(file);
    setPart(next);
    if (!next) toast.success(part ? 'That was the last part' : 'Your data is ready');
  }

  return (
    <Card>
      <Row gap="md" align="center">
        <IconBadge icon="download-outline" tone="info" />
        <Heading variant="subheading">Take a copy</Heading>
      </Row>
      <Text tone="secondary">A ZIP file of {CONTENTS[role]}. It is always free.</Text>
      {part && (
        <Banner
          tone="info"
          message={`Your data is too large for one file. You have part ${part.number - 1}, and there is more.`}
        />
      )}
      <Button
        label={part ? `Download part ${part.number}` : 'Download my data'}
        needsConnection
        onPress={download}
      />
    </Card>
  );
}
