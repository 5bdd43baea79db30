/** A no-op on iOS and Android, where the installed app already opens offline. */
export function registerServiceWorker() {}
