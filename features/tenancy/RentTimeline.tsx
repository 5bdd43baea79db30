import { confirm, IconButton, ListCard, ListRow, Section, toast } from '@/components/ui';
import type { Book } from '@/domain/rent/book';
import { cancelRentChange } from '@/domain/tenancy/operations';
import { useLeaseView } from '@/features/rent/useLeaseView';
import { useOperation } from '@/hooks/useOperation';

/** Every rent a lease has had or will have, latest first. */
export function RentTimeline({ book: { lease, arrangement, today } }: { book: Book }) {
  const { money, date } = useLeaseView(lease);
  const { mutateAsync } = useOperation(cancelRentChange);
  const signed = [{ from: lease.startDate, amount: lease.rentAmount }, ...lease.rentSteps];
  const rents = [
    ...signed.map((step) => ({ ...step, source: 'in the lease', pending: false })),
    ...arrangement.rentChanges.map((change) => ({
      ...change,
      source: `notice given ${date(change.madeOn)}${change.reason ? ` (${change.reason})` : ''}`,
      pending: change.from >= today,
    })),
  ].sort((a, b) => b.from.localeCompare(a.from));
  if (rents.length === 1) return null;

  async function withdraw(from: string) {
    const message = `The rent will not change on ${date(from)}, and the tenant is told so.`;
    if (!(await confirm({ title: 'Withdraw this change?', message, confirmLabel: 'Withdraw' }))) return;
    await mutateAsync({ leaseId: lease.id, from });
    toast.success('Change withdrawn');
  }

  return (
    <Section title="Rent over time">
      <ListCard>
        {rents.map(({ from, amount, source, pending }) => (
          <ListRow
            key={from + source}
            title={money(amount)}
            subtitle={`From ${date(from)}, ${source}`}
            action={
              pending && (
                <IconButton
                  icon="close-circle-outline"
                  label={`Withdraw the change on ${date(from)}`}
                  onPress={() => withdraw(from)}
                />
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
