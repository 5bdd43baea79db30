import { getDocumentAsync } from 'expo-document-picker';
import type { MadeFile } from '@/domain/data/operation';
import type { PickedFile } from './pickedFile';

const KEEP_URL_MS = 10 * 60_000;

function followLinkTo({ base64, mimeType }: MadeFile, link: Partial<HTMLAnchorElement>) {
  const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), link, { href }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_URL_MS);
  return Promise.resolve();
}

export const saveFile = (file: MadeFile) => followLinkTo(file, { download: file.name });

/** Browsers print a PDF from their own viewer. */
export const printFile = (file: MadeFile) => followLinkTo(file, { target: '_blank' });

const base64Of = (file: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).replace(/^[^,]*,?/, ''));
    reader.onerror = () => reject(new Error('The file could not be read.', { cause: reader.error }));
    reader.readAsDataURL(file);
  });

export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    mimeType: file.type,
    base64: () => base64Of(file),
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
