import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { MadeFile } from '@/domain/data/operation';
import type { PickedFile } from './pickedFile';

function writeToCache({ name, base64 }: MadeFile) {
  const file = new File(Paths.cache, name.replace(/[/\\:*?"<>|#%]/g, '-'));
  file.create({ overwrite: true });
  file.write(base64, { encoding: 'base64' });
  return file.uri;
}

export async function saveFile(file: MadeFile) {
  await shareAsync(writeToCache(file), { mimeType: file.mimeType, dialogTitle: file.name });
}

export async function printFile(file: MadeFile) {
  await printAsync({ uri: writeToCache(file) });
}

export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    size: file.size,
    mimeType: asset.mimeType ?? file.type,
    base64: () => file.base64(),
    bytes: () => file.bytes(),
  };
}
