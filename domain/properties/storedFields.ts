import { checkIdentifier } from '../assets/identifiers';
import { ASSET_WORDS } from '../assets/words';
import { searchTermsFor } from '../values/search';
import { sortKeyOf } from '../values/sortKey';
import type { PropertyDetails, UnitDetails } from './records';

/** A property's details as they are stored: only those its type has, with the keys to sort and find it by. */
export function propertyFields(details: PropertyDetails) {
  const { name, assetType } = details;
  const words = ASSET_WORDS[assetType];
  const address = words.hasAddress ? details.address : '';
  const identifier = words.identifier ? checkIdentifier(assetType, details.identifier).value : '';
  return {
    ...details,
    address,
    identifier,
    sortName: sortKeyOf(name),
    searchTerms: searchTermsFor(name, address, identifier),
  };
}

export const unitFields = (details: UnitDetails) => ({ ...details, sortLabel: sortKeyOf(details.label) });
