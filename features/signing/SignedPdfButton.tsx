import { Button } from '@/components/ui';
import { getSignedPdf } from '@/domain/signing/operations';
import { call } from '@/lib/call';
import { saveFile } from '@/lib/files';

export function SignedPdfButton({ leaseId }: { leaseId: string }) {
  return (
    <Button
      variant="secondary"
      icon="download-outline"
      label="Download signed PDF"
      needsConnection
      onPress={() => call(getSignedPdf, { leaseId }).then(saveFile)}
    />
  );
}
