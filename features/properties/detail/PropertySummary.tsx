import { Banner, Card, DetailRows, FigureStrip, Stack } from '@/components/ui';
import { ASSET_WORDS } from '@/domain/assets/words';
import { fullPlaceName } from '@/domain/places/place';
import { leasesWith } from '@/domain/properties/queries';
import { lessors, type Property } from '@/domain/properties/records';
import { ABOVE_ZERO, leasesByBalance } from '@/domain/rent/queries';
import { useFormat } from '@/hooks/useFormat';
import { useRecord, useRows, useTotals } from '@/hooks/useRecords';
import { AssetBanner } from '../AssetBanner';
import { useOccupancy, vacancyWord } from '../useOccupancy';

function Figures({ property }: { property: Property }) {
  const { id: propertyId, ownerId: managerId, currency, unitCount } = property;
  const format = useFormat();
  const occupancy = useOccupancy(property);
  const owed = useTotals(leasesByBalance({ managerId, propertyId, currency }, ABOVE_ZERO)).data?.[
    'billing.balance'
  ];
  const money = (amount?: number) => (amount === undefined ? '–' : format.money(amount, currency));
  return (
    <FigureStrip
      figures={[
        { label: 'Leased', value: occupancy ? `${occupancy.leased} of ${unitCount}` : '–' },
        {
          label: vacancyWord(property),
          value: occupancy ? format.number(unitCount - occupancy.leased) : '–',
        },
        { label: 'Monthly rent', value: money(occupancy?.monthlyRent) },
        { label: 'Rent due', value: money(owed) },
      ]}
    />
  );
}

export function PropertySummary({ property }: { property: Property }) {
  const { id: propertyId, ownerId: managerId, assetType, purchasePrice, currency } = property;
  const format = useFormat();
  const words = ASSET_WORDS[assetType];
  const owner = useRecord(lessors, property.lessorId);
  const neverLeased = useRows(leasesWith({ managerId, propertyId }), { limit: 1 }).data?.length === 0;
  return (
    <>
      <Card gap="none" padding="none">
        <AssetBanner
          assetType={assetType}
          title={words.name}
          subtitle={fullPlaceName(property.jurisdiction)}
        />
        <Stack padding="lg">
          <DetailRows
            rows={[
              { label: 'Address', value: property.address },
              words.identifier && { label: words.identifier.label, value: property.identifier },
              { label: 'Owner', value: owner.data?.name ?? '–' },
              purchasePrice !== null && {
                label: 'Purchase price',
                value: format.money(purchasePrice, currency),
              },
            ]}
          />
        </Stack>
      </Card>
      {neverLeased ? (
        <Banner
          tone="gold"
          icon="document-text-outline"
          title={`Ready for its first ${words.lease}`}
          message="Answer a few questions and get a draft that you can send for signature."
          action={{ label: 'Write a lease', href: `/leases/new?propertyId=${propertyId}` }}
          secondaryAction={{ label: 'Already leased', href: `/leases/existing?propertyId=${propertyId}` }}
        />
      ) : (
        <Figures property={property} />
      )}
    </>
  );
}
