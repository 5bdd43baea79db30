/** Precaches the web build for offline use. If registration fails, the app still runs online. */
export function registerServiceWorker() {
  if ('serviceWorker' in navigator) navigator.serviceWorker.register('/sw.js').catch(() => undefined);
}
