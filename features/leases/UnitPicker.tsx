import { router, type Href } from 'expo-router';
import { SelectInput } from '@/components/forms';
import { Button, EmptyState, QueryBoundary } from '@/components/ui';
import { ASSET_WORDS } from '@/domain/assets/words';
import { fullPlaceName } from '@/domain/places/place';
import { capitalized } from '@/domain/values/text';
import { PropertyInput } from '../properties/PropertyField';
import { useUnitChoice } from './useUnitChoice';

/** `addHref` opens the property form, and brings the new property back here. */
export function UnitPicker({ addHref }: { addHref: Href }) {
  const { query, leased } = useUnitChoice();
  const add = { label: 'Add a property', icon: 'add', href: addHref } as const;
  return (
    <QueryBoundary query={query}>
      {({ hasProperties, property, units }) =>
        hasProperties ? (
          <>
            <PropertyInput
              label="Property"
              hint={
                property
                  ? `${ASSET_WORDS[property.assetType].name} in ${fullPlaceName(property.jurisdiction)}`
                  : undefined
              }
              value={property?.id}
              onChange={(propertyId) =>
                router.setParams({ propertyId: propertyId ?? undefined, unitId: undefined })
              }
            />
            {!property && <Button compact variant="secondary" {...add} />}
            {property && units.length > 1 && (
              <SelectInput
                label={capitalized(ASSET_WORDS[property.assetType].unit ?? 'unit')}
                options={units.map(({ id, label }) => ({ value: id, label }))}
                value={leased?.unit.id}
                onChange={(unitId) => router.setParams({ unitId })}
              />
            )}
          </>
        ) : (
          <EmptyState
            icon="business-outline"
            title="Start with the property"
            hint="A home, shop, vehicle, boat, aircraft or machine. You will come straight back here."
            action={add}
          />
        )
      }
    </QueryBoundary>
  );
}
