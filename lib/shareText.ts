import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

export async function copyText(text: string) {
  await setStringAsync(text);
}

/** Opens a phone's share sheet. Many browsers have none, so there the text is copied. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (Platform.OS === 'web') {
    await copyText(text);
    return 'copied';
  }
  await Share.share({ message: text });
  return 'shared';
}
