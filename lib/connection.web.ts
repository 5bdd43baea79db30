/**
 * Calls `onChange` now and at each change. NetInfo's web module listens only to `navigator.connection`,
 * which Chromium does not always notify when it goes offline.
 */
export function watchConnection(onChange: (isOnline: boolean) => void) {
  const controller = new AbortController();
  const reportStatus = () => onChange(navigator.onLine);
  window.addEventListener('online', reportStatus, { signal: controller.signal });
  window.addEventListener('offline', reportStatus, { signal: controller.signal });
  reportStatus();
  return () => controller.abort();
}
