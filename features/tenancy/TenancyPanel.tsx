import { confirm, ListCard, ListRow, Section, toast } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { isBilled } from '@/domain/rent/closing';
import { rentWords } from '@/domain/rent/entryWords';
import { callOffLease } from '@/domain/tenancy/operations';
import { OnlinePaymentsRow } from '@/features/rent/OnlinePaymentsRow';
import { useLeaseView } from '@/features/rent/useLeaseView';
import { useOperation } from '@/hooks/useOperation';
import { METER_WORDS } from './meterWords';

const CALL_OFF = {
  title: 'Call off this lease?',
  message:
    'It has been signed, so do this only if everyone agrees. Its charges are reversed, the tenant is told, and the signed copy is kept. This cannot be undone.',
  confirmLabel: 'Call off lease',
  destructive: true,
};

/** What a manager can change about a tenancy under way. */
export function TenancyPanel({ lease }: { lease: Lease }) {
  const { money, date, manages } = useLeaseView(lease);
  const { mutateAsync } = useOperation(callOffLease);
  if (!manages || !isBilled(lease)) return null;
  const { rent, movingOut, lastDay, depositHeld, depositSettledOn } = lease.billing;
  const page = (name: string) => `/leases/${lease.id}/${name}`;
  const [meter] = lease.metered;
  const isRunning = lease.status === 'active' || lease.status === 'signed';
  const hasBegun = lease.status === 'active' || lease.status === 'ended';
  const endsHere = !lease.renewedByLeaseId;

  async function callOff() {
    if (!(await confirm(CALL_OFF))) return;
    await mutateAsync({ leaseId: lease.id });
    toast.success('Lease called off');
  }

  return (
    <Section title="Tenancy">
      <ListCard>
        {meter && hasBegun && <ListRow {...METER_WORDS[meter.kind].row} href={page('readings')} />}
        {isRunning && (
          <ListRow
            icon="trending-up-outline"
            title="Change the rent"
            subtitle={`Now ${rentWords(money(rent), lease)}`}
            href={page('rent-change')}
          />
        )}
        <OnlinePaymentsRow lease={lease} />
        {hasBegun && endsHere && !depositSettledOn && (
          <ListRow
            icon="exit-outline"
            title="Move-out"
            subtitle={
              movingOut && lastDay
                ? `Last day ${date(lastDay)}`
                : 'On time or early, with unused days credited'
            }
            href={page('move-out')}
          />
        )}
        {endsHere && (
          <ListRow
            icon="lock-closed-outline"
            title="Deposit"
            subtitle={
              depositSettledOn ? `Settled on ${date(depositSettledOn)}` : `${money(depositHeld)} held`
            }
            href={page('deposit')}
          />
        )}
        {lease.status === 'signed' && endsHere && (
          <ListRow
            icon="close-circle-outline"
            tone="danger"
            title="Call off this lease"
            subtitle="Before it begins"
            onPress={callOff}
          />
        )}
      </ListCard>
    </Section>
  );
}
