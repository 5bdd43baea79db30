/** Has the service worker store the app's files. A browser that refuses still runs the app online. */
export function keepAppOffline() {
  if ('serviceWorker' in navigator) navigator.serviceWorker.register('/sw.js').catch(() => undefined);
}
