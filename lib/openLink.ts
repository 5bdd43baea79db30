import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

/** Opens a web page in the system's in-app browser, and `tel:` or `mailto:` in the app that handles it. */
export async function openLink(url: string) {
  await (/^https?:/.test(url) ? openBrowserAsync(url) : openURL(url));
}
