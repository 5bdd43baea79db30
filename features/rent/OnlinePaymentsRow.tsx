import { useState } from 'react';
import { ChoiceField, FormSheet, useSchemaForm } from '@/components/forms';
import { ListRow } from '@/components/ui';
import { ONLINE_PAYMENT_MODES } from '@/domain/rent/billing';
import type { BilledLease } from '@/domain/rent/closing';
import { setOnlinePayments } from '@/domain/rent/operations';
import { useOperation } from '@/hooks/useOperation';

const MODES = {
  any: { label: 'Any amount', hint: 'In full, in part or early.' },
  full: { label: 'Full balance only', hint: 'Taking part of the rent can restart a notice period.' },
  off: { label: 'Off', hint: 'You record cash, checks and transfers yourself.' },
};

function ModeSheet({ lease, onClose }: { lease: BilledLease; onClose: () => void }) {
  const { mutateAsync } = useOperation(setOnlinePayments);
  const form = useSchemaForm(setOnlinePayments.input, {
    leaseId: lease.id,
    mode: lease.billing.onlinePayments,
  });
  return (
    <FormSheet
      title="Online payments"
      form={form}
      submit={{ label: 'Save' }}
      onSubmit={mutateAsync}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="mode"
        label="What can be paid online on this lease"
        hint="Tenants see Pay once the owner has set up payouts."
        layout="cards"
        options={ONLINE_PAYMENT_MODES.map((value) => ({ value, ...MODES[value] }))}
      />
    </FormSheet>
  );
}

export function OnlinePaymentsRow({ lease }: { lease: BilledLease }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="card-outline"
        title="Online payments"
        subtitle={MODES[lease.billing.onlinePayments].label}
        onPress={() => setOpen(true)}
      />
      {open && <ModeSheet lease={lease} onClose={() => setOpen(false)} />}
    </>
  );
}
