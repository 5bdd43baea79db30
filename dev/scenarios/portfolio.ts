import pMap from 'p-map';
import type { Collection, Identified } from '@/domain/data/collection';
import { newLease } from '@/domain/leases/newLease';
import { leases, type Lease, type Party } from '@/domain/leases/records';
import { properties, units, type Property } from '@/domain/properties/records';
import { propertyFields, unitFields } from '@/domain/properties/storedFields';
import { entryId, rearrange } from '@/domain/rent/book';
import { closeBook } from '@/domain/rent/closing';
import { logPayment } from '@/domain/rent/manualEntries';
import { openExistingLedger } from '@/domain/rent/opening';
import { adjustments, charges, incomeTotals, ledgers, payments } from '@/domain/rent/records';
import { contactFields } from '@/domain/tenants/contactFields';
import { tenants } from '@/domain/tenants/records';
import {
  addDays,
  addMonths,
  dayIn,
  monthOf,
  startOfDayIn,
  todayIn,
  type Instant,
} from '@/domain/values/dates';
import { derivedId } from '@/functions/src/core/hashes';
import { incrementMonthlyIncome } from '@/functions/src/rent/incrementMonthlyIncome';
import type { Actor, World } from '../world/world';
import { rentTerms } from './rentTerms';

const UNITS_PER_PROPERTY = 10;
const TIME_ZONE = 'America/Chicago';
const COLLECTION_OF = { charge: charges, payment: payments, adjustment: adjustments };

const stored = <Row extends Identified>(collection: Collection<Row>, row: NoInfer<Row>) => ({
  collection,
  row,
});

function building(managerId: string, number: number, unitCount: number, now: Instant): Property {
  const name = `Building ${String(number).padStart(4, '0')}`;
  return {
    id: derivedId('portfolio', managerId, number),
    ownerId: managerId,
    ...propertyFields({
      lessorId: managerId,
      name,
      assetType: 'apartment',
      address: `${number} Pecan Street, Austin, TX 78702`,
      identifier: '',
      jurisdiction: 'US-TX',
      timeZone: TIME_ZONE,
      currency: 'USD',
      purchasePrice: null,
    }),
    unitCount,
    createdAt: now,
  };
}

/** A year's rent paid on time, and this month's too unless `owesThisMonth`. */
function paidForAYear(lease: Lease, payerName: string, owesThisMonth: boolean, now: Instant) {
  const today = todayIn(TIME_ZONE, now);
  const opening = { billFrom: lease.startDate, openingBalance: 0, depositHeld: lease.deposit };
  let book = rearrange(
    { ...openExistingLedger(lease, lease.startDate, opening), today },
    { remindedThrough: today },
  );
  for (let month = 0; month < (owesThisMonth ? 12 : 13); month++) {
    const date = addMonths(lease.startDate, month);
    const check = { method: 'check', payerName, memo: '', chargeId: null, photoKey: null } as const;
    const received = { date, receivedAt: startOfDayIn(TIME_ZONE, date) };
    book = logPayment(book, {
      id: entryId(lease, `check${month}`),
      amount: lease.rentAmount,
      ...check,
      ...received,
    });
  }
  return closeBook(book);
}

function buildLeasedUnit(property: Property, position: number, manager: Actor, now: Instant) {
  const idFor = (what: string) => derivedId(what, property.id, position);
  const rentAmount = 1000_00 + position * 50_00;
  const unit = {
    id: idFor('unit'),
    ownerId: manager.uid,
    propertyId: property.id,
    ...unitFields({ label: `Unit ${position + 1}`, marketRent: rentAmount }),
  };
  const name = `Tenant ${property.name.slice(-4)}-${position + 1}`;
  const contact = { name, email: `${idFor('tenant')}@example.test`, phone: '' };
  const tenant = {
    id: idFor('tenant'),
    managerId: manager.uid,
    userId: null,
    invitation: null,
    ...contactFields(contact),
    createdAt: now,
  };
  const parties: Party[] = [
    { role: 'tenant', ...contact },
    { role: 'lessor', name: 'Morgan Hale', email: manager.email, phone: '' },
  ];

  const startDate = addMonths(dayIn(monthOf(todayIn(TIME_ZONE, now)), 1), -12);
  const endDate = addDays(addMonths(startDate, position === 0 ? 14 : 24), -1);
  const terms = rentTerms({ startDate, endDate, rentAmount, deposit: rentAmount, lateFeeValue: 50_00 });
  const draft = newLease({ id: idFor('lease'), property, unit, terms, parties, now });
  const record = { ...draft, tenantIds: [tenant.id], signedElsewhere: true };
  const closedBook = paidForAYear(record, name, position === 1, now);
  const { lease, ledger, entries, totals } = closedBook;
  const records = [
    stored(units, unit),
    stored(tenants, tenant),
    stored(leases, lease),
    stored(ledgers, ledger),
    ...entries.map((row) => ({ collection: COLLECTION_OF[row.kind], row })),
    ...totals.map((total) => stored(incomeTotals, total)),
  ];
  return { closedBook, records };
}

/**
 * Gives a manager `unitCount` leased apartments, ten to a building, each with a year of payments up to the
 * clock's day. In each building one tenant owes this month's rent, and one lease ends next month.
 * `omit` leaves out collections that a benchmark never reads.
 */
export async function addPortfolio(world: World, manager: Actor, unitCount: number, omit: Collection[] = []) {
  const { db } = world.store;
  const now = world.clock.now();
  const sizes = Array.from({ length: Math.ceil(unitCount / UNITS_PER_PROPERTY) }, (_, index) =>
    Math.min(UNITS_PER_PROPERTY, unitCount - index * UNITS_PER_PROPERTY),
  );
  async function addBuilding(size: number, index: number) {
    const property = building(manager.uid, index + 1, size, now);
    const leasedUnits = Array.from({ length: size }, (_, position) =>
      buildLeasedUnit(property, position, manager, now),
    );
    const batch = db.batch();
    for (const { collection, row } of [
      stored(properties, property),
      ...leasedUnits.flatMap(({ records }) => records),
    ]) {
      if (!omit.includes(collection)) batch.set(db.collection(collection.name).doc(row.id), row);
    }
    await batch.commit();
    await world.store.transact((tx) =>
      leasedUnits.forEach(({ closedBook }) => incrementMonthlyIncome(tx, closedBook)),
    );
  }
  await pMap(sizes, addBuilding, { concurrency: 4 });
}
