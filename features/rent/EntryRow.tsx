import { Badge, ListRow, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import type { Entry } from '@/domain/rent/entries';
import type { EntryStatus } from '@/domain/rent/entryStatus';
import { titleOf } from '@/domain/rent/entryWords';
import type { Formats } from '@/domain/rent/leaseFormats';
import type { StatementLine } from '@/domain/rent/statement';
import { useScreenSize } from '@/hooks/useScreenSize';
import { entryLook } from './statusLooks';

const ICONS = {
  rent: 'home-outline',
  deposit: 'lock-closed-outline',
  late_fee: 'alarm-outline',
  other: 'pricetag-outline',
  cash: 'cash-outline',
  check: 'document-text-outline',
  bank: 'business-outline',
  card: 'card-outline',
} satisfies Record<string, IconName>;

function getIcon(entry: Entry): { icon: IconName; tone: Tone } {
  if (entry.kind === 'charge')
    return { icon: ICONS[entry.type], tone: entry.type === 'late_fee' ? 'warning' : 'info' };
  if (entry.kind === 'payment')
    return { icon: ICONS[entry.method], tone: entry.status === 'failed' ? 'danger' : 'success' };
  return { icon: entry.type.startsWith('deposit') ? ICONS.deposit : 'swap-horizontal-outline', tone: 'gold' };
}

function getNote(entry: Entry, showsPayer: boolean) {
  if (entry.kind === 'charge') return entry.prorated ? 'Prorated' : '';
  if (entry.kind === 'adjustment') return entry.reason;
  return showsPayer ? entry.payerName : '';
}

interface Props {
  line: StatementLine;
  status: EntryStatus | null;
  formats: Formats;
  /** Shows the change to the balance and the running balance, rather than the plain amount. */
  running: boolean;
  showsPayer: boolean;
  onPress: () => void;
}

export function EntryRow({
  line: { entry, change, balance },
  status,
  formats,
  running,
  showsPayer,
  onPress,
}: Props) {
  const { isWide } = useScreenSize();
  const { money, date } = formats;
  const showsChange = running && change !== 0;
  return (
    <ListRow
      {...(isWide && getIcon(entry))}
      title={titleOf(entry, formats)}
      subtitle={[date(entry.date), getNote(entry, showsPayer)].filter(Boolean).join(isWide ? ' · ' : '\n')}
      value={money(showsChange ? change : entry.amount)}
      valueTone={change === 0 ? 'secondary' : change < 0 && !status ? 'success' : undefined}
      caption={running ? `Balance ${money(balance)}` : undefined}
      trailing={status && <Badge {...entryLook(status)} />}
      onPress={onPress}
    />
  );
}
