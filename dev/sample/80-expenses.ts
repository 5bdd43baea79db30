import type { ExpenseCategory } from '@/domain/reports/categories';
import { addDays, todayIn } from '@/domain/values/dates';
import { addExpenses, findSampleProperty } from '../scenarios/reports';
import type { SampleStep } from './addSampleData';

type SampleExpense = [daysAgo: number, category: ExpenseCategory, amount: number, note: string];

const EXPENSES_BY_PROPERTY: Record<string, SampleExpense[]> = {
  'Maple Duplex': [
    [0, 'repairs', 285_00, 'Water heater thermostat'],
    [30, 'mortgage_interest', 812_40, ''],
    [60, 'mortgage_interest', 814_15, ''],
    [90, 'mortgage_interest', 815_90, ''],
    [130, 'insurance', 1340_00, 'Annual premium'],
  ],
  'Cedar Court': [
    [4, 'cleaning', 200_00, 'Carpets in Unit 4'],
    [21, 'utilities', 164_28, 'Water and trash'],
    [75, 'advertising', 59_00, 'Listing for Unit 3'],
  ],
  'Foundry Offices': [
    [25, 'taxes', 4120_00, 'County property tax'],
    [100, 'improvements', 2650_00, 'LED lighting'],
  ],
  'Skyhawk 172': [[50, 'repairs', 1875_50, '100-hour inspection']],
};

const addSampleExpenses: SampleStep = async (world, manager) => {
  for (const [propertyName, rows] of Object.entries(EXPENSES_BY_PROPERTY)) {
    const property = await findSampleProperty(world, manager, propertyName);
    const today = todayIn(property.timeZone, world.clock.now());
    await addExpenses(
      world,
      property,
      rows.map(([daysAgo, category, amount, note]) => ({
        date: addDays(today, -daysAgo),
        category,
        amount,
        note,
      })),
    );
  }
};

export default addSampleExpenses;
