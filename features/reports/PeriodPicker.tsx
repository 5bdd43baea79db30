import { DateInput } from '@/components/forms';
import { FilterPills, Grid } from '@/components/ui';
import { monthsEndingWith, yearOf, type DateRange } from '@/domain/reports/range';
import { addMonths, type CalendarDate } from '@/domain/values/dates';
import { useScreenSize } from '@/hooks/useScreenSize';

const PRESETS = {
  '6 months': (today) => monthsEndingWith(today, 6),
  'This month': (today) => monthsEndingWith(today, 1),
  '12 months': (today) => monthsEndingWith(today, 12),
  'This year': yearOf,
  'Last year': (today) => yearOf(addMonths(today, -12)),
} satisfies Record<string, (today: CalendarDate) => DateRange>;
type Preset = keyof typeof PRESETS;

export type Period = Preset | DateRange;

export const rangeOf = (period: Period, today: CalendarDate) =>
  typeof period === 'string' ? PRESETS[period](today) : period;

const OPTIONS = [...(Object.keys(PRESETS) as Preset[]), 'Custom' as const].map((value) => ({
  value,
  label: value,
}));

interface Props {
  period: Period;
  range: DateRange;
  onChange: (period: Period) => void;
}

export function PeriodPicker({ period, range, onChange }: Props) {
  const { isNarrow } = useScreenSize();
  return (
    <>
      <FilterPills
        label="Period"
        options={OPTIONS}
        value={typeof period === 'string' ? period : 'Custom'}
        onChange={(choice) => onChange(choice === 'Custom' ? range : choice)}
      />
      {typeof period !== 'string' && (
        <Grid columns={isNarrow ? 1 : 2}>
          <DateInput
            label="From"
            value={range.from}
            onChange={(from) => from && onChange({ ...range, from })}
          />
          <DateInput label="To" value={range.to} onChange={(to) => to && onChange({ ...range, to })} />
        </Grid>
      )}
    </>
  );
}
