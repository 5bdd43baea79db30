import type { AssetType } from '@/domain/assets/assetType';
import { ASSET_WORDS } from '@/domain/assets/words';
import { AppError } from '@/domain/errors/AppError';
import { unitsOfProperty } from '@/domain/properties/queries';
import type { Property, Unit, UnitDetails } from '@/domain/properties/records';
import { amountProblem } from '@/domain/values/money';
import type { Transaction } from '../core/transaction';

export function requireUnitsAllowed(assetType: AssetType, unitCount: number) {
  if (unitCount > 1 && !ASSET_WORDS[assetType].unit) throw new AppError('leased_only_whole');
}

export function requireMarketRent({ marketRent }: UnitDetails, currency: string) {
  const problem = marketRent !== null && amountProblem(marketRent, currency);
  if (problem) throw new AppError('invalid', { problem });
}

/** Refuses a unit that its property, counted with the unit in it, could not hold. */
export async function requireUnitFits(tx: Transaction, property: Property, unit: Unit) {
  requireUnitsAllowed(property.assetType, property.unitCount);
  requireMarketRent(unit, property.currency);
  if (!unit.label && property.unitCount > 1) throw new AppError('unit_label_needed');
  const namesakes = await tx.list(unitsOfProperty(unit, { from: unit.sortLabel, to: unit.sortLabel }), {
    limit: 2,
  });
  if (namesakes.some(({ id }) => id !== unit.id))
    throw new AppError('unit_label_taken', { label: unit.label });
}
