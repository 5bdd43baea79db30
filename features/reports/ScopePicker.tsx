import { useState } from 'react';
import { OptionSheet } from '@/components/forms';
import { Button, LoadMore } from '@/components/ui';
import { lessorsByName, propertiesByName } from '@/domain/properties/queries';
import { searchTermOf } from '@/domain/values/search';
import { usePaged } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';

export interface Scope {
  propertyId: string | null;
  lessorId: string | null;
}

interface Props {
  scope: Scope;
  name: string;
  onChange: (scope: Scope) => void;
}

const keyOf = ({ propertyId, lessorId }: Scope) => propertyId ?? lessorId ?? '';

function ScopeSheet({ scope, onChange, onClose }: Props & { onClose: () => void }) {
  const { id: uid } = useUser();
  const [search, setSearch] = useState('');
  const properties = usePaged(propertiesByName({ ownerId: uid, searchTerms: searchTermOf(search) }));
  const lessors = usePaged(lessorsByName({ managerId: uid }), { pageSize: 100 });
  const owners = lessors.data && lessors.data.length > 1 ? lessors.data : [];

  const choices = [
    ...(search
      ? []
      : [{ label: 'All properties', icon: 'albums-outline', propertyId: null, lessorId: null } as const]),
    ...owners
      .filter(({ name }) => name.toLowerCase().includes(search.trim().toLowerCase()))
      .map(
        ({ id, name }) =>
          ({ label: name, hint: 'Owner', icon: 'person-outline', propertyId: null, lessorId: id }) as const,
      ),
    ...(properties.data ?? []).map(
      ({ id, name }) => ({ label: name, icon: 'business-outline', propertyId: id, lessorId: null }) as const,
    ),
  ];

  function choose(key: string) {
    const { propertyId = null, lessorId = null } = choices.find((choice) => keyOf(choice) === key) ?? {};
    onChange({ propertyId, lessorId });
  }

  return (
    <OptionSheet
      title="Property or owner"
      options={choices.map((choice) => ({ ...choice, value: keyOf(choice) }))}
      value={keyOf(scope)}
      onChange={choose}
      onSearch={setSearch}
      listFooter={<LoadMore query={lessors.hasNextPage ? lessors : properties} />}
      onClose={onClose}
    />
  );
}

export function ScopePicker(props: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="funnel-outline"
        label={props.name}
        aria-label={`Property or owner: ${props.name}`}
        onPress={() => setOpen(true)}
      />
      {open && <ScopeSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
