import { useState } from 'react';
import { SelectInput } from '@/components/forms';
import { asField, type InputProps } from '@/components/forms/field';
import { Button, LoadMore, Stack } from '@/components/ui';
import { lessorsByName } from '@/domain/properties/queries';
import { lessors } from '@/domain/properties/records';
import { usePaged, useRecord } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { OwnerSheet } from './OwnerSheet';

function OwnerInput(props: InputProps<string>) {
  const managerId = useUser().id;
  const [adding, setAdding] = useState(false);
  const owners = usePaged(lessorsByName({ managerId }));
  const options = (owners.data ?? []).map(({ id, name }) => ({
    value: id,
    label: id === managerId ? `${name} (you)` : name,
  }));
  const chosen = useRecord(lessors, props.value);
  return (
    <Stack gap="sm">
      <SelectInput
        {...props}
        options={options}
        selectedLabel={chosen.data?.name}
        listFooter={<LoadMore query={owners} />}
      />
      <Button
        compact
        variant="secondary"
        icon="person-add-outline"
        label="Add an owner"
        onPress={() => setAdding(true)}
      />
      {adding && <OwnerSheet onAdded={props.onChange} onClose={() => setAdding(false)} />}
    </Stack>
  );
}

export const OwnerField = asField(OwnerInput);
