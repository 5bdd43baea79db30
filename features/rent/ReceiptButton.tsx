import { Button } from '@/components/ui';
import type { InputOf } from '@/domain/data/operation';
import { makeReceipt } from '@/domain/rent/operations';
import { call } from '@/lib/call';
import { saveFile } from '@/lib/files';

export const ReceiptButton = (payment: InputOf<typeof makeReceipt>) => (
  <Button
    variant="secondary"
    icon="download-outline"
    label="Download receipt"
    needsConnection
    onPress={() => call(makeReceipt, payment).then(saveFile)}
  />
);
