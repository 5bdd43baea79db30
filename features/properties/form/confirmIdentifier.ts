import { confirm } from '@/components/ui';
import { checkIdentifier } from '@/domain/assets/identifiers';
import type { PropertyDetails } from '@/domain/properties/records';

/** A mistyped VIN would be printed in every lease, so a doubtful one is saved only on purpose. */
export async function confirmIdentifier({ assetType, identifier }: PropertyDetails) {
  const { value, doubt } = checkIdentifier(assetType, identifier);
  return (
    !doubt ||
    confirm({
      title: `Is ${value} right?`,
      message: doubt,
      confirmLabel: 'Save as it is',
      cancelLabel: 'Correct it',
    })
  );
}
