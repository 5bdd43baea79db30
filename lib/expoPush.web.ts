/** Expo's push service does not deliver to browsers, which get the in-app list and e-mail instead. */
export const expoPush = null;
