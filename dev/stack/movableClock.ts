import { addMs, DAY_MS, type Instant } from '@/domain/values/dates';
import { jsonFile } from './jsonFile';
import type { Stack } from './stack';

/** A clock that keeps ticking from wherever it is put. */
export function movableClock(stack: Stack) {
  const offsetMs = jsonFile(stack, 'clock', 0);
  const now = (): Instant => new Date(Date.now() + offsetMs.read()).toISOString();
  const set = (instant: Instant) => offsetMs.write(Date.parse(instant) - Date.now());
  const advance = (ms: number) => set(addMs(now(), ms));
  return {
    now,
    set,
    advance,
    advanceDays: (days: number) => advance(days * DAY_MS),
    reset: () => offsetMs.write(0),
  };
}
