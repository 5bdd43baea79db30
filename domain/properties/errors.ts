import type { ErrorWords } from '../errors/words';

export const propertiesErrors = {
  still_in_use: ({ name, dependents }) => `${name} has ${dependents}, and so cannot be deleted.`,
  fixed_by_leases: 'The asset type and currency cannot change once a property has a lease.',
  leased_only_whole: 'That type of asset is leased whole. Delete the other units first.',
  unit_label_needed: 'Give it a name, so that it can be told from the others.',
  unit_label_taken: ({ label }) => `This property already has one named “${label}”.`,
  last_unit: 'A property needs at least one unit. Delete the property instead.',
  own_lessor: 'You cannot remove yourself as an owner.',
} satisfies ErrorWords;
