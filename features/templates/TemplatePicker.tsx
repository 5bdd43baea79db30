import { router } from 'expo-router';
import { SelectInput } from '@/components/forms';
import { Banner, LoadMore } from '@/components/ui';
import { ASSET_TYPES, type AssetType } from '@/domain/assets/assetType';
import { suits } from '@/domain/templates/applyTemplate';
import { templatesOf } from '@/domain/templates/queries';
import type { Template } from '@/domain/templates/records';
import { usePaged } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';

export function TemplatePicker({ assetType, chosen }: { assetType: AssetType; chosen?: Template | null }) {
  const query = usePaged(
    templatesOf({ ownerId: useUser().id, assetType: ASSET_TYPES.filter((type) => suits(type, assetType)) }),
  );
  const usable = chosen && suits(chosen.assetType, assetType) ? chosen : null;
  const options = (query.data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      {chosen && !usable && (
        <Banner
          tone="warning"
          message={`“${chosen.name}” is for another kind of asset, so it is not being used.`}
        />
      )}
      {options.length > 0 && (
        <SelectInput
          label="Start from"
          options={[{ value: '', label: 'The standard lease' }, ...options]}
          value={usable?.id ?? ''}
          selectedLabel={usable?.name}
          listFooter={<LoadMore query={query} />}
          onChange={(templateId) => router.setParams({ templateId: templateId || undefined })}
        />
      )}
    </>
  );
}
