import { FormSheet, SelectField, useSchemaForm } from '@/components/forms';
import { Text } from '@/components/ui';
import { ASSET_TYPES } from '@/domain/assets/assetType';
import { ASSET_WORDS } from '@/domain/assets/words';
import { correctReview } from '@/domain/copilot/operations';
import type { Review } from '@/domain/copilot/records';
import { COUNTRIES, fullPlaceName, regionsOf } from '@/domain/places/place';
import { useOperation } from '@/hooks/useOperation';
import { useUser } from '@/hooks/useUser';

const TYPE_OPTIONS = ASSET_TYPES.map((value) => ({ value, label: ASSET_WORDS[value].name }));

function placeOptions(homeCountry: string) {
  const places = [
    ...regionsOf(homeCountry),
    ...COUNTRIES.flatMap((country) => [country, ...regionsOf(country.code)]),
  ];
  return [...new Set(places)].map(({ code }) => ({ value: code, label: fullPlaceName(code) }));
}

export function CorrectionSheet({
  review: { id, assetType, place },
  onClose,
}: {
  review: Review;
  onClose: () => void;
}) {
  const { country } = useUser();
  const form = useSchemaForm(correctReview.input, { reviewId: id, assetType, place });
  const correcting = useOperation(correctReview);
  return (
    <FormSheet
      title="Review it as"
      form={form}
      submit={{ label: 'Check again' }}
      onSubmit={correcting.mutateAsync}
      onClose={onClose}
    >
      <SelectField control={form.control} name="assetType" label="Kind of asset" options={TYPE_OPTIONS} />
      <SelectField control={form.control} name="place" label="Place" options={placeOptions(country)} />
      <Text variant="small" tone="secondary">
        These decide which clauses and limits apply. Checking again does not use up a review.
      </Text>
    </FormSheet>
  );
}
