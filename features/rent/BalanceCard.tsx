import type { ReactNode } from 'react';
import { Badge, Card, DetailRows, Divider, Row, Stack, Text } from '@/components/ui';
import type { Lease } from '@/domain/leases/records';
import { isBilled } from '@/domain/rent/closing';
import { ledgers } from '@/domain/rent/records';
import { getUpcomingLateFee } from '@/domain/rent/upcomingLateFee';
import { useRecord } from '@/hooks/useRecords';
import { BillingNotices } from './BillingNotices';
import { balanceLook } from './statusLooks';
import { useLeaseView } from './useLeaseView';

/** What a tenant owes and when. Its children are the ways to pay. */
export function BalanceCard({ lease, children }: { lease: Lease; children?: ReactNode }) {
  const view = useLeaseView(lease);
  const entries = useRecord(ledgers, lease.id).data?.entries ?? [];
  if (!isBilled(lease)) return null;
  const { money, date } = view;
  const { balance, dueDate, overdue, processing, next, depositHeld } = lease.billing;
  const lateFee = getUpcomingLateFee(lease, entries, view.today);
  const label = balance < 0 ? 'Credit' : 'Balance';
  return (
    <>
      <Card gap="lg">
        <Stack role="group" aria-label={label} gap="none">
          <Row justify="between" wrap>
            <Text weight="medium" tone="secondary">
              {label}
            </Text>
            <Badge {...balanceLook(lease.billing, view)} />
          </Row>
          <Text variant="display" weight="bold" numeric>
            {money(Math.abs(balance))}
          </Text>
          {lateFee && (
            <Text variant="small" tone="secondary">
              {`Pay the rent by ${date(lateFee.payBy, 'dayAndMonth')} to avoid a ${money(lateFee.amount)} late fee.`}
            </Text>
          )}
        </Stack>
        {children}
        <Divider />
        <DetailRows
          rows={[
            dueDate !== null && { label: 'Due date', value: date(dueDate) },
            overdue > 0 && overdue < balance && { label: 'Overdue', value: money(overdue), tone: 'danger' },
            processing > 0 && { label: 'Processing', value: money(processing) },
            {
              label: 'Next rent',
              value: next ? `${money(next.amount)} on ${date(next.dueDate, 'dayAndMonth')}` : 'None',
            },
            depositHeld > 0 && { label: 'Deposit held', value: money(depositHeld) },
          ]}
        />
      </Card>
      <BillingNotices lease={lease} />
    </>
  );
}
