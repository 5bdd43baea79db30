import { daysBetween, todayIn, type Instant } from '@/domain/values/dates';
import { memoize } from '@/domain/values/memoize';
import { useFormat } from '@/hooks/useFormat';
import { now } from '@/lib/services';

const clockFormat = memoize(
  (locale: string, timeZone: string) =>
    new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit', timeZone }),
);

/** Says when something happened, as an inbox does. */
export function useWhen() {
  const { locale, timeZone, date } = useFormat();
  const time = (instant: Instant) => clockFormat(locale, timeZone).format(Date.parse(instant));

  function day(instant: Instant) {
    const [then, today] = [todayIn(timeZone, instant), todayIn(timeZone, now())];
    const thisYear = then.slice(0, 4) === today.slice(0, 4);
    return (
      ['Today', 'Yesterday'][daysBetween(then, today)] ?? date(then, thisYear ? 'dayAndMonth' : 'medium')
    );
  }

  return {
    briefly: (instant: Instant) => (day(instant) === 'Today' ? time(instant) : day(instant)),
    exactly: (instant: Instant) => `${day(instant)}, ${time(instant)}`,
  };
}
