import { unitTitle, type Property, type Unit } from '../properties/records';
import type { Instant } from '../values/dates';
import { searchTermsFor } from '../values/search';
import { listPartyNames } from './partyNames';
import type { Lease, LeaseVersion, Party } from './records';

type Agreed = Pick<LeaseVersion, 'terms' | 'parties' | 'jurisdiction'>;

export const buildLeaseSearchTerms = (title: string, parties: Party[]) =>
  searchTermsFor(title, ...listPartyNames(parties, 'tenant'));

/** The fields of a lease that follow from one of its versions. */
export const fieldsFromVersion = (title: string, { terms, parties, jurisdiction }: Agreed) => ({
  ...terms,
  ...(jurisdiction && { jurisdiction }),
  parties,
  searchTerms: buildLeaseSearchTerms(title, parties),
});

export const versionId = (leaseId: string, number: number) => `${leaseId}_v${number}`;

interface NewLease extends Agreed {
  id: string;
  property: Property;
  unit: Unit;
  now: Instant;
}

/** A draft that has no version yet. */
export function newLease({ id, property, unit, now, ...agreed }: NewLease): Lease {
  const title = unitTitle(property, unit);
  return {
    id,
    managerId: property.ownerId,
    lessorId: property.lessorId,
    propertyId: property.id,
    unitId: unit.id,
    title,
    assetType: property.assetType,
    jurisdiction: property.jurisdiction,
    timeZone: property.timeZone,
    status: 'draft',
    ...fieldsFromVersion(title, agreed),
    tenantIds: [],
    memberIds: [],
    latestVersionId: null,
    latestVersionNumber: 0,
    signatureRequestId: null,
    signedVersionId: null,
    signedAt: null,
    signedElsewhere: false,
    renewsLeaseId: null,
    renewedByLeaseId: null,
    billing: null,
    createdAt: now,
    updatedAt: now,
  };
}
