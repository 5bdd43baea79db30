import { todayIn } from '@/domain/values/dates';
import { now } from '@/lib/services';
import { useFormat } from './useFormat';

/** Today's date in a property's time zone, or else in the device's. */
export function useToday(timeZone?: string) {
  const device = useFormat();
  return todayIn(timeZone ?? device.timeZone, now());
}
