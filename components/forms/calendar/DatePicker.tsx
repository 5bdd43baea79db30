import { useState } from 'react';
import { addMonths, dayIn, earlier, later, monthOf, type CalendarDate } from '@/domain/values/dates';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Grid, Row, Stack } from '../../ui/Layout';
import { MonthOfDays, type DayChoice } from './MonthOfDays';

const YEARS_SHOWN = 20;
const HEIGHT = 352;

const VIEWS = {
  days: { unit: 'month', months: 1, wider: 'months' },
  months: { unit: 'year', months: 12, wider: 'years' },
  years: { unit: `${YEARS_SHOWN} years`, months: 12 * YEARS_SHOWN, wider: 'days' },
} as const;
type ViewName = keyof typeof VIEWS;

const series = (first: CalendarDate, length: number, monthsApart: number) =>
  Array.from({ length }, (_, step) => addMonths(first, step * monthsApart));

/** A calendar whose title zooms out to months, then years, so that a far date is a few taps away. */
export default function DatePicker(choice: DayChoice) {
  const format = useFormat();
  const today = useToday();
  const [view, setView] = useState<ViewName>('days');
  const [shown, setShown] = useState(() => {
    const nearestAllowed = earlier(later(today, choice.min ?? today), choice.max ?? '9999');
    return dayIn(monthOf(choice.value ?? nearestAllowed), 1);
  });

  const { unit, months, wider } = VIEWS[view];
  const year = Number(shown.slice(0, 4));
  const firstYear = year - (year % YEARS_SHOWN);
  const titles = {
    days: format.date(shown, 'monthAndYear'),
    months: String(year),
    years: `${firstYear}–${firstYear + YEARS_SHOWN - 1}`,
  };

  function jumpButton(date: CalendarDate, label: string, current: boolean, next: ViewName) {
    function jump() {
      setShown(date);
      setView(next);
    }
    return <Button key={date} label={label} variant={current ? 'primary' : 'ghost'} onPress={jump} />;
  }

  return (
    <Stack gap="sm" style={{ minHeight: HEIGHT }}>
      <Row justify="between" gap="none">
        <IconButton
          icon="chevron-back"
          label={`Previous ${unit}`}
          onPress={() => setShown(addMonths(shown, -months))}
        />
        <Button
          compact
          variant="secondary"
          label={titles[view]}
          aria-label={`${titles[view]}, show ${wider}`}
          onPress={() => setView(wider)}
        />
        <IconButton
          icon="chevron-forward"
          label={`Next ${unit}`}
          onPress={() => setShown(addMonths(shown, months))}
        />
      </Row>
      {view === 'days' && <MonthOfDays {...choice} first={shown} />}
      {view === 'months' && (
        <Grid columns={3}>
          {series(`${year}-01-01`, 12, 1).map((date) =>
            jumpButton(date, format.date(date, 'month'), date === shown, 'days'),
          )}
        </Grid>
      )}
      {view === 'years' && (
        <Grid columns={4} gap="none">
          {series(`${firstYear}-01-01`, YEARS_SHOWN, 12).map((date) =>
            jumpButton(date, date.slice(0, 4), date.startsWith(String(year)), 'months'),
          )}
        </Grid>
      )}
    </Stack>
  );
}
