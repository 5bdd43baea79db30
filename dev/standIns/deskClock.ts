import { AppState } from 'react-native';
import type { Clock } from '@/domain/values/dates';

/** The app's view of the movable clock. It asks the desk again whenever the app comes back into view. */
export function deskClock(deskUrl: string): Clock {
  let offsetMs = 0;
  const ask = () =>
    fetch(`${deskUrl}/clock`).then(
      async (reply) => (offsetMs = Date.parse((await reply.json()) as string) - Date.now()),
      // Offline, the last answer stands.
      () => offsetMs,
    );
  void ask();
  AppState.addEventListener('change', (state) => state === 'active' && ask());
  return { now: () => new Date(Date.now() + offsetMs).toISOString() };
}
