import { Badge, Card, Icon, Row, Stack, Text } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import type { PreviewRow, RowStatus } from '@/domain/imports/preview';
import type { RollEntry } from '@/domain/imports/rollEntry';
import { rentWords } from '@/domain/rent/entryWords';
import { listOf } from '@/domain/values/text';
import { useFormat } from '@/hooks/useFormat';

const STATUS_BADGES: Record<RowStatus, { label: string; tone: Tone }> = {
  ready: { label: 'Ready', tone: 'info' },
  invalid: { label: 'Problem', tone: 'danger' },
  skipped: { label: 'Skipped', tone: 'neutral' },
  added: { label: 'Added', tone: 'success' },
  present: { label: 'Already here', tone: 'neutral' },
  over_limit: { label: 'Needs Pro', tone: 'gold' },
  refused: { label: 'Problem', tone: 'danger' },
};

const joinParts = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join(' · ');

function EntryTerms({ entry: { property, unit, lease } }: { entry: RollEntry }) {
  const format = useFormat();
  const formatAmount = (amount: number) => format.money(amount, property.currency);
  if (!lease) {
    return (
      <Text variant="small" tone="secondary" numeric>
        {joinParts('Vacant', unit.marketRent !== null && `Asking ${formatAmount(unit.marketRent)}`)}
      </Text>
    );
  }
  const { startDate, endDate, rentAmount, frequency, dueDay, deposit, openingBalance } = lease;
  const lateFee =
    lease.lateFeeType === 'flat' ? formatAmount(lease.lateFeeValue) : `${format.number(lease.lateFeeValue)}%`;
  return (
    <Stack gap="none">
      <Text weight="semibold" numeric>
        {rentWords(formatAmount(rentAmount), lease)}
        {frequency === 'monthly' && `, due on day ${dueDay}`}
      </Text>
      <Text variant="small" tone="secondary" numeric>
        {endDate ? `${format.date(startDate)} to ${format.date(endDate)}` : `From ${format.date(startDate)}`}
      </Text>
      <Text variant="small" tone="secondary" numeric>
        {joinParts(
          deposit > 0 ? `${formatAmount(deposit)} deposit` : 'No deposit',
          lease.lateFeeValue > 0 && `${lateFee} late fee`,
          openingBalance > 0 && `${formatAmount(openingBalance)} owed`,
          openingBalance < 0 && `${formatAmount(-openingBalance)} paid ahead`,
        )}
      </Text>
    </Stack>
  );
}

function RowMessage({ text, isProblem = false }: { text: string; isProblem?: boolean }) {
  const tone = isProblem ? 'danger' : 'secondary';
  return (
    <Row align="start">
      <Icon name={isProblem ? 'alert-circle-outline' : 'information-circle-outline'} size={18} tone={tone} />
      <Text variant="small" tone={tone} grow>
        {text}
      </Text>
    </Row>
  );
}

export function RowCard({
  row: { rowNumber, status, entry, skippedText, problems, notes },
}: {
  row: PreviewRow;
}) {
  const tenantNames = listOf(entry?.lease?.tenants.map(({ name }) => name) ?? []);
  return (
    <Card label={`Row ${rowNumber}`} gap="sm" tone={problems.length > 0 ? 'danger' : undefined}>
      <Row align="start">
        <Stack gap="none" grow>
          <Text weight="semibold">
            {joinParts(skippedText, entry?.property.name, entry?.unit.label) || 'No name'}
          </Text>
          <Text variant="small" tone="secondary">
            {joinParts(`Row ${rowNumber}`, tenantNames)}
          </Text>
        </Stack>
        <Badge {...STATUS_BADGES[status]} />
      </Row>
      {entry && status !== 'invalid' && <EntryTerms entry={entry} />}
      {problems.map((problem) => (
        <RowMessage key={problem} text={problem} isProblem />
      ))}
      {notes.map((note) => (
        <RowMessage key={note} text={note} />
      ))}
    </Card>
  );
}
