import { Section } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { PastReviews } from './PastReviews';

export function LeaseReviews({ lease }: { lease: Lease }) {
  return (
    <Section title="Copilot reviews" action={{ label: 'New review', href: `/copilot?leaseId=${lease.id}` }}>
      <PastReviews leaseId={lease.id} />
    </Section>
  );
}
