import type { ReactNode } from 'react';
import { QueryScreen } from '@/components/ui';
import type { OutputOf } from '@/domain/data/operation';
import type { getPayOptions } from '@/domain/payments/operations';
import type { BilledLease } from '@/domain/rent/closing';
import { usePayOptions } from './usePaying';

export type Payable = NonNullable<OutputOf<typeof getPayOptions>> & { lease: BilledLease };

interface Props {
  title: string;
  lease: BilledLease;
  children: (payable: Payable) => ReactNode;
}

export function WithPayOptions({ title, lease, children }: Props) {
  const unavailable = {
    icon: 'card-outline',
    title: 'Online payment is not available',
    hint: 'This lease cannot be paid online right now. Your manager can tell you how to pay.',
    action: { label: 'Message your manager', href: `/leases/${lease.id}/messages` },
  } as const;
  return (
    <QueryScreen title={title} back="/" width="form" query={usePayOptions(lease)} empty={unavailable}>
      {(options) => children({ ...options, lease })}
    </QueryScreen>
  );
}
