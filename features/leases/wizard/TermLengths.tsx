import { FilterPills } from '@/components/ui';
import { endDate, startDate } from '@/domain/drafting/questions/term';
import { lastDayAfter } from '@/domain/leases/termLength';
import { plural } from '@/domain/values/text';
import type { WizardState } from './useWizard';

const USUAL_MONTHS = [6, 12, 24, 36, 60];

export function TermLengths({ wizard: { answers, answer } }: { wizard: WizardState }) {
  const start = startDate(answers);
  if (!start) return null;
  const options = USUAL_MONTHS.map((months) => ({
    value: lastDayAfter(start, months),
    label: months < 12 ? plural(months, 'month') : plural(months / 12, 'year'),
  }));
  return (
    <FilterPills
      label="Usual lengths"
      options={options}
      value={endDate(answers)}
      onChange={(end) => answer({ endDate: end })}
    />
  );
}
