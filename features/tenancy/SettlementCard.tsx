import { Card, DetailRows, Divider, Heading } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import type { Settlement } from '@/domain/tenancy/records';
import { outcomeOf, settlementLines } from '@/domain/tenancy/settlement';
import { useLeaseView } from '@/features/rent/useLeaseView';

export function SettlementCard({ lease, settlement }: { lease: Lease; settlement: Settlement }) {
  const { money } = useLeaseView(lease);
  const row = ({ label, amount }: { label: string; amount: number }) => ({ label, value: money(amount) });
  const tone = settlement.stillOwed > 0 ? 'danger' : 'success';
  return (
    <Card label="Statement">
      <Heading variant="subheading">Statement</Heading>
      <DetailRows rows={settlementLines(settlement).map(row)} />
      <Divider />
      <DetailRows rows={[{ ...row(outcomeOf(settlement)), strong: true, tone }]} />
    </Card>
  );
}
