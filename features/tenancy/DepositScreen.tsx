import { Banner, Button, ButtonRow, Screen } from '@/components/ui';
import type { Book } from '@/domain/rent/book';
import { standingOf } from '@/domain/rent/standing';
import { makeDepositStatement } from '@/domain/tenancy/operations';
import { settlementObstacle } from '@/domain/tenancy/settlement';
import { BookGate } from '@/features/rent/LeaseGate';
import { ledgerOf } from '@/features/rent/links';
import { useLeaseView } from '@/features/rent/useLeaseView';
import { call } from '@/lib/call';
import { printFile, saveFile } from '@/lib/files';
import { NotNowScreen } from './NotNowScreen';
import { SettleDeposit } from './SettleDeposit';
import { SettlementCard } from './SettlementCard';

const TITLE = 'Deposit';

function Deposit({ book }: { book: Book }) {
  const { lease, settlement } = book;
  const { money, date, manages } = useLeaseView(lease);
  if (settlement) {
    const statement = () => call(makeDepositStatement, { leaseId: lease.id });
    return (
      <Screen title={TITLE} subtitle={lease.title} back={ledgerOf(lease.id)} width="form">
        <Banner tone="success" title={`Settled on ${date(settlement.date)}`} />
        <SettlementCard lease={lease} settlement={settlement} />
        <ButtonRow>
          <Button
            variant="secondary"
            icon="print-outline"
            label="Print"
            needsConnection
            onPress={() => statement().then(printFile)}
          />
          <Button
            icon="download-outline"
            label="Download statement"
            needsConnection
            onPress={() => statement().then(saveFile)}
          />
        </ButtonRow>
      </Screen>
    );
  }

  const obstacle = settlementObstacle(book);
  if (manages && !obstacle) return <SettleDeposit book={book} />;
  const awaitsMoveOut = manages && obstacle?.code === 'tenancy_not_over';
  return (
    <NotNowScreen
      title={TITLE}
      lease={lease}
      heading={`${money(standingOf(book.entries).depositHeld)} held`}
      reason={
        manages && obstacle
          ? obstacle.message
          : 'Your itemized statement will be here once the deposit is settled.'
      }
      action={awaitsMoveOut ? { label: 'Go to move-out', href: `/leases/${lease.id}/move-out` } : undefined}
    />
  );
}

export const DepositScreen = () => (
  <BookGate title={TITLE} tenantsToo>
    {(book) => <Deposit book={book} />}
  </BookGate>
);
