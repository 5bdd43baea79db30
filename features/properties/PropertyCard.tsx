import { Card, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { ASSET_WORDS } from '@/domain/assets/words';
import type { Property } from '@/domain/properties/records';
import { useFormat } from '@/hooks/useFormat';
import { AssetBanner } from './AssetBanner';
import { useOccupancy, vacancyWord } from './useOccupancy';

function occupancyWords(leased: number, property: Property) {
  if (property.unitCount > 1) return `${leased} of ${property.unitCount} leased`;
  return leased > 0 ? 'Leased' : vacancyWord(property);
}

export function PropertyCard({ property }: { property: Property }) {
  const { id, name, assetType, address, identifier, currency, unitCount } = property;
  const format = useFormat();
  const occupancy = useOccupancy(property);
  const subtitle = [ASSET_WORDS[assetType].name, address || identifier].filter(Boolean).join(' · ');
  return (
    <Card grow gap="none" padding="none" href={`/properties/${id}`}>
      <AssetBanner assetType={assetType} title={name} subtitle={subtitle} />
      <Stack gap="sm" padding="lg">
        <Row wrap justify="between">
          <Text weight="medium">{occupancy ? occupancyWords(occupancy.leased, property) : '–'}</Text>
          {occupancy?.monthlyRent ? (
            <Text weight="semibold" numeric>
              {format.money(occupancy.monthlyRent, currency)}
              <Text variant="small" tone="secondary">
                {' '}
                a month
              </Text>
            </Text>
          ) : null}
        </Row>
        <ProgressBar label="Occupancy" tone="success" value={(occupancy?.leased ?? 0) / unitCount} />
      </Stack>
    </Card>
  );
}
