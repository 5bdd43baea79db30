import { getCalendars } from 'expo-localization';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { layout, radius } from '@/constants/tokens';
import { addDays, type CalendarDate } from '@/domain/values/dates';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export interface DayChoice {
  value?: CalendarDate;
  min?: CalendarDate;
  max?: CalendarDate;
  onChoose: (date: CalendarDate) => void;
}

const A_SUNDAY = '2023-01-01';
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

/** 0 is Sunday. */
const firstWeekday = () => (getCalendars()[0].firstWeekday ?? 1) - 1;

function Weekdays() {
  const { locale } = useFormat();
  const week = Array.from({ length: 7 }, (_, day) => addDays(A_SUNDAY, firstWeekday() + day));
  return (
    <Row aria-hidden gap="none" style={styles.weekdays}>
      {week.map((date) => (
        <Text key={date} grow variant="small" tone="secondary" align="center" numberOfLines={1}>
          {new Date(date).toLocaleDateString(locale, { weekday: 'short', timeZone: 'UTC' })}
        </Text>
      ))}
    </Row>
  );
}

interface DayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

function Day({ date, state, marking, onPress }: DayProps) {
  const { colors, tones } = useTheme();
  const format = useFormat();
  if (!date) return null;
  const selected = marking?.selected;
  const disabled = state === 'disabled';
  return (
    <Touchable
      testID={date.dateString}
      aria-label={`${format.date(date.dateString, 'long')}${selected ? ', selected' : ''}`}
      disabled={disabled}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        state === 'today' && { backgroundColor: tones.gold.tint },
        selected && { backgroundColor: colors.primary },
        disabled && styles.disabled,
      ]}
    >
      <Text numeric weight="medium" align="center" color={selected ? colors.onPrimary : colors.text}>
        {date.day}
      </Text>
    </Touchable>
  );
}

export function MonthOfDays({ first, value, min, max, onChoose }: DayChoice & { first: CalendarDate }) {
  return (
    <Calendar
      key={first}
      initialDate={first}
      minDate={min}
      maxDate={max}
      firstDay={firstWeekday()}
      hideExtraDays
      markedDates={value ? { [value]: { selected: true } } : undefined}
      onDayPress={({ dateString }) => onChoose(dateString)}
      customHeader={Weekdays}
      dayComponent={Day}
      theme={THEME}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { height: 24 },
  day: {
    width: '100%',
    maxWidth: layout.control,
    height: layout.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  disabled: { opacity: 0.35 },
});
