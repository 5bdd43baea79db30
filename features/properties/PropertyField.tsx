import { useState } from 'react';
import { SelectInput } from '@/components/forms';
import { asField, type InputProps } from '@/components/forms/field';
import { LoadMore, type Option } from '@/components/ui';
import { propertiesByName } from '@/domain/properties/queries';
import { properties } from '@/domain/properties/records';
import { searchTermOf } from '@/domain/values/search';
import { usePaged, useRecord } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';

interface Props extends InputProps<string, string | null> {
  /** Offers null as a choice, under this name. */
  noneLabel?: string;
}

/** Chooses one of the manager's properties by its id, however many there are. */
export function PropertyInput({ noneLabel, ...props }: Props) {
  const [search, setSearch] = useState('');
  const matches = usePaged(propertiesByName({ ownerId: useUser().id, searchTerms: searchTermOf(search) }));
  const chosen = useRecord(properties, props.value);
  const options: Option<string | null>[] = [
    ...(noneLabel && !search ? [{ value: null, label: noneLabel }] : []),
    ...(matches.data ?? []).map(({ id, name, address, identifier }) => ({
      value: id,
      label: name,
      hint: address || identifier,
    })),
  ];
  return (
    <SelectInput
      {...props}
      options={options}
      selectedLabel={chosen.data?.name}
      onSearch={setSearch}
      listFooter={<LoadMore query={matches} />}
    />
  );
}

export const PropertyField = asField(PropertyInput);
