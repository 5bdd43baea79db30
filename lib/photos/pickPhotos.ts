import { randomUUID } from 'expo-crypto';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { AppError } from '@/domain/errors/AppError';
import { MAX_MEDIA_BYTES, mediaKey } from '@/domain/media/mediaStore';
import { devicePhotos } from './devicePhotos';
import { shrinkPhoto } from './shrinkPhoto';

const SOURCES = {
  camera: { ask: requestCameraPermissionsAsync, open: launchCameraAsync },
  library: { ask: requestMediaLibraryPermissionsAsync, open: launchImageLibraryAsync },
};
export type PhotoSource = keyof typeof SOURCES;

const unreadable = () => Promise.reject(new AppError('photo_unreadable'));

async function keep(asset: ImagePickerAsset, ownerId: string) {
  if ((asset.fileSize ?? 0) > MAX_MEDIA_BYTES) throw new AppError('media_too_large');
  const key = mediaKey(ownerId, randomUUID(), 'jpg');
  await devicePhotos.put(key, await shrinkPhoto(asset).catch(unreadable));
  return key;
}

/** Asks for up to `room` photos and keeps them on the device. One that is refused does not cost the others. */
export async function pickPhotos(source: PhotoSource, ownerId: string, room: number) {
  const { ask, open } = SOURCES[source];
  const keys: string[] = [];
  const problems: unknown[] = [];
  const note = (problem: unknown) => void problems.push(problem);

  if (!(await ask()).granted) return { keys, problem: new AppError('photo_denied') };
  const chosen = await open({ allowsMultipleSelection: room > 1, selectionLimit: room, quality: 0.9 })
    .catch(unreadable)
    .catch(note);
  for (const asset of chosen?.assets ?? []) {
    if (keys.length < room) await keep(asset, ownerId).then((key) => keys.push(key), note);
    else note(new AppError('too_many_photos', { room }));
  }
  return { keys, problem: problems[0] };
}
