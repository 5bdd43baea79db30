import { Card, ProgressBar, Row, Section, Stack, Text } from '@/components/ui';
import { FREE_LIMITS, METERS } from '@/domain/plan/catalogue';
import type { Entitlement } from '@/domain/plan/entitlement';
import { propertiesHeld } from '@/domain/plan/queries';
import { capitalized } from '@/domain/values/text';
import { useFormat } from '@/hooks/useFormat';
import { useTotals } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { METER_NOUNS } from './words';

interface MeterProps {
  label: string;
  used: number | undefined;
  /** Null on Pro. */
  limit: number | null;
  packLeft?: number;
}

function UsageMeter({ label, used, limit, packLeft = 0 }: MeterProps) {
  const filled = limit && used ? used / limit : 0;
  return (
    <Stack gap="xs">
      <Row justify="between">
        <Text weight="semibold">{label}</Text>
        <Text tone="secondary" numeric>
          {`${used ?? '–'} ${limit ? `of ${limit}` : '· no limit'}`}
        </Text>
      </Row>
      {limit !== null && (
        <ProgressBar label={`${label} used`} value={filled} tone={filled < 1 ? undefined : 'warning'} />
      )}
      {packLeft > 0 && <Text variant="small" tone="gold" weight="medium">{`${packLeft} left in packs`}</Text>}
    </Stack>
  );
}

export function Usage({ entitlement }: { entitlement: Entitlement }) {
  const { date } = useFormat();
  const held = useTotals(propertiesHeld({ ownerId: useUser().id }));
  const limits = entitlement.plan === 'free' ? FREE_LIMITS : null;
  return (
    <Section title="Usage" hint={`Generations and reviews reset on ${date(entitlement.resetsOn)}.`}>
      <Card gap="lg">
        <UsageMeter label="Properties" used={held.data?.count} limit={limits?.properties ?? null} />
        {METERS.map((meter) => (
          <UsageMeter
            key={meter}
            label={`${capitalized(METER_NOUNS[meter])}s`}
            used={entitlement[meter].used}
            limit={limits?.[meter] ?? null}
            packLeft={entitlement[meter].packLeft}
          />
        ))}
      </Card>
    </Section>
  );
}
