import { Linking } from 'react-native';

export async function openLink(url: string) {
  await Linking.openURL(url);
}
