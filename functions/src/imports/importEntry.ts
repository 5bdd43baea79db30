import { AppError } from '@/domain/errors/AppError';
import type { ImportChoices } from '@/domain/imports/operations';
import type { RollEntry, RollLease } from '@/domain/imports/rollEntry';
import { newLease } from '@/domain/leases/newLease';
import type { Lease, Party } from '@/domain/leases/records';
import { rulesFor } from '@/domain/places/residentialRules';
import { continuesByLaw } from '@/domain/places/timeLimits';
import { properties, units, type Lessor, type Property, type Unit } from '@/domain/properties/records';
import { propertyFields, unitFields } from '@/domain/properties/storedFields';
import { existingLeaseProblem } from '@/domain/rent/existingLease';
import { refuse } from '@/domain/rent/refusals';
import { requireNoOverlap } from '@/domain/signing/overlap';
import { todayIn, type Instant } from '@/domain/values/dates';
import { folded } from '@/domain/values/sortKey';
import { derivedId } from '../core/hashes';
import type { Transaction } from '../core/transaction';
import { requireMarketRent, requireUnitsAllowed } from '../properties/unitChecks';
import type { Portfolio } from './portfolio';

interface Run extends ImportChoices {
  tx: Transaction;
  portfolio: Portfolio;
  owners: Lessor[];
  now: Instant;
}

/** What a rent roll does not state is not charged. */
const UNSTATED = {
  monthsRunFromDueDay: false,
  lateFeeCap: null,
  returnedPaymentFee: 0,
  rentSteps: [],
  extras: [],
  signingCharges: [],
  metered: [],
};

function newUnit(entry: RollEntry, property: Property, { portfolio }: Run): Unit {
  requireUnitsAllowed(property.assetType, property.unitCount + 1);
  requireMarketRent(entry.unit, property.currency);
  if (!entry.unit.label && property.unitCount > 0) throw new AppError('unit_label_needed');
  return {
    ...unitFields(entry.unit),
    id: portfolio.unitIdFor(entry),
    ownerId: portfolio.ownerId,
    propertyId: property.id,
  };
}

const isSameLease = (lease: Lease, { startDate, tenants }: RollLease) =>
  lease.startDate === startDate &&
  tenants.some(({ name }) => lease.parties.some((party) => folded(party.name) === folded(name)));

/** Null when the unit already has this lease. */
function leaseToOpen(
  stated: RollLease,
  property: Property,
  unit: Unit,
  { portfolio, owners, now, ...choices }: Run,
) {
  const { tenants, openingBalance, ...figures } = stated;
  const id = derivedId(
    'importedLease',
    unit.id,
    stated.startDate,
    ...tenants.map(({ name }) => folded(name)),
  );
  const ofUnit = portfolio.leases.filter(({ unitId }) => unitId === unit.id);
  const holding = ofUnit.filter(({ status }) => status !== 'draft' && status !== 'voided');
  if (ofUnit.some((lease) => lease.id === id) || holding.some((lease) => isSameLease(lease, stated)))
    return null;

  const afterEnd = continuesByLaw(rulesFor(property))
    ? 'month_to_month'
    : stated.frequency === 'once'
      ? 'ends'
      : choices.afterEnd;
  const terms = { ...UNSTATED, ...figures, afterEnd, currency: property.currency };
  const parties: Party[] = [
    ...tenants.map((tenant) => ({ role: 'tenant' as const, ...tenant })),
    ...owners
      .filter((owner) => owner.id === property.lessorId)
      .map(({ name, email, phone }) => ({ role: 'lessor' as const, name, email, phone })),
  ];
  const record = newLease({ id, property, unit, terms, parties, now });
  const opening = { billFrom: choices.billFrom, openingBalance, depositHeld: stated.deposit };
  refuse(existingLeaseProblem(terms, opening, todayIn(property.timeZone, now))?.problem ?? null);
  requireNoOverlap(record, holding);
  return { record, opening };
}

/** Adds a row's property and unit, and returns its lease for opening. A row that is refused writes nothing. */
export function importEntry(entry: RollEntry, run: Run) {
  const { tx, portfolio, lessorId, now } = run;
  const [knownProperty, knownUnit] = [portfolio.propertyOf(entry), portfolio.unitOf(entry)];
  const property = knownProperty ?? {
    ...propertyFields({ ...entry.property, lessorId, purchasePrice: null }),
    id: portfolio.propertyIdFor(entry),
    ownerId: portfolio.ownerId,
    unitCount: 0,
    createdAt: now,
  };
  if (property.currency !== entry.property.currency)
    throw new AppError('roll_currency', { currency: property.currency });
  const unit = knownUnit ?? newUnit(entry, property, run);
  const lease = entry.lease && leaseToOpen(entry.lease, property, unit, run);

  if (!knownProperty) portfolio.properties.push(property);
  if (!knownUnit) {
    property.unitCount += 1;
    portfolio.units.push(unit);
    tx.set(properties, property);
    tx.create(units, unit);
  }
  if (lease) portfolio.leases.push(lease.record);
  return { lease, added: Boolean(lease) || !knownUnit };
}
