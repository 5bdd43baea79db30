import { useState } from 'react';
import { Badge, Button, Row, Sheet, Stack, Text } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import type { Allocation } from '@/domain/rent/allocation';
import { correctionsFor, mayChargeReturnFee, type Correction } from '@/domain/rent/corrections';
import type { Entry } from '@/domain/rent/entries';
import type { EntryStatus } from '@/domain/rent/entryStatus';
import { titleOf } from '@/domain/rent/entryWords';
import { chargeReturnFee } from '@/domain/rent/operations';
import { useOperation } from '@/hooks/useOperation';
import { CORRECTION_WORDS, CorrectionSheet } from './CorrectionSheet';
import { EntryDetails } from './EntryDetails';
import { ReceiptButton } from './ReceiptButton';
import { entryLook } from './statusLooks';
import { useLeaseView } from './useLeaseView';

interface Props {
  lease: Lease;
  entry: Entry;
  entries: Entry[];
  allocation: Allocation;
  status: EntryStatus | null;
  onClose: () => void;
}

export function EntrySheet({ lease, status, onClose, ...details }: Props) {
  const { entry, entries } = details;
  const view = useLeaseView(lease);
  const returnFee = useOperation(chargeReturnFee);
  const [correction, setCorrection] = useState<Correction | null>(null);
  if (correction) return <CorrectionSheet {...{ lease, entry, correction, onClose }} />;

  const corrections = view.manages ? correctionsFor(entry, entries) : [];
  // A check shows its writer's bank account, which a roommate has no need to see.
  const visible = entry.kind === 'payment' && !view.manages ? { ...entry, photoKey: null } : entry;
  return (
    <Sheet title={titleOf(entry, view)} onClose={onClose}>
      <Row justify="between" wrap>
        <Text variant="headline" weight="bold" numeric>
          {view.money(entry.amount)}
        </Text>
        {status && <Badge {...entryLook(status)} />}
      </Row>
      <EntryDetails {...details} entry={visible} formats={view} />
      <Stack gap="sm">
        {entry.kind === 'payment' && entry.receiptNumber ? (
          <ReceiptButton leaseId={lease.id} paymentId={entry.id} />
        ) : null}
        {corrections.map((each) => (
          <Button
            key={each}
            variant="secondary"
            needsConnection
            {...CORRECTION_WORDS[each].button}
            onPress={() => setCorrection(each)}
          />
        ))}
        {view.manages && mayChargeReturnFee({ lease, entries }, entry) && (
          <Button
            variant="secondary"
            needsConnection
            label={`Charge the ${view.money(lease.returnedPaymentFee)} returned payment fee`}
            onPress={() => returnFee.mutateAsync({ leaseId: lease.id, paymentId: entry.id }).then(onClose)}
          />
        )}
      </Stack>
    </Sheet>
  );
}
