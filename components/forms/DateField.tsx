import { lazy, Suspense, useState } from 'react';
import type { CalendarDate } from '@/domain/values/dates';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { asField, type InputProps } from './field';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';

const DatePicker = lazy(() => import('./calendar/DatePicker'));

interface Props extends InputProps<CalendarDate, CalendarDate | null> {
  min?: CalendarDate;
  max?: CalendarDate;
  placeholder?: string;
}

export function DateInput({ min, max, placeholder = 'Choose a date', ...props }: Props) {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const value = props.value || undefined;

  function choose(date: CalendarDate | null) {
    props.onChange(date);
    setOpen(false);
  }

  return (
    <FieldFrame {...props}>
      <PickerButton
        {...props}
        chosen={value && format.date(value)}
        placeholder={placeholder}
        icon="calendar-outline"
        onOpen={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={props.label}
        onClose={() => setOpen(false)}
        footer={
          props.optional && value && <Button variant="secondary" label="Clear" onPress={() => choose(null)} />
        }
      >
        <Suspense fallback={<Skeleton rows={4} />}>
          <DatePicker value={value} min={min} max={max} onChoose={choose} />
        </Suspense>
      </Sheet>
    </FieldFrame>
  );
}

export const DateField = asField(DateInput);
