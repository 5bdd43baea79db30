import { router, type Href } from 'expo-router';
import { ChoiceInput, SelectInput } from '@/components/forms';
import { Button, EmptyState, QueryBoundary } from '@/components/ui';
import { ASSET_WORDS } from '@/domain/assets/words';
import { fullPlaceName } from '@/domain/places/place';
import type { Property, Unit } from '@/domain/properties/records';
import { capitalized } from '@/domain/values/text';
import { PropertyInput } from '../properties/PropertyField';
import { useUnitChoice } from './useUnitChoice';

const MAX_INLINE_UNITS = 6;

function UnitInput({
  property,
  units,
  selectedId,
}: {
  property: Property;
  units: Unit[];
  selectedId?: string;
}) {
  const inputProps = {
    label: capitalized(ASSET_WORDS[property.assetType].unit ?? 'unit'),
    options: units.map(({ id, label }) => ({ value: id, label: label || property.name })),
    value: selectedId,
    onChange: (unitId: string) => router.setParams({ unitId }),
  };
  return units.length > MAX_INLINE_UNITS ? (
    <SelectInput {...inputProps} />
  ) : (
    <ChoiceInput {...inputProps} layout="pills" />
  );
}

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
              <UnitInput property={property} units={units} selectedId={leased?.unit.id} />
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
