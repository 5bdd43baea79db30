// Expo's push service does not reach browsers. They have the in-app list and e-mail.
export const pushPermission = () => Promise.resolve('unsupported' as const);
export const askForPush = () => Promise.resolve();
export const pushToken = () => Promise.resolve(null);
export const listenForPush = () => () => undefined;
export const stopPush = () => Promise.resolve();
